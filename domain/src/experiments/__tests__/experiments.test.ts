import { createExperimentSearch, listExperiments, saveExperiment } from '..';
import { setRecordDeleted } from '../../commands';
import { createExperimentFixture } from '../../testing';

it('edits an experiment in place', () => {
  const { lab, input, experimentId } = createExperimentFixture();

  lab.runCommand(saveExperiment, { ...input, id: experimentId, title: 'Renamed' }, lab.manager);

  expect(listExperiments(lab.state)).toMatchObject([
    { title: 'Renamed', createdBy: lab.member.id },
  ]);
});

it('refuses to edit a deleted experiment', () => {
  const { lab, input, experimentId } = createExperimentFixture();
  lab.runCommand(setRecordDeleted, { type: 'experiment', id: experimentId, isDeleted: true });

  expect(lab.getErrorCode(saveExperiment, { ...input, id: experimentId })).toBe('recordNotFound');
});

it('lists the experiments of a protocol, latest start first', () => {
  const { lab, input, protocol } = createExperimentFixture();
  lab.runCommand(saveExperiment, { ...input, title: 'Later', start: '2027-02-01' });

  expect(listExperiments(lab.state, protocol.id)).toMatchObject([
    { title: 'Later' },
    { title: 'Fin regrowth' },
  ]);
});

it('lists only the experiments that use a stock', () => {
  const { lab, input, stock, experimentId } = createExperimentFixture();
  lab.runCommand(saveExperiment, { ...input, stockIds: [] });

  expect(listExperiments(lab.state, stock.id)).toMatchObject([{ id: experimentId }]);
});

it.each(['regrow', 'daily', 'aup-7', 'cas-1', 'casper'])('finds an experiment by "%s"', (query) => {
  const { lab, experimentId } = createExperimentFixture();
  const protocol = lab.insertRecord('protocol', { title: 'Other', kind: 'animalProtocol' });
  lab.insertRecord('experiment', { title: 'Other', protocolId: protocol.id, start: '2027-01-01' });

  expect(createExperimentSearch(lab.state)(query)).toMatchObject([{ id: experimentId }]);
});

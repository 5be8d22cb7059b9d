import { saveExperiment } from '../experiments';
import { TestLab, type TestLabOptions } from './TestLab';

/** A lab with the experiment "Fin regrowth", which `member` created for a casper stock. */
export function createExperimentFixture(labOptions: TestLabOptions = {}) {
  const lab = new TestLab(labOptions);
  const protocol = lab.insertRecord('protocol', { title: 'AUP-7', kind: 'animalProtocol' });
  const { stock } = lab.addStockedTank({ strainName: 'casper', code: 'CAS-1' });
  const input = {
    title: 'Fin regrowth',
    protocolId: protocol.id,
    start: '2027-01-04',
    stockIds: [stock.id],
    notes: 'Image daily',
  };
  const { id: experimentId } = lab.runCommand(saveExperiment, input, lab.member);
  return { lab, protocol, stock, input, experimentId };
}

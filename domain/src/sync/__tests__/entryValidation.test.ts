import { logDeath } from '../../health';
import { TestLab } from '../../testing';
import { addTransfer, buildEvent, buildRecord, pushEdit, pushEntries } from './syncFixtures';

it('gives a label to the first of two tanks that claim it in one change set', () => {
  const lab = new TestLab();
  const fields = { rackId: null, row: null, col: null, labelCode: 'T-0001', volumeL: 3.5 };
  const records = [buildRecord('tank', fields), buildRecord('tank', fields)];

  pushEntries(lab, { records });

  expect(records.map(({ data }) => lab.getRow('tank', data.id).labelCode)).toEqual([
    'T-0001',
    null,
  ]);
});

it("rejects a void that does not name its event's stock", () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  const [death] = lab.state.healthEvent.getAll();
  const fields = { eventType: 'healthEvent', eventId: death.id, eventAt: death.at, stockId: null };

  const outcome = pushEntries(lab, { events: [buildEvent(lab, 'voidEvent', fields)] });

  expect(outcome).toBe('422 invalidEntry');
});

it("rejects a change of a transfer's direction", () => {
  const lab = new TestLab();
  const transfer = addTransfer(lab, 'export', lab.addStockedTank().stock.id);

  expect(pushEdit(lab, 'transfer', transfer, { direction: 'import' })).toBe('422 invalidEntry');
});

import { createTestDatabase } from '@tankside/dev/serverTesting';
import { logDeath } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';

import { Database } from '../../../db/Database';
import { LabStore } from '../LabStore';

it("reads every record, and the events of a date range in the lab's time zone", async () => {
  const lab = new TestLab({ now: '2026-06-07T14:59:00.000Z', timeZone: 'Asia/Tokyo' });
  const { tank } = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  lab.advanceClock(1);
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 });
  const { url, drop } = await createTestDatabase(lab);
  const database = new Database(url);

  const state = await new LabStore(database)
    .readLabState(lab.admin.labId, { from: '2026-06-08', to: '2026-06-08' })
    .finally(() => database.close().then(drop));

  expect(state.stock.getAll()).toEqual(lab.state.stock.getAll());
  expect(state.healthEvent.getAll()).toMatchObject([{ count: 2 }]);
});

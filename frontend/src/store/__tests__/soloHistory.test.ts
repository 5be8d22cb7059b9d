import { logDeath } from '@tankside/domain/health';

import { loadHistoryPage } from '..';
import { createSoloFixture, updateRecord } from './fixtures';

async function loadRevisions(device, recordType, recordId) {
  const { value } = await device.dispatch(loadHistoryPage({ recordType, recordId }, {}));
  return value.revisions;
}

it('includes a field that an event changed', async () => {
  const { device, stock, death } = await createSoloFixture();
  await device.runCommand(logDeath, { ...death, count: 10 });

  const [newestRevision] = await loadRevisions(device, 'stock', stock.id);

  expect(newestRevision.changes).toEqual([{ field: 'status', from: 'live', to: 'archived' }]);
});

it('adds an edit that was saved after an earlier load, and repeats nothing', async () => {
  const { device, stock } = await createSoloFixture();
  await loadRevisions(device, 'stock', stock.id);
  await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'Fin clipped' });

  const revisions = await loadRevisions(device, 'stock', stock.id);

  expect(revisions.map((revision) => revision.action)).toEqual(['edited', 'created']);
});

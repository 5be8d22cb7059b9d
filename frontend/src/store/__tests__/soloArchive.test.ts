import { createTestDevice } from '@tankside/dev/testing/headless';

import { exportSoloLab, replaceSoloLab } from '..';
import { createHistoryFixture, createSoloFixture } from './fixtures';

async function exportArchive(device) {
  const { value } = await device.dispatch(exportSoloLab());
  return JSON.parse(JSON.stringify(value));
}

async function createArchiveFixture() {
  const fixture = createHistoryFixture();
  const archive = await exportArchive(await createTestDevice({ soloLab: fixture.lab }));
  return { ...fixture, archive };
}

it('exports the events that are not loaded', async () => {
  const { archive, oldEventId } = await createArchiveFixture();

  expect(archive.entries.map((entry) => entry.data.id)).toContain(oldEventId);
});

it('exports the whole log', async () => {
  const { lab, archive } = await createArchiveFixture();

  expect(archive.changeSets).toEqual(lab.log.map(({ changeSet }) => changeSet));
});

it.each(['lab', 'user', 'strain', 'healthEvent'])(
  'refuses an archive that lacks its %s rows, and writes nothing',
  async (type) => {
    const { archive } = await createArchiveFixture();
    const device = await createTestDevice();
    const entries = archive.entries.filter((entry) => entry.type !== type);

    const result = await device.dispatch(replaceSoloLab({ ...archive, entries }));

    expect(result).toEqual({ ok: false, errorCode: 'invalidArchive' });
    expect(device.adapters.storage.writeCount).toBe(0);
  },
);

it('has either the former or the restored lab after an interruption at each write', async () => {
  const { archive, stock: restoredStock } = await createArchiveFixture();
  let isRestored = false;
  for (let writeCount = 0; !isRestored; writeCount += 1) {
    const { device, stock: formerStock } = await createSoloFixture();
    device.adapters.storage.failAfterWrites(writeCount);

    isRestored = (await device.dispatch(replaceSoloLab(archive))).ok;
    await device.restart();

    const expectedStock = isRestored ? restoredStock : formerStock;
    expect(device.state.stock.getAll().map((stock) => stock.id)).toEqual([expectedStock.id]);
  }
});

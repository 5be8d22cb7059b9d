import { createTestDevice } from '@tankside/dev/testing/headless';
import { voidEvents } from '@tankside/domain/commands';
import { listRackChecks, signRack } from '@tankside/domain/rounds';
import { TestLab } from '@tankside/domain/testing';
import { listAlertReadings } from '@tankside/domain/water';

/** `values` are pH readings of about a year ago, oldest first. */
async function createReadingHistory(values) {
  const lab = new TestLab({ mode: 'solo', now: new Date().toISOString() });
  const rack = lab.addRack();
  const eventIds = values.map((value, index) => lab.addReading(rack, 'pH', value, 400 - index));
  const device = await createTestDevice({ soloLab: lab });
  const listAlertValues = () => listAlertReadings(device.state, rack.id).map(({ value }) => value);
  return { device, eventIds, listAlertValues };
}

it('keeps the alert of a year-old reading after a restart', async () => {
  const { device, listAlertValues } = await createReadingHistory([7, 9]);

  await device.restart();

  expect(listAlertValues()).toEqual([9]);
});

it('loads only the three newest of the old readings at start-up', async () => {
  const { device } = await createReadingHistory([6, 7, 8, 9]);

  const values = device.state.waterReading.getAll().map((reading) => reading.value);

  expect(values.sort()).toEqual([7, 8, 9]);
});

describe('when the three newest readings are voided', () => {
  async function voidNewestReadings() {
    const history = await createReadingHistory([9, 7.1, 7.2, 7.3]);
    const eventIds = history.eventIds.slice(1);
    await history.device.runCommand(voidEvents, { eventType: 'waterReading', eventIds });
    return history;
  }

  it('raises the alert of the reading before them', async () => {
    const { listAlertValues } = await voidNewestReadings();

    expect(listAlertValues()).toEqual([9]);
  });

  it('keeps that alert after a restart', async () => {
    const { device, listAlertValues } = await voidNewestReadings();

    await device.restart();

    expect(listAlertValues()).toEqual([9]);
  });
});

it('counts a missed day for a rack whose only round was a year ago', async () => {
  const lab = new TestLab({ mode: 'solo', now: '2025-01-08T12:00:00.000Z' });
  const rack = lab.addRack();
  lab.runCommand(signRack, { rackId: rack.id, isFed: true });

  const device = await createTestDevice({ soloLab: lab });

  const [check] = listRackChecks(device.state, [rack], '2026-01-07', '2026-01-08');
  expect(check.status).toBe('missed');
});

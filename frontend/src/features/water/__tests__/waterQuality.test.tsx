import { renderApp, syncRemoteCommand } from '@tankside/dev/testing';
import { chooseRadio, fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { deleteRack } from '@tankside/domain/facility';
import { TestLab } from '@tankside/domain/testing';
import { saveWaterSystem } from '@tankside/domain/water';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

/** Each reading is the `param`, `value` and `daysAgo` of `TestLab.addReading`. */
async function renderWaterQuality(readings = [], userName = 'manager') {
  const lab = new TestLab();
  const rack = lab.addRack();
  readings.forEach((reading) => lab.addReading(rack, ...reading));
  const app = await renderApp({ lab, user: lab[userName], size: 'tablet' });
  await openSection('Water quality');
  return app;
}

async function pressMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

it('shows an empty state for a parameter without recent readings', async () => {
  await renderWaterQuality([['temp', 28, 31]]);

  expect(await screen.findByText('No recent readings')).toBeOnTheScreen();
});

it('flags an out-of-range value while it is typed', async () => {
  await renderWaterQuality();

  await fillField('pH', '8,4');

  expect(await screen.findByText('Too high · 6.8–8')).toBeOnTheScreen();
});

it('refuses an impossible value, and names the unit', async () => {
  await renderWaterQuality();

  await fillField('Temperature', '82');
  await pressButton('Save reading');

  expect(await screen.findByText('Enter 0–45 °C')).toBeOnTheScreen();
});

it('saves a value of zero', async () => {
  await renderWaterQuality();

  await fillField('Ammonia', '0');
  await pressButton('Save reading');

  expect(await screen.findByLabelText('Ammonia: 0.00 mg/L, In range')).toBeOnTheScreen();
});

it('returns to the previous value when a reading is voided', async () => {
  await renderWaterQuality([
    ['pH', 7.2, 1],
    ['pH', 2.7],
  ]);

  await pressButton('pH 2.7');
  await pressButton('Void this entry');
  await pressButton('Void entry');

  expect(await screen.findByLabelText('pH: 7.2, In range')).toBeOnTheScreen();
});

it('reads out the point nearest to a touch on the chart', async () => {
  await renderWaterQuality([
    ['pH', 7.1, 25],
    ['pH', 7.4],
  ]);
  await chooseRadio(/^pH:/);
  const chart = await screen.findByLabelText('pH chart');
  await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 600, height: 300 } } });

  await fireEventAsync(chart, 'responderGrant', { nativeEvent: { locationX: 100 } });

  expect(await screen.findByText('7.1 · 14 Dec 12:00')).toBeOnTheScreen();
});

it('says that a rack has no reading in the last 7 days', async () => {
  await renderWaterQuality([['pH', 7.2, 8]]);

  expect(await screen.findByText('No water reading in the last 7 days.')).toBeOnTheScreen();
});

it('exports readings that start-up did not load', async () => {
  const readings = [9, 7.1, 7.2, 7.3].map((value, index) => ['pH', value, 200 - index]);
  const { adapters } = await renderWaterQuality(readings);
  await pressMenuAction('History and export');
  await chooseRadio('12 months');
  await screen.findByText('4 readings');

  await pressButton('Export CSV');

  await waitFor(() => expect(adapters.fileExchange.sharedFiles).toHaveLength(1));
  expect(adapters.fileExchange.sharedFiles[0].content).toContain(
    '2026-06-22,12:00,Rack 1,pH,9,,6.8–8,Too high,Lab Admin',
  );
});

it('refuses a range whose maximum is below its minimum', async () => {
  await renderWaterQuality();
  await pressMenuAction('Water ranges');

  await fillField('pH maximum', '6');
  await pressButton('Save');

  expect(await screen.findByText('Below the minimum')).toBeOnTheScreen();
});

it('shows a member the ranges without the form', async () => {
  await renderWaterQuality([], 'member');

  await pressMenuAction('Water ranges');

  expect(await screen.findByText('26–29 °C')).toBeOnTheScreen();
  expect(screen.queryByLabelText('pH maximum')).not.toBeOnTheScreen();
});

it('creates a water system with a rack', async () => {
  await renderWaterQuality();
  await pressMenuAction('Water systems');

  await pressButton('Add water system');
  await fillField('System name', 'Main');
  await fireEventAsync.press(screen.getByRole('checkbox', { name: 'Rack 1' }));
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit Main' })).toBeOnTheScreen();
  expect(screen.queryByText('Racks with their own water')).not.toBeOnTheScreen();
});

it('renders only the visible racks of a large water system', async () => {
  const lab = new TestLab();
  const rackIds = Array.from({ length: 100 }, () => lab.addRack().id);
  lab.runCommand(saveWaterSystem, { name: 'Main', rackIds });
  await renderApp({ lab });
  await openSection('Water quality');

  await pressMenuAction('Water systems');

  expect(await screen.findByText('Rack 1')).toBeOnTheScreen();
  expect(screen.queryByText('Rack 100')).toBeNull();
});

it('does not switch to another rack when the open one is deleted', async () => {
  const lab = new TestLab();
  const rack = lab.addRack();
  lab.addRack();
  const app = await renderApp({ lab, size: 'tablet' });
  await openSection('Water quality');
  await fillField('pH', '7.2');

  await syncRemoteCommand(app, deleteRack, { rackId: rack.id }, lab.manager);

  expect(await screen.findByText('Rack 1 was deleted')).toBeOnTheScreen();
});

it('names the room in the alert of a rack whose name is not unique', async () => {
  const lab = new TestLab();
  lab.addRack({ name: 'Rack A' });
  lab.addReading(lab.addRack({ name: 'Rack A', room: { name: 'Nursery' } }), 'pH', 9);

  await renderApp({ lab });

  expect(await screen.findByText(/^pH 9.0 on Rack A \(Nursery\)\. Above/)).toBeOnTheScreen();
});

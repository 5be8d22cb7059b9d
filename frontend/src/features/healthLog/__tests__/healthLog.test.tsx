import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, openSection, pickDate, pressButton } from '@tankside/dev/userActions';
import { voidEvents } from '@tankside/domain/commands';
import { logDeath, logSickness } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';
import { screen, waitFor, within } from '@testing-library/react-native';

async function renderHealthLog() {
  const lab = new TestLab({ mode: 'solo' });
  const tankId = lab.addStockedTank().tank.id;
  const otherTankId = lab.addStockedTank({ strainName: 'casper' }).tank.id;
  lab.runCommand(logDeath, { tankId, count: 4, at: '2026-08-03T09:00:00.000Z' });
  lab.runCommand(logDeath, { tankId, count: 2, cause: 'euthanized' });
  lab.runCommand(logSickness, { tankId: otherTankId, count: 3 });
  const { eventId } = lab.runCommand(logDeath, { tankId: otherTankId, count: 5 });
  lab.runCommand(voidEvents, { eventType: 'healthEvent', eventIds: [eventId] });
  const app = await renderApp({ lab });
  await openSection('Health log');
  return app;
}

async function listRowTitles() {
  const rows = await screen.findAllByRole('button', { name: /^\d (deaths|sick)$/ });
  return rows.map((row) => within(row).getByText(/^\d (deaths|sick)$/).props.children);
}

it('opens the rows behind a total', async () => {
  await renderHealthLog();

  await pressButton('Euthanized: 2 fish');

  expect(await listRowTitles()).toEqual(['2 deaths']);
});

it('filters by stock', async () => {
  await renderHealthLog();

  await pressButton('Stock');
  await pressButton('casper');

  expect(await listRowTitles()).toEqual(['5 deaths', '3 sick']);
});

it('filters by tank', async () => {
  await renderHealthLog();

  await pressButton('Tank');
  await pressButton('Tank A1, AB, 4 fish');

  expect(await listRowTitles()).toEqual(['2 deaths']);
});

it('loads the older events of a custom period', async () => {
  await renderHealthLog();

  await chooseRadio('Custom');
  await pickDate('To', '2026-08-03');
  await pressButton('Apply');

  expect(await listRowTitles()).toEqual(['4 deaths']);
});

it('exports a voided entry without a count', async () => {
  const { adapters } = await renderHealthLog();

  await pressButton('More actions');
  await pressButton('Export CSV');

  await waitFor(() => expect(adapters.fileExchange.sharedFiles).toHaveLength(1));
  const [{ content }] = adapters.fileExchange.sharedFiles;
  expect(content).toContain('Euthanized,,Lab Admin,2,\r\n');
  expect(content).toContain('Voided: 5 found dead,,Lab Admin,,\r\n');
});

it('lists every entry again when the filters are cleared', async () => {
  await renderHealthLog();
  await pressButton('Euthanized: 2 fish');

  await pressButton('Clear filters');

  expect((await listRowTitles()).sort()).toEqual(['2 deaths', '3 sick', '5 deaths']);
});

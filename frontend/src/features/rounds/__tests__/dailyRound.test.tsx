import { renderApp, setOnline, setWindowSize } from '@tankside/dev/testing';
import {
  fillField,
  openSection,
  pressButton,
  signCurrentRack,
  toggleCheckbox,
} from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { signRack } from '@tankside/domain/rounds';
import { TestLab } from '@tankside/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

async function renderRound() {
  const lab = new TestLab();
  lab.addStockedTank();
  lab.addRack();
  const app = await renderApp({ lab, user: lab.member });
  await openSection('Daily round');
  return app;
}

it('returns to the unsigned rack on Undo', async () => {
  await renderRound();
  await signCurrentRack();
  await screen.findByRole('heading', { name: 'Rack 2' });

  await pressButton('Undo');

  expect(await screen.findByText('0 of 2 racks checked')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Rack 1' })).toBeOnTheScreen();
});

it('keeps a voided signature on the month’s sheet', async () => {
  await renderRound();
  await signCurrentRack();
  await pressButton('Undo');

  await pressButton('Month’s sheet');
  await pressButton('Rack 1');

  expect(await screen.findByRole('button', { name: 'Checked and fed' })).toHaveTextContent(
    /Voided/,
  );
});

it('does not sign the next rack on a double tap', async () => {
  await renderRound();
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
  await pressButton('Nothing found');
  await screen.findByRole('heading', { name: 'Rack 2' });

  await pressButton('Nothing found');
  nowSpy.mockRestore();

  await pressButton('All racks');
  expect(await screen.findByText('Not checked yet')).toBeOnTheScreen();
});

it('opens the findings from a tank that one of them emptied', async () => {
  const lab = new TestLab();
  lab.runCommand(logDeath, { tankId: lab.addStockedTank({ count: 10 }).tank.id, count: 10 });
  await renderApp({ lab });
  await openSection('Daily round');

  await pressButton(/^Tank A1/);

  expect(await screen.findByRole('heading', { name: 'Findings' })).toBeOnTheScreen();
});

it('signs only the current rack as not fed', async () => {
  await renderRound();

  await toggleCheckbox('Not fed');
  await signCurrentRack();

  expect(await screen.findByText('Rack 1 checked, not fed')).toBeOnTheScreen();
  expect(
    await screen.findByRole('checkbox', { name: 'Not fed', checked: false }),
  ).toBeOnTheScreen();
});

it('keeps Not fed ticked when the device is rotated', async () => {
  await renderRound();
  await toggleCheckbox('Not fed');

  await act(async () => setWindowSize('landscapePhone'));

  expect(screen.getByRole('checkbox', { name: 'Not fed' })).toBeChecked();
});

it('starts at the first rack again on the next day', async () => {
  const app = await renderRound();
  await signCurrentRack();
  await screen.findByRole('heading', { name: 'Rack 2' });

  jest.setSystemTime(new Date('2027-01-09T08:00:00.000Z'));
  // Any change of the store makes it read the clock, ahead of its minute timer.
  await setOnline(app, false);

  expect(await screen.findByRole('heading', { name: 'Rack 1' })).toBeOnTheScreen();
});

it('logs a death on a scanned tank without leaving the round', async () => {
  await renderRound();

  await pressButton('Scan a tank');
  await fillField('Tank ID', 'T-0001');
  await pressButton('Use tank');
  await pressButton('Log death');
  await pressButton('Save');

  expect(await screen.findByLabelText('Tank A1, AB, 9 fish, 1 death today')).toBeOnTheScreen();
});

it('exports who signed, the findings and the missed days as a PDF', async () => {
  const lab = new TestLab({ now: '2027-01-06T09:15:00.000Z' });
  const { tank } = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 });
  lab.runCommand(signRack, { rackId: tank.rackId, isFed: true }, lab.member);
  lab.now = '2027-01-08T12:00:00.000Z';
  const { adapters } = await renderApp({ lab });
  await openSection('Daily round');
  await pressButton('Month’s sheet');

  await pressButton('Export PDF');

  await waitFor(() => expect(adapters.printer.renderedDocuments).toHaveLength(1));
  const text = adapters.printer.renderedDocuments[0].html.replace(/(<[^>]+>|\s)+/g, ' ');
  expect(text).toContain(
    '6 Jan 2027 Rack 1 Fish room Checked and fed Researcher One at 09:15 2 deaths',
  );
  expect(text).toContain('7 Jan 2027 Rack 1 Fish room Missed');
});

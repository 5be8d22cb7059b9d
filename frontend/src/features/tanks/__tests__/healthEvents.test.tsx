import { renderApp, setWindowSize } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  fillSearch,
  openPicker,
  openTank,
  pickDate,
  pressButton,
} from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

async function renderStockedTank() {
  const lab = new TestLab({ mode: 'solo' });
  const { tank } = lab.addStockedTank({ count: 10 });
  const app = await renderApp({ lab });
  await openTank(tank.labelCode);
  return app;
}

function findFishCount(count: number) {
  return screen.findByLabelText(`Fish: ${count} in 3.5 L`);
}

it('logs one dead fish with two taps', async () => {
  await renderStockedTank();

  await pressButton('Log death');
  await pressButton('Save');

  expect(await findFishCount(9)).toBeOnTheScreen();
});

it('keeps a death after a restart', async () => {
  const { restartApp } = await renderStockedTank();
  await pressButton('Log death');
  await pressButton('Save');
  await findFishCount(9);

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Tank A1, AB, 9 fish' })).toBeOnTheScreen();
});

it('saves once when Save is pressed twice', async () => {
  await renderStockedTank();
  await pressButton('Log death');
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  expect(await screen.findAllByText('1 death')).toHaveLength(1);
  expect(await findFishCount(9)).toBeOnTheScreen();
});

it('shows an undone death as voided and restores the count', async () => {
  await renderStockedTank();
  await pressButton('Log death');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByText('Voided')).toBeOnTheScreen();
  expect(await findFishCount(10)).toBeOnTheScreen();
});

it('returns the stock to its tank when the death of its last fish is undone', async () => {
  await renderStockedTank();
  await pressButton('Log death');
  await fillField('Number of fish', '10');
  await pressButton('Save');
  await screen.findByText('This tank is empty');

  await pressButton('Undo');

  expect(await findFishCount(10)).toBeOnTheScreen();
});

it('voids the death of the last fish from the emptied tank', async () => {
  const lab = new TestLab({ mode: 'solo' });
  const { tank } = lab.addStockedTank({ count: 10 });
  lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
  await renderApp({ lab });
  await openTank(tank.labelCode);

  await pressButton(/10 deaths/);
  await pressButton('Void this entry');
  await pressButton('Void entry');

  expect(await findFishCount(10)).toBeOnTheScreen();
});

it('records the cause and an earlier time', async () => {
  await renderStockedTank();
  await pressButton('Log death');

  await chooseRadio('Euthanized');
  await pickDate('When', '2027-01-05T12:00');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '1 death' })).toHaveTextContent(
    /Euthanized5 Jan/,
  );
});

it('logs a sickness with a typed sign, without changing the count', async () => {
  await renderStockedTank();
  await pressButton('Log sickness');

  await openPicker('Sign (optional)');
  await fillSearch('Pale gills');
  await pressButton(/Use “Pale gills”/);
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: '1 sick' })).toHaveTextContent(/Pale gills/);
  expect(await findFishCount(10)).toBeOnTheScreen();
});

it('accepts the refused deaths after the offered recount', async () => {
  await renderStockedTank();
  await pressButton('Log death');
  await fillField('Number of fish', '12');
  await pressButton('Save');

  await pressButton('Recount');
  await fillField('Fish counted', '15');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Log death' });
  await pressButton('Save');

  expect(await findFishCount(3)).toBeOnTheScreen();
});

describe('a death that is dated before a recount', () => {
  beforeEach(async () => {
    await renderStockedTank();
    await pressButton('Log death');
    await fillField('Number of fish', '12');
    await pickDate('When', '2027-01-05T12:00');
    await pressButton('Save');
    await pressButton('Recount');
    await fillField('Fish counted', '15');
    await pressButton('Save');
  });

  it('says that the count will not fall', async () => {
    expect(
      await screen.findByText(/recounted after that time, so it stays at 15 fish/),
    ).toBeOnTheScreen();
  });

  it('can be subtracted from the recount instead', async () => {
    await pressButton('Subtract now instead');
    await pressButton('Save');

    expect(await findFishCount(3)).toBeOnTheScreen();
  });
});

it('keeps the form beside a rack open when the tablet is rotated', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank();
  await renderApp({ lab, size: 'tablet' });
  await pressButton(/^Tank A1/);
  await pressButton('Log death');
  await fillField('Number of fish', '3');

  await act(async () => setWindowSize('portraitTablet'));

  expect(screen.getByLabelText('Number of fish')).toHaveDisplayValue('3');
});

it('keeps the input for another attempt when the storage write fails', async () => {
  const { adapters } = await renderStockedTank();
  await pressButton('Log death');
  await fillField('Number of fish', '3');
  adapters.storage.failWrites();

  await pressButton('Save');
  await screen.findByText(/Could not save on this device/);
  adapters.storage.clearFailures();
  await pressButton('Save');

  expect(await findFishCount(7)).toBeOnTheScreen();
});

it('asks before it discards unsaved input', async () => {
  await renderStockedTank();
  await pressButton('Log death');
  await fillField('Number of fish', '3');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Number of fish')).toHaveDisplayValue('3');
});

it('lets a member void their own earlier entry', async () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank({ count: 10 });
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 }, lab.otherMember);
  await renderApp({ lab, user: lab.otherMember });
  await openTank(tank.labelCode);

  await pressButton(/2 deaths/);
  await pressButton('Void this entry');
  await pressButton('Void entry');

  expect(await findFishCount(10)).toBeOnTheScreen();
});

it('does not offer to void the entry of another member', async () => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank();
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 }, lab.otherMember);
  await renderApp({ lab, user: lab.member });
  await openTank(tank.labelCode);

  await pressButton(/2 deaths/);

  expect(await screen.findByText('Researcher Two')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Void this entry' })).toBeNull();
});

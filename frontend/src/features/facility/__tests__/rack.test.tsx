import { renderApp } from '@tankside/dev/testing';
import { chooseRadio, fillField, pressButton } from '@tankside/dev/userActions';
import { logSickness } from '@tankside/domain/health';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

import { categoryTones } from '@/theme';

function findFirstTank() {
  return screen.findByRole('button', { name: /^Tank A1/ });
}

it('previews the slots of a ZebTEC preset', async () => {
  await renderApp({ lab: new TestLab({ mode: 'solo' }) });
  await pressButton('Add rack');

  await chooseRadio('ZebTEC, small tanks');

  expect(await screen.findByText('90 slots, A1 to F15')).toBeOnTheScreen();
});

it('gives an 8 L tank two slots on a ZebTEC rack', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addRack({ template: 'makerPreset' });
  await renderApp({ lab, size: 'tablet' });
  await pressButton('Empty slot A1');

  await fillField('Volume', '8');
  await pressButton('Create tank');

  await findFirstTank();
  expect(screen.queryByRole('button', { name: 'Empty slot A2' })).toBeNull();
});

it.each([
  ['Age', /600 d/, categoryTones.rose],
  ['Owner', /LA/, categoryTones.green],
  ['Density', /6\/L/, categoryTones.amber],
])('colours a tank by %s and repeats it in text', async (mode, expectedCaption, expectedTone) => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank({ count: 21, ageDays: 600 });
  await renderApp({ lab });

  await chooseRadio(mode);

  expect(await findFirstTank()).toHaveStyle({ backgroundColor: expectedTone.surface });
  expect(await findFirstTank()).toHaveTextContent(expectedCaption);
});

it('says on a phone how to add the first tank', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addRack();

  await renderApp({ lab });

  expect(await screen.findByText('Tap a slot to add your first tank.')).toBeOnTheScreen();
});

it('marks a tank with a recent sickness', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.runCommand(logSickness, { tankId: lab.addStockedTank().tank.id, count: 1 });

  await renderApp({ lab });

  expect(await findFirstTank()).toHaveAccessibleName('Tank A1, AB, 10 fish, recent sickness');
});

it('says that a rack with fish has never had a water reading', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank();

  await renderApp({ lab });

  expect(await screen.findByText('No water reading in the last 7 days.')).toBeOnTheScreen();
});

it('keeps the typed size when the selected preset is tapped again', async () => {
  await renderApp({ lab: new TestLab({ mode: 'solo' }) });
  await pressButton('Add rack');
  await fillField('Shelves', '3');

  await chooseRadio('Generic rack');

  expect(screen.getByLabelText('Shelves')).toHaveDisplayValue('3');
});

it('renames the room of a solo rack', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addRack();
  await renderApp({ lab });
  await pressButton('More actions');
  await pressButton('Rename room');

  await fillField('Room name', 'Basement');
  await pressButton('Save');

  expect(await screen.findByText('Basement · 0 fish')).toBeOnTheScreen();
});

it('gives the cells the height of one touch target on a phone in landscape', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank();

  await renderApp({ lab, size: 'landscapePhone' });

  expect(await findFirstTank()).toHaveStyle({ height: 44 });
});

it('names all the water alerts of a rack in one notice', async () => {
  const lab = new TestLab({ mode: 'solo' });
  const rack = lab.addRack();
  lab.addReading(rack, 'pH', 9);
  lab.addReading(rack, 'nitrate', 80);

  await renderApp({ lab });

  expect(await screen.findByRole('alert')).toHaveTextContent(/pH 9.0 · Nitrate 80 mg\/L/);
});

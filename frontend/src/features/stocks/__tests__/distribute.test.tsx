import { renderApp } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  openPicker,
  openStock,
  pressButton,
  toggleCheckbox,
} from '@tankside/dev/userActions';
import { moveFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

async function chooseSlots(positions) {
  await pressButton('Choose tanks');
  for (const position of positions) await pressButton(`Empty slot ${position}`);
  await pressButton('Close');
}

/** The source has 12 fish in A1 and 8 in A2. */
async function renderDistribution(positions) {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank({ code: 'S-1', count: 20 });
  lab.runCommand(moveFish, { tankId: tank.id, count: 8, target: { tankId: lab.addTank().id } });
  lab.addTank({ labelCode: 'EMPTY-1' });
  await renderApp({ lab, user: lab.member });
  await openStock('S-1');
  await pressButton('Distribute');
  await chooseSlots(positions);
}

const listCounts = () => screen.getAllByLabelText('Fish').map((input) => input.props.value);
const fillCount = (index, text) =>
  fireEventAsync.changeText(screen.getAllByLabelText('Fish')[index], text);

it('splits evenly by default', async () => {
  await renderDistribution(['B1', 'B2', 'B3']);
  expect(listCounts()).toEqual(['7', '7', '6']);
});

it('splits again when a source tank is left out', async () => {
  await renderDistribution(['B1', 'B2']);
  await toggleCheckbox('Rack 1 · A1 · 12 fish');
  expect(listCounts()).toEqual(['4', '4']);
});

it('keeps an edited count, and gives the remainder to a new target', async () => {
  await renderDistribution(['B1']);
  await fillCount(0, '5');
  await chooseSlots(['B2']);
  expect(listCounts()).toEqual(['5', '15']);
});

it('keeps the edited counts of the other targets when one is removed', async () => {
  await renderDistribution(['B1', 'B2', 'B3']);
  await fillCount(1, '2');
  await pressButton('Remove Rack 1 · B1 (new tank)');
  expect(listCounts()).toEqual(['2', '6']);
});

it('keeps a target whose label is scanned twice', async () => {
  await renderDistribution([]);
  await pressButton('Choose tanks');
  await chooseRadio('Scan');

  for (let scanCount = 0; scanCount < 2; scanCount++) {
    await fillField('Tank ID', 'EMPTY-1');
    await pressButton('Use tank');
  }

  expect(await screen.findByRole('button', { name: 'Use 1 tank' })).toBeOnTheScreen();
});

it('shows where the remainder stays', async () => {
  await renderDistribution(['B1']);
  await fillCount(0, '15');
  expect(screen.getByText('5 left in Rack 1 · A2')).toBeOnTheScreen();
});

it('refuses more fish than the source has', async () => {
  await renderDistribution(['B1']);
  await fillCount(0, '21');
  await pressButton('Distribute fish');
  expect(
    await screen.findByText('The counts add up to more fish than there are.'),
  ).toBeOnTheScreen();
});

it('asks for a tank', async () => {
  await renderDistribution([]);
  await pressButton('Distribute fish');
  expect(await screen.findByText('Choose at least one tank')).toBeOnTheScreen();
});

it("gives the new stock its target's count, genotype and owner", async () => {
  await renderDistribution(['B1']);
  await fillCount(0, '15');
  await fillField('Genotype', 'hom');
  await openPicker('Owner');
  await pressButton('Researcher Two');

  await pressButton('Distribute fish');
  await pressButton('hom · Rack 1 · B1');

  expect(await screen.findByLabelText('Live fish: 15 in 1 tank')).toBeOnTheScreen();
  expect(screen.getByLabelText('Owner: Researcher Two')).toBeOnTheScreen();
});

it('withdraws the offer of labels when the distribution is undone', async () => {
  await renderDistribution(['B1', 'B2']);
  await pressButton('Distribute fish');
  await screen.findByRole('button', { name: 'Print labels' });

  await pressButton('Undo');

  await screen.findByLabelText('Live fish: 20 in 2 tanks');
  expect(screen.queryByRole('button', { name: 'Print labels' })).toBeNull();
});

it('offers a member no Undo for fish that now have another owner', async () => {
  await renderDistribution(['B1']);
  await openPicker('Owner');
  await pressButton('Researcher Two');

  await pressButton('Distribute fish');

  await screen.findByText('Distributed 20 fish to 1 tank');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

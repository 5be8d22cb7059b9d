import { renderApp } from '@tankside/dev/testing';
import {
  fillField,
  fillSearch,
  openPicker,
  openSection,
  pickDate,
  pressButton,
  toggleCheckbox,
} from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { moveFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

async function renderStockList() {
  const lab = new TestLab();
  lab.addStockedTank({ strainName: 'AB', count: 10 });
  lab.addStockedTank({ strainName: 'TU', count: 6, ownerId: lab.otherMember.id });
  const { tank } = lab.addStockedTank({ strainName: 'WIK', count: 1 });
  lab.runCommand(logDeath, { tankId: tank.id, count: 1 });
  await renderApp({ lab, user: lab.member, size: 'tablet' });
  await openSection('Stocks');
}

it('lists the live stocks at first', async () => {
  await renderStockList();
  expect(await screen.findByText('2 stocks · 16 fish')).toBeOnTheScreen();
});

it("narrows to the user's own stocks", async () => {
  await renderStockList();
  await toggleCheckbox('Mine');
  expect(await screen.findByText('1 stock · 10 fish')).toBeOnTheScreen();
});

it('finds an archived stock once the filters are cleared', async () => {
  await renderStockList();
  await fillSearch('wik');
  await pressButton('Clear filters');
  expect(await screen.findByRole('button', { name: 'WIK' })).toBeOnTheScreen();
});

it("names a rack once for a stock's tanks on it", async () => {
  const lab = new TestLab({ mode: 'solo' });
  const { tank } = lab.addStockedTank({ code: 'S-1' });
  lab.runCommand(moveFish, { tankId: tank.id, count: 4, target: { tankId: lab.addTank().id } });
  await renderApp({ lab });

  await openSection('Stocks');

  expect(await screen.findByText('S-1 · Rack 1 · A1, A2')).toBeOnTheScreen();
});

it('keeps a rack and its position on one line', async () => {
  await renderStockList();

  const location = await screen.findByText('Rack 1 · A1');

  expect(location.props.children).not.toContain(' ');
});

it("names the room of a rack that shares its name with another room's", async () => {
  const lab = new TestLab();
  lab.addStockedTank({ code: 'S-1' });
  lab.addRack({ name: 'Rack 1', room: { name: 'Nursery' } });
  await renderApp({ lab });

  await openSection('Stocks');

  expect(await screen.findByText('S-1 · Rack 1 (Fish room) · A1')).toBeOnTheScreen();
});

it('adds the first stock from the empty list', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addRack();
  lab.addStrain('AB');
  await renderApp({ lab });
  await openSection('Stocks');
  await pressButton('Add a stock');

  await openPicker('Strain');
  await pressButton('AB');
  await pickDate('Birth date', '2026-06-08');
  await openPicker('Tank');
  await pressButton('Empty slot B2');
  await fillField('Number of fish', '18');
  await fillField('Stock code', 'S-1');
  await pressButton('Add stock');

  expect(await screen.findByText('S-1 · Rack 1 · B2')).toBeOnTheScreen();
});

it('warns that an added stock exceeds the limit of its protocol', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol', approvedFishLimit: 20 });
  await renderApp({ lab });
  await openSection('Stocks');
  await pressButton('Add a stock');

  await fillField('Number of fish', '25');
  await openPicker('Protocol');
  await pressButton('Colony');

  expect(await screen.findByText(/Colony would be 5 fish above/)).toBeOnTheScreen();
});

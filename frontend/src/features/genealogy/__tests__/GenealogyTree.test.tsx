import { renderApp } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillSearch,
  openStock,
  pressButton,
  pressTab,
} from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { distributeStock } from '@tankside/domain/stocks';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

/** MOTHER (archived) × FATHER gave GEN-1, which was incrossed to GEN-2, and that to GEN-3. */
function createLineFixture() {
  const lab = new TestLab({ mode: 'solo' });
  const addStock = (code, ageDays, female?, male = female) =>
    lab.addStockedTank({
      code,
      ageDays,
      femaleParentId: female?.stock.id,
      maleParentId: male?.stock.id,
    });
  const mother = addStock('MOTHER', 500);
  const first = addStock('GEN-1', 400, mother, addStock('FATHER', 500));
  const youngest = addStock('GEN-3', 200, addStock('GEN-2', 300, first));
  lab.runCommand(logDeath, { tankId: mother.tank.id, count: 10 });
  return { lab, youngest, addStock };
}

async function renderTree(lab, size, code = 'GEN-3') {
  await renderApp({ lab, size });
  await openStock(code);
  await pressTab('Genealogy');
}

it('shows a third generation only once it is chosen', async () => {
  await renderTree(createLineFixture().lab, 'tablet');
  const name = 'Female parent, 3 generations away: AB, MOTHER, Archived';
  expect(screen.queryByRole('button', { name })).toBeNull();

  await chooseRadio('3');

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('opens the tree of a stock that is tapped', async () => {
  await renderTree(createLineFixture().lab, 'phone');

  await pressButton('Both parents: AB, GEN-2, 10 fish');

  expect(await screen.findByLabelText('This stock: AB, GEN-2, 10 fish')).toBeOnTheScreen();
});

it('finds an offspring that has no node in the list behind "more"', async () => {
  const { lab, youngest, addStock } = createLineFixture();
  for (let ageDays = 1; ageDays <= 8; ageDays++) addStock(`CHILD-${ageDays}`, ageDays, youngest);
  await renderTree(lab, 'phone');

  await pressButton('Offspring: +3 more');
  await fillSearch('child-8');
  await pressButton(/CHILD-8/);

  expect(await screen.findByLabelText('This stock: AB, CHILD-8, 10 fish')).toBeOnTheScreen();
});

it('shows the inbreeding coefficient as an estimate', async () => {
  await renderTree(createLineFixture().lab, 'tablet');

  expect(
    await screen.findByLabelText('Inbreeding (F): 0.375 estimate, 3 generations'),
  ).toBeOnTheScreen();
});

it('estimates again after the parents of an ancestor are corrected', async () => {
  await renderTree(createLineFixture().lab, 'tablet');
  await pressButton('Both parents: AB, GEN-2, 10 fish');
  await pressButton('More actions');
  await pressButton('Edit stock');
  await pressButton('Clear male parent');
  await pressButton('Save');

  await pressButton('Back');

  expect(await screen.findByLabelText(/^Inbreeding \(F\): 0.250/)).toBeOnTheScreen();
});

it('adds the parents of a distributed stock on its source', async () => {
  const lab = new TestLab({ mode: 'solo' });
  const { stock } = lab.addStockedTank({ code: 'SOURCE', count: 10 });
  const groups = [{ target: { tankId: lab.addTank().id }, count: 10 }];
  const { stockIds } = lab.runCommand(distributeStock, { stockId: stock.id, groups });
  await renderTree(lab, 'phone', lab.getRow('stock', stockIds[0]).code);

  await pressButton('Add its parents');

  expect(await screen.findByText('AB · SOURCE')).toBeOnTheScreen();
});

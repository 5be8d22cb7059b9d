import { renderApp } from '@tankside/dev/testing';
import {
  fillField,
  openPicker,
  openStock,
  pressButton,
  pressLink,
  pressTab,
} from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { distributeStock } from '@tankside/domain/stocks';
import { recountFish } from '@tankside/domain/tanks';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

const DAY_MINUTES = 24 * 60;

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank({ code: 'S-1', count: 10 }));
});

async function renderStockDetail(user = lab.member, code = 'S-1') {
  await renderApp({ lab, user });
  await openStock(code);
}

async function chooseMenuAction(label) {
  await pressButton('More actions');
  await pressButton(label);
}

describe('History', () => {
  beforeEach(async () => {
    lab.runCommand(logDeath, { tankId: tank.id, count: 3 });
    lab.advanceClock(120 * DAY_MINUTES);
    lab.runCommand(recountFish, { tankId: tank.id, count: 6 });
    await renderStockDetail();
    await pressTab('History');
  });

  it('accounts for every fish, old events included', async () => {
    expect(await screen.findByLabelText('Deaths: −3')).toBeOnTheScreen();
    expect(screen.getByLabelText('Recounts: −1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Live now: 6')).toBeOnTheScreen();
  });

  it('opens the entries behind a total', async () => {
    await pressLink('Deaths: −3');
    expect(screen.getByText('3 deaths')).toBeOnTheScreen();
    expect(screen.queryByText('Recounted 6 fish')).toBeNull();
  });

  it('goes back to the list, not to the previous tab', async () => {
    await pressButton('Back');
    expect(await screen.findByRole('heading', { name: 'Stocks' })).toBeOnTheScreen();
  });
});

it('places fish that have no tank', async () => {
  lab.insertRecord('stock', { ...stock, code: 'S-2', initialCount: 7 });
  await renderStockDetail(lab.member, 'S-2');
  await pressButton('See tanks');

  await pressButton('Place in a tank');
  await openPicker('Move to');
  await pressButton('Empty slot B1');
  await pressButton('Move fish');

  expect(await screen.findByRole('button', { name: 'Tank B1' })).toBeOnTheScreen();
});

it('shows the stock on its rack', async () => {
  await renderStockDetail();
  await pressTab('Tanks');
  await pressButton('Show on rack');
  expect(await screen.findByRole('button', { name: /^Tank A1, AB, 10 fish/ })).toBeOnTheScreen();
});

async function handOverStock() {
  await chooseMenuAction('Hand over');
  await openPicker('New owner');
  await pressButton('Researcher Two');
  await pressButton('Hand over');
}

it('hands the stock over', async () => {
  await renderStockDetail();

  await handOverStock();

  expect(await screen.findByLabelText('Owner: Researcher Two')).toBeOnTheScreen();
});

it('lets a manager undo a handover', async () => {
  await renderStockDetail(lab.manager);
  await handOverStock();

  await pressButton('Undo');

  expect(await screen.findByLabelText('Owner: Researcher One')).toBeOnTheScreen();
});

it('offers no Undo to a member who has handed the stock over', async () => {
  await renderStockDetail();

  await handOverStock();

  await screen.findByText('Handed over to Researcher Two');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('undoes an edit', async () => {
  await renderStockDetail();
  await chooseMenuAction('Edit stock');
  await fillField('Stock code', 'S-9');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByText(/^Stock S-1/)).toBeOnTheScreen();
});

it('offers no Undo for a change of protocol', async () => {
  lab.insertRecord('protocol', { title: 'Colony', kind: 'animalProtocol' });
  await renderStockDetail(lab.manager);
  await chooseMenuAction('Edit stock');
  await openPicker('Protocol');
  await pressButton('Colony');

  await pressButton('Save');

  await screen.findByText('Stock saved');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('opens the stock that an entry distributed fish to', async () => {
  const groups = [{ target: { tankId: lab.addTank().id }, count: 4 }];
  lab.runCommand(distributeStock, { stockId: stock.id, groups });
  await renderStockDetail();
  await pressTab('History');
  await pressButton('Distributed 4 fish');

  await pressLink(/^To stock:/);

  expect(await screen.findByLabelText('Distributed from: AB · S-1')).toBeOnTheScreen();
});

it('names the first source as the place to correct a stock that was distributed twice', async () => {
  const distributeAllFish = (stockId) => {
    const groups = [{ target: { tankId: lab.addTank().id }, count: 10 }];
    return lab.runCommand(distributeStock, { stockId, groups }).stockIds[0];
  };
  const { code } = lab.getRow('stock', distributeAllFish(distributeAllFish(stock.id)));
  await renderStockDetail(lab.member, code);

  await chooseMenuAction('Edit stock');

  expect(await screen.findByText(/come from stock S-1\./)).toBeOnTheScreen();
});

it('gives no age for an archived stock', async () => {
  lab.runCommand(logDeath, { tankId: tank.id, count: 10 });
  lab.addStockedTank({ code: 'S-2', femaleParentId: stock.id, ageDays: 50 });
  await renderStockDetail(lab.member, 'S-2');

  await pressLink('Female parent: AB · S-1');

  expect(await screen.findByLabelText('Born: 200 days ago')).toBeOnTheScreen();
});

it('lets a manager correct the starting count', async () => {
  await renderStockDetail(lab.manager);
  await chooseMenuAction('Edit stock');

  await fillField('Starting count', '14');
  await pressButton('Save');

  expect(await screen.findByLabelText('Live fish: 14 in 1 tank')).toBeOnTheScreen();
});

it("refuses the stock's offspring as its parent", async () => {
  lab.addStockedTank({ code: 'S-2', femaleParentId: stock.id, ageDays: 50 });
  await renderStockDetail();
  await chooseMenuAction('Edit stock');

  await openPicker('Male parent');
  await pressButton(/^S-2/);
  await pressButton('Save');

  expect(await screen.findByText('A stock cannot be its own ancestor.')).toBeOnTheScreen();
});

it('returns a deleted stock to its tank on Undo', async () => {
  await renderStockDetail();
  await chooseMenuAction('Delete stock');
  await pressButton('Delete stock');
  await screen.findByText('No stocks yet');

  await pressButton('Undo');

  expect(await screen.findByText('S-1 · Rack 1 · A1')).toBeOnTheScreen();
});

it('hides Distribute from a member who does not own the stock', async () => {
  await renderStockDetail(lab.otherMember);
  await screen.findByText(/^Only its owner or a manager/);
  expect(screen.queryByRole('button', { name: 'Distribute' })).toBeNull();
});

it.each(['phone', 'landscapePhone', 'tablet'])('offers Distribute once on a %s', async (size) => {
  await renderApp({ lab, size });

  await openStock('S-1');

  expect(await screen.findAllByRole('button', { name: 'Distribute' })).toHaveLength(1);
});

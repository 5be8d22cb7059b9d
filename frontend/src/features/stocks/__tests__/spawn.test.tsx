import { renderApp } from '@tankside/dev/testing';
import {
  fillField,
  openPicker,
  openSection,
  openStock,
  pressButton,
  toggleCheckbox,
} from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

/** Stock S-1 has 10 AB fish on the protocol Colony, and S-2 has 10 TU fish. */
function createParentFixture(protocolFields = {}) {
  const lab = new TestLab({ mode: 'solo' });
  const protocol = lab.insertRecord('protocol', {
    title: 'Colony',
    kind: 'animalProtocol',
    ...protocolFields,
  });
  const parent = lab.addStockedTank({ code: 'S-1', protocolId: protocol.id });
  lab.addStockedTank({ code: 'S-2', strainName: 'TU' });
  return { lab, ...parent };
}

async function chooseFreeSlot() {
  await openPicker('Tank');
  await pressButton('Empty slot B1');
}

/** Fills the form with an incross of S-1 that gives 120 embryos. */
async function renderIncrossForm(protocolFields = {}) {
  await renderApp({ lab: createParentFixture(protocolFields).lab });
  await openStock('S-1');
  await pressButton('New spawn');
  await toggleCheckbox('Incross');
  await fillField('Embryos', '120');
  await chooseFreeSlot();
}

it('offers to print the label of the filled tank', async () => {
  await renderIncrossForm();
  await pressButton('Create stock');
  expect(await screen.findByRole('button', { name: 'Print label' })).toBeOnTheScreen();
});

it('returns to the parent when the spawn is undone', async () => {
  await renderIncrossForm();
  await pressButton('Create stock');

  await pressButton('Undo');

  expect(await screen.findByLabelText('Live fish: 10 in 1 tank')).toBeOnTheScreen();
  expect(screen.queryByText('This stock was deleted')).toBeNull();
});

it('stays on the open screen when a spawn is undone after its stock was closed', async () => {
  await renderIncrossForm();
  await pressButton('Create stock');
  await pressButton('Back');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(screen.getByLabelText('Live fish: 10 in 1 tank')).toBeOnTheScreen();
});

it('shows the age of each stock that can be a parent', async () => {
  await renderIncrossForm();
  await openPicker('Male parent');
  expect(await screen.findByText('S-2 · 10 fish · 200 days · Rack 1 · A2')).toBeOnTheScreen();
});

it("lists the parents' strains first", async () => {
  await renderApp({ lab: createParentFixture().lab });
  await openStock('S-2');
  await pressButton('New spawn');

  await openPicker('Strain');

  const [firstOption] = await screen.findAllByRole('button', { name: /^(AB|TU)$/ });
  expect(firstOption).toHaveTextContent('TU');
});

it('stays an incross when the female parent is corrected', async () => {
  await renderIncrossForm();
  await openPicker('Female parent');
  await pressButton(/^S-2/);
  expect(await screen.findByLabelText('Male parent: TU · S-2')).toBeOnTheScreen();
});

it("shortens a long strain name, so that a parent's code stays in view", async () => {
  const { lab } = createParentFixture();
  lab.addStockedTank({ code: 'S-3', strainName: 'Tg(elavl3:H2B-GCaMP6s)jf5Tg' });
  await renderApp({ lab });
  await openStock('S-3');

  await pressButton('New spawn');

  expect(await screen.findByLabelText('Female parent: elavl3:GCaMP6s · S-3')).toBeOnTheScreen();
});

it('clears the default strain when the parents differ', async () => {
  await renderIncrossForm();
  await openPicker('Male parent');
  await pressButton(/^S-2/);
  expect(await screen.findByLabelText('Strain: Choose')).toBeOnTheScreen();
});

it('keeps a chosen strain when a parent changes', async () => {
  await renderIncrossForm();
  await openPicker('Strain');
  await pressButton('TU');

  await openPicker('Male parent');
  await pressButton(/^S-2/);

  expect(await screen.findByLabelText('Strain: TU')).toBeOnTheScreen();
});

it.each([
  [{ approvedFishLimit: 10 }, 'Colony has reached its limit of 10 fish'],
  [{ validUntil: '2027-01-07' }, 'Colony was valid until 7 Jan 2027'],
])('is blocked by a protocol with %j, and says why', async (protocolFields, reason) => {
  await renderIncrossForm(protocolFields);
  await pressButton('Create stock');
  await screen.findByText('Check the marked fields above');
  expect(screen.getByText(`${reason}, so it allows no new spawns.`)).toBeOnTheScreen();
});

it('saves a spawn over the limit after the stated excess is confirmed', async () => {
  await renderIncrossForm({ approvedFishLimit: 100 });
  await pressButton('Create stock');
  await screen.findByText('This spawn is 30 over the limit of 100 fish on Colony.');

  await pressButton('Create anyway');

  expect(await screen.findByLabelText('Live fish: 120 in 1 tank')).toBeOnTheScreen();
});

it('takes the parents, the date and the viable embryos from a cross', async () => {
  const { lab, stock, tank } = createParentFixture();
  lab.insertRecord('cross', {
    femaleStockId: stock.id,
    maleStockId: stock.id,
    femaleTankId: tank.id,
    maleTankId: tank.id,
    setupDate: lab.getDate(-4),
    fertilizationDate: lab.getDate(-3),
    outcome: 'eggs',
    eggCount: 150,
    viableEmbryoCount: 90,
    offspringStockId: lab.generateId(),
  });
  await renderApp({ lab });
  await openSection('Crosses');

  await pressButton('Raise clutch');
  await chooseFreeSlot();
  await pressButton('Create stock');

  expect(await screen.findByLabelText('Live fish: 90 in 1 tank')).toBeOnTheScreen();
  expect(screen.getByLabelText('Age: 3 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Incross of: AB · S-1')).toBeOnTheScreen();
});

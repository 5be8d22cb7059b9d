import { renderApp } from '@tankside/dev/testing';
import { openPicker, openSection, pressButton } from '@tankside/dev/userActions';
import { createCrossFixture } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

/** Opens New cross, and returns a function that holds a label in front of the camera. */
async function renderNewCross(lab) {
  const { adapters } = await renderApp({ lab });
  await openSection('Crosses');
  await pressButton('New cross');
  await screen.findByText('Point the camera at a tank label');
  return (labelCode) => {
    jest.setSystemTime(Date.now() + 3_000);
    adapters.scanner.emitScan(labelCode);
  };
}

function createSoloFixture() {
  return createCrossFixture({ mode: 'solo' });
}

it('sets up a cross with two scans and a tap', async () => {
  const scanLabel = await renderNewCross(createSoloFixture().lab);

  scanLabel('T-0001');
  scanLabel('T-0002');
  await pressButton('Set up cross');

  expect(await screen.findByRole('button', { name: 'casper × AB' })).toBeOnTheScreen();
});

it('sets up an incross with one scan and a tap', async () => {
  const scanLabel = await renderNewCross(createSoloFixture().lab);

  scanLabel('T-0001');
  await pressButton('Set up incross');

  expect(await screen.findByRole('button', { name: 'casper incross' })).toBeOnTheScreen();
});

it('keeps waiting for the males while the first label stays in view', async () => {
  const scanLabel = await renderNewCross(createSoloFixture().lab);

  scanLabel('T-0001');
  scanLabel('T-0001');
  scanLabel('T-0002');

  expect(await screen.findByRole('button', { name: /^Males’ tank: AB/ })).toBeOnTheScreen();
});

it('shows the coefficient of an incross before it is saved', async () => {
  const { lab, female, male } = createSoloFixture();
  lab.addStockedTank({
    ageDays: 100,
    femaleParentId: female.stock.id,
    maleParentId: male.stock.id,
  });
  const scanLabel = await renderNewCross(lab);

  scanLabel('T-0003');

  expect(await screen.findByText('Inbreeding (F): 0.250.')).toBeOnTheScreen();
});

it('warns that a tank picked on the rack is still resting', async () => {
  const { lab, addCross } = createSoloFixture();
  addCross({ daysAgo: 3 });
  await renderNewCross(lab);

  await openPicker('Females’ tank');
  await pressButton(/^Tank A1/);

  expect(await screen.findByText('Crossed 3 days ago · resting')).toBeOnTheScreen();
});

it('shows the code, genotype and age of the scanned fish', async () => {
  const { lab } = createSoloFixture();
  lab.addStockedTank({ code: 'HOM-1', genotype: 'hom', ageDays: 120 });
  const scanLabel = await renderNewCross(lab);

  scanLabel('T-0003');

  expect(await screen.findByText('HOM-1 · 120 days · hom')).toBeOnTheScreen();
});

it('swaps the tanks when the males were scanned first', async () => {
  const scanLabel = await renderNewCross(createSoloFixture().lab);
  scanLabel('T-0002');
  scanLabel('T-0001');

  await pressButton('Swap sexes');
  await pressButton('Set up cross');

  expect(await screen.findByRole('button', { name: 'casper × AB' })).toBeOnTheScreen();
});

it.each([
  ['T-0003', 'There are no fish here'],
  ['T-9999', 'Label not in this lab'],
])('refuses label %s with "%s"', async (labelCode, expectedMessage) => {
  const { lab } = createSoloFixture();
  lab.addTank();
  const scanLabel = await renderNewCross(lab);

  scanLabel(labelCode);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

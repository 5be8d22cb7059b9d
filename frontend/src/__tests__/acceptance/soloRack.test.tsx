import { createTestScanner } from '@tankside/dev/testAdapters';
import { renderApp } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  openSection,
  openTank,
  pressButton,
} from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

it('acceptance 1: a new 3×5 solo rack shows 15 empty slots and hides the add-rack button', async () => {
  await renderApp();
  await chooseRadio('Single rack on this device');
  await pressButton('Continue');

  await pressButton('Add rack');
  await fillField('Shelves', '3');
  await fillField('Slots per shelf', '5');
  await pressButton('Create rack');

  expect(await screen.findAllByRole('button', { name: /^Empty slot/ })).toHaveLength(15);
  expect(screen.queryByRole('button', { name: 'Add rack' })).toBeNull();
});

it('acceptance 2: scanning the label of a new tank opens its Tank Detail', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addRack();
  const { adapters } = await renderApp({ lab });
  await pressButton('Empty slot B2');
  await fillField('Label', 'T-0001');
  await pressButton('Create tank');
  await pressButton('Back');

  await openSection('Scan');
  await screen.findByText('Point the camera at a tank label');
  adapters.scanner.emitScan('T-0001');

  expect(await screen.findByRole('heading', { name: 'Tank B2' })).toBeOnTheScreen();
});

it('acceptance 3: without camera permission, a typed ID opens the tank', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addTank({ labelCode: 'T-0001' });
  await renderApp({ lab, adapters: { scanner: createTestScanner('denied') } });
  await openSection('Scan');
  await screen.findByText('Camera access is off');

  await fillField('Tank ID', 'T-0001');
  await pressButton('Open tank');

  expect(await screen.findByRole('heading', { name: 'Tank A1' })).toBeOnTheScreen();
});

it('acceptance 5: 12 deaths among 10 fish are refused and the count is unchanged', async () => {
  const lab = new TestLab({ mode: 'solo' });
  const { tank } = lab.addStockedTank({ count: 10 });
  await renderApp({ lab });
  await openTank(tank.labelCode);

  await pressButton('Log death');
  await fillField('Number of fish', '12');
  await pressButton('Save');

  expect(await screen.findByText('Count exceeds fish in tank')).toBeOnTheScreen();
  expect(screen.getByText('Tank A1 · 10 fish')).toBeOnTheScreen();
});

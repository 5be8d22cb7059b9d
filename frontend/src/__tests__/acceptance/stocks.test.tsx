import { renderApp } from '@tankside/dev/testing';
import {
  fillField,
  fillSearch,
  openPicker,
  openSection,
  pressButton,
  pressTab,
} from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

it('acceptance 4: the tree of a spawned stock with 200 embryos shows both parents', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStockedTank({ strainName: 'casper', code: 'F-1' });
  lab.addStockedTank({ strainName: 'casper', code: 'M-1' });
  await renderApp({ lab });
  await openSection('Stocks');
  await pressButton('New spawn');

  await openPicker('Female parent');
  await pressButton(/^F-1/);
  await openPicker('Male parent');
  await pressButton(/^M-1/);
  await fillField('Embryos', '200');
  await openPicker('Tank');
  await pressButton('Empty slot B1');
  await pressButton('Create stock');
  await pressTab('Genealogy');

  expect(await screen.findByLabelText(/^This stock: casper, .*, 200 fish/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Female parent: casper, F-1/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Male parent: casper, M-1/)).toBeOnTheScreen();
});

it('acceptance 7: a search for "ac" lists nacre and not casper', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.addStrain('casper');
  lab.addStrain('nacre');
  await renderApp({ lab });
  await openSection('Strains');
  await screen.findByText('casper');

  await fillSearch('ac');

  expect(screen.getByText('nacre')).toBeOnTheScreen();
  expect(screen.queryByText('casper')).toBeNull();
});

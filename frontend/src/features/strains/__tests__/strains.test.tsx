import { renderApp } from '@tankside/dev/testing';
import { fillField, fillSearch, openSection, pressButton } from '@tankside/dev/userActions';
import { createStrain } from '@tankside/domain/strains';
import { TestLab } from '@tankside/domain/testing';
import { screen, within } from '@testing-library/react-native';

async function renderStrains(userName = 'manager') {
  const lab = new TestLab();
  lab.runCommand(createStrain, { name: 'nacre', alleles: ['w2'], aliases: ['mitfa'] });
  lab.addStockedTank({ strainName: 'AB', code: 'S-1' });
  lab.addStockedTank({ strainName: 'golden', ageDays: 400 });
  await renderApp({ lab, user: lab[userName] });
  await openSection('Strains');
}

const findRow = (name) => screen.findByRole('button', { name });

it("shows each strain's status", async () => {
  await renderStrains();
  expect(within(await findRow('AB')).getByText('1 stock')).toBeOnTheScreen();
  expect(within(await findRow('golden')).getByText('Renew')).toBeOnTheScreen();
  expect(within(await findRow('nacre')).getByText('No live fish')).toBeOnTheScreen();
});

it('shows the alias that matched', async () => {
  await renderStrains();
  await fillSearch('itf');
  expect(await screen.findByText('Also mitfa')).toBeOnTheScreen();
});

it('explains the empty pane of a tablet when nothing matches', async () => {
  const lab = new TestLab();
  lab.addStockedTank();
  await renderApp({ lab, size: 'tablet' });
  await openSection('Strains');

  await fillSearch('no such strain');

  expect(await screen.findByText('Nothing selected')).toBeOnTheScreen();
});

it("lists a strain's stocks with their tanks", async () => {
  await renderStrains();
  await pressButton('AB');
  expect(within(await findRow('S-1')).getByText('Rack 1 · A1')).toBeOnTheScreen();
});

it('creates a strain with one allele per line', async () => {
  await renderStrains();
  await pressButton('New strain');

  await fillField('Name', 'casper');
  await fillField('Alleles', 'w2\n\n a9 ');
  await pressButton('Create strain');

  expect(await screen.findByText('w2, a9')).toBeOnTheScreen();
});

it('points from a near-duplicate name to the existing strain', async () => {
  await renderStrains();
  await pressButton('New strain');

  await fillField('Name', 'Nacré');
  await pressButton('Open that strain');

  expect(await screen.findByRole('heading', { name: 'nacre' })).toBeOnTheScreen();
});

it('edits a strain', async () => {
  await renderStrains();
  await pressButton('nacre');
  await pressButton('Edit');

  await fillField('Description', 'No melanophores');
  await pressButton('Save');

  expect(await screen.findByText('No melanophores')).toBeOnTheScreen();
});

it('undoes the renaming of a strain', async () => {
  await renderStrains();
  await pressButton('nacre');
  await pressButton('Edit');
  await fillField('Name', 'casper');
  await pressButton('Save');

  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: 'nacre' })).toBeOnTheScreen();
});

it('restores a deleted strain on Undo', async () => {
  await renderStrains();
  await pressButton('nacre');
  await pressButton('More actions');
  await pressButton('Delete strain');
  await pressButton('Delete strain');
  await screen.findByText('2 strains');

  await pressButton('Undo');

  expect(await findRow('nacre')).toBeOnTheScreen();
});

it('says why a strain with live stocks cannot be deleted', async () => {
  await renderStrains();
  await pressButton('AB');
  await pressButton('More actions');

  await pressButton('Delete strain');

  expect(await screen.findByText('A strain with live stocks cannot be deleted.')).toBeOnTheScreen();
});

it('hides New strain from a member', async () => {
  await renderStrains('member');
  await findRow('AB');
  expect(screen.queryByRole('button', { name: 'New strain' })).toBeNull();
});

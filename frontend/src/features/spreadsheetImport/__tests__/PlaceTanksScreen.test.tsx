import { chooseRadio, fillField, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

import { reviewFile } from './importActions';

async function openPlaceTanks({ hasRack = true } = {}) {
  const lab = new TestLab({ mode: 'solo' });
  if (hasRack) lab.addTank({ labelCode: 'OLD' });
  const lines = ['K1', 'K2', 'K3'].map((label, index) => `${label},AB,2026-03-14,${index + 1}`);
  await reviewFile(['Tank,Strain,Born,Fish', ...lines], { lab });
  await pressButton('Import 3 rows');
  await pressButton('Place 3 tanks');
}

async function scanTank(labelCode) {
  await chooseRadio('Scan and tap');
  await pressButton('Scan a tank');
  await fillField('Tank ID', labelCode);
  await pressButton('Use tank');
}

it('previews the fill from the tapped slot', async () => {
  await openPlaceTanks();

  await pressButton('Empty slot C4');

  expect(screen.getByRole('button', { name: 'Slot C5, planned for K2' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Place 2 tanks' })).toBeEnabled();
});

it('fills the rack', async () => {
  await openPlaceTanks();
  await screen.findByText('3 tanks without a position');

  await pressButton('Place 3 tanks');

  expect(await screen.findByRole('heading', { name: 'No tanks left to place' })).toBeVisible();
});

it('puts a scanned tank in the tapped slot, and opens the scanner again', async () => {
  await openPlaceTanks();
  await scanTank('k3');

  await pressButton('Empty slot B2');

  await screen.findByRole('heading', { name: 'Scan the next tank' });
  await pressButton('Close');
  expect(await screen.findByRole('button', { name: 'Tank B2, AB, 3 fish' })).toBeVisible();
});

it('says where a scanned tank already is', async () => {
  await openPlaceTanks();

  await scanTank('OLD');

  expect(await screen.findByText('This tank is already at Rack 1 · A1')).toBeVisible();
});

it('offers to add a rack if the lab has none', async () => {
  await openPlaceTanks({ hasRack: false });

  expect(await screen.findByRole('button', { name: 'Add rack' })).toBeVisible();
});

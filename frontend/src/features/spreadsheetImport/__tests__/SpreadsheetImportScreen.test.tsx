import { syncRemoteCommand } from '@tankside/dev/testing';
import { chooseRadio, openPicker, pressButton } from '@tankside/dev/userActions';
import { editMember } from '@tankside/domain/members';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

import { chooseFile, openImport, reviewFile } from './importActions';

const HEADER = 'Tank,Strain,Born,Fish,Status,Protocol';
const LINES = [
  HEADER,
  'K1,AB,2026-03-14,12,Adult',
  'K2,casper,2026-05-20,30,Adult',
  'K3,AB,2024-03-14,9,Dead',
];

it('imports a file, and then offers to place and label the live tanks', async () => {
  await reviewFile(LINES);

  await pressButton('Import 3 rows');

  expect(await screen.findByRole('heading', { name: 'Import finished' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Place 2 tanks' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Print 2 labels' })).toBeVisible();
});

it('names the file while it is being read', async () => {
  const { fileExchange } = (await openImport()).adapters;
  const slowFile = { name: 'tanks.csv', byteCount: 1, readBytes: () => new Promise(() => {}) };
  jest.spyOn(fileExchange, 'pickFile').mockResolvedValue(slowFile);

  await pressButton('Choose a file');

  expect(await screen.findByText('Reading tanks.csv…')).toBeVisible();
});

it('says so if the picker cannot get the file', async () => {
  const { fileExchange } = (await openImport()).adapters;
  jest.spyOn(fileExchange, 'pickFile').mockRejectedValue(new Error('Simulated copy failure'));

  await pressButton('Choose a file');

  expect(await screen.findByText('Could not open the file')).toBeOnTheScreen();
});

it('refuses a manager who becomes a member during the review', async () => {
  const lab = new TestLab();
  const app = await reviewFile(LINES, { lab, user: lab.manager });

  await syncRemoteCommand(app, editMember, { userId: lab.manager.id, role: 'member' }, lab.admin);

  expect(await screen.findByRole('heading', { name: 'Only managers can import' })).toBeVisible();
});

it('says why a file cannot be read', async () => {
  await chooseFile([HEADER]);

  expect(await screen.findByText(/The file has no rows to import/)).toBeVisible();
});

it('continues only after a missing column is chosen', async () => {
  await chooseFile(['Linie,Born,Fish', 'AB,2026-03-14,12']);
  expect(await screen.findByRole('button', { name: 'Review' })).toBeDisabled();

  await openPicker('Linie');
  await pressButton('Strain');

  expect(screen.getByRole('button', { name: 'Review' })).toBeEnabled();
});

it('asks for a date order that the file does not settle, and uses the answer', async () => {
  await chooseFile([HEADER, 'K1,AB,05/06/2026,12']);
  expect(await screen.findByRole('button', { name: 'Review' })).toBeDisabled();

  await chooseRadio('6 May 2026');
  await pressButton('Review');
  await pressButton(/^Live fish/);

  expect(await screen.findByText('Line 2 · 12 fish · born 6 May 2026')).toBeVisible();
});

it('lists each problem with its line and cause', async () => {
  await reviewFile([...LINES, 'K4,AB,soon,5']);

  await pressButton('Show problems');

  expect(await screen.findByText('Line 5 · K4')).toBeVisible();
  expect(screen.getByText(/Birth date “soon” is not a valid date/)).toBeVisible();
});

it('includes the rows of an unknown status once it is explained', async () => {
  await reviewFile([...LINES, 'K4,AB,2026-03-14,5,On loan']);

  await openPicker('On loan (1 row)');
  await pressButton('Live fish');

  expect(await screen.findByRole('button', { name: 'Import 4 rows' })).toBeEnabled();
});

it('shows the usage of the protocol that a spelling is mapped to', async () => {
  const lab = new TestLab({ mode: 'solo' });
  lab.insertRecord('protocol', {
    title: 'Breeding',
    kind: 'animalProtocol',
    approvedFishLimit: 10,
  });
  await reviewFile([HEADER, 'K1,AB,2026-03-14,12,,P-7'], { lab });

  await openPicker('P-7 (1 row)');
  await pressButton('Breeding');

  expect(await screen.findByText('From 0 to 12 of 10 fish used · 2 over the limit')).toBeVisible();
});

it('stops when storage fails, and finishes on the second attempt', async () => {
  const { adapters } = await reviewFile(LINES);
  const writeSpy = jest
    .spyOn(adapters.storage, 'setItem')
    .mockRejectedValue(new Error('disk full'));
  await pressButton('Import 3 rows');
  await screen.findByText(/Could not save on this device/);
  writeSpy.mockRestore();

  await pressButton('Review the remaining rows');
  await pressButton('Import 3 rows');

  expect(await screen.findByRole('heading', { name: 'Import finished' })).toBeVisible();
});

it('offers the labels of more than 630 tanks in parts', async () => {
  const lines = Array.from({ length: 632 }, (_, index) => `K${index},AB,2026-03-14,12`);
  await reviewFile([HEADER, ...lines]);
  await pressButton('Import 632 rows');
  await screen.findByRole('heading', { name: 'Import finished' }, { timeout: 30_000 });
  await pressButton('Print 632 labels');

  await chooseRadio('631–632');

  expect(screen.getByRole('button', { name: 'Print 2 labels' })).toBeEnabled();
});

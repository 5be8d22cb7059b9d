import { renderApp, syncRemoteCommand } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  openPicker,
  openSection,
  pressButton,
} from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { addPendingExport, addPendingImport, TestLab } from '@tankside/domain/testing';
import { createTransfer, editTransfer } from '@tankside/domain/transfers';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

let lab, tank, stock;

beforeEach(() => {
  lab = new TestLab();
  ({ tank, stock } = lab.addStockedTank({ strainName: 'nacre', count: 30 }));
});

async function openTransfers(options = {}) {
  const app = await renderApp({ lab, user: lab.manager, ...options });
  await openSection('Transfers');
  return app;
}

async function saveExport(fishCount) {
  await pressButton('New export');
  await fillField('Receiving institution', 'Northfield University');
  await openPicker('Stock');
  await pressButton('nacre');
  await fillField('Number of fish', fishCount);
  await pressButton('Save export');
}

it('records a pending import', async () => {
  const { server } = await openTransfers();

  await pressButton('New import');
  await fillField('Sending institution', 'Northfield University');
  await fillField('Permit number', 'IMP-7');
  await openPicker('Strain');
  await pressButton('nacre');
  await fillField('Number of fish', '24');
  await pressButton('Save import');

  await waitFor(() =>
    expect(server.state.transfer.getAll()).toMatchObject([
      { direction: 'import', state: 'pending', permitNo: 'IMP-7', fishCount: 24 },
    ]),
  );
});

it('lowers the count of the stock when an export is shipped', async () => {
  const { server } = await openTransfers();
  await saveExport('12');

  await pressButton('Mark as shipped');
  await pressButton('Complete export');

  await waitFor(() => expect(server.state.stock.get(stock.id).currentCount).toBe(18));
});

it('refuses an export of more fish than the stock has', async () => {
  await openTransfers();

  await saveExport('31');

  expect(await screen.findByText('This stock has only 30 fish')).toBeOnTheScreen();
});

it('refuses to ship fish that have died since', async () => {
  addPendingExport(lab, stock.id, 30);
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 });
  await openTransfers({ size: 'tablet' });

  await pressButton('Mark as shipped');
  await pressButton('Complete export');

  expect(
    await screen.findByText(/A stock has fewer fish than this export lists/),
  ).toBeOnTheScreen();
});

it('ships the surviving fish after an edit of the export', async () => {
  addPendingExport(lab, stock.id, 30);
  lab.runCommand(logDeath, { tankId: tank.id, count: 2 });
  await openTransfers({ size: 'tablet' });
  await pressButton('Mark as shipped');

  await pressButton('Edit export');
  await fillField('Number of fish', '28');
  await pressButton('Save export');
  await pressButton('Mark as shipped');
  await pressButton('Complete export');

  expect(await screen.findByText('28 fish shipped')).toBeOnTheScreen();
});

it('counts no stock for an import line of which no fish arrived', async () => {
  const line = { strainId: stock.strainId, count: 5, birthDate: lab.getDate(-90) };
  const details = { institution: 'Stock Centre', permitNo: 'P-1', date: lab.getDate() };
  lab.runCommand(createTransfer, { ...details, direction: 'import', lines: [line, line] });
  await openTransfers({ size: 'tablet' });
  await pressButton('Mark as received');

  await fireEvent.press((await screen.findAllByText('None arrived'))[0]);
  await pressButton('Complete import');

  expect(await screen.findByText('1 stock')).toBeOnTheScreen();
});

it('shows how many of the expected fish arrived', async () => {
  addPendingImport(lab, { count: 50 });
  await openTransfers({ size: 'tablet' });

  await pressButton('Mark as received');
  await fillField('Fish alive', '47');
  await pressButton('Complete import');

  expect(await screen.findByRole('button', { name: 'casper' })).toHaveTextContent(
    /47 fish50 expected/,
  );
});

it('asks before it receives more fish than expected', async () => {
  addPendingImport(lab, { count: 50 });
  await openTransfers({ size: 'tablet' });

  await pressButton('Mark as received');
  await fillField('Fish alive', '500');
  await pressButton('Complete import');

  expect(await screen.findByText('casper: 500 fish entered, 50 expected.')).toBeOnTheScreen();
});

it('asks for a missing birth date on arrival', async () => {
  addPendingImport(lab, { birthDate: null });
  await openTransfers({ size: 'tablet' });

  await pressButton('Mark as received');
  await pressButton('Complete import');

  expect(await screen.findByText('Required')).toBeOnTheScreen();
});

it('keeps the stock ID of an import line through an edit', async () => {
  const { transferId, stockId } = addPendingImport(lab);
  const { server } = await openTransfers({ size: 'tablet' });

  await pressButton('Edit');
  await fillField('Number of fish', '60');
  await pressButton('Save import');

  await waitFor(() =>
    expect(server.state.transfer.get(transferId).lines).toMatchObject([{ stockId, count: 60 }]),
  );
});

it('keeps the lines that another device changed while the form was open', async () => {
  const { transferId } = addPendingExport(lab, stock.id, 10);
  const app = await openTransfers({ size: 'tablet' });
  await pressButton('Edit');
  const lines = [{ stockId: stock.id, count: 20 }];
  await syncRemoteCommand(app, editTransfer, { transferId, lines }, lab.admin);

  await fillField('Permit number', 'EXP-9');
  await pressButton('Save export');

  await waitFor(() =>
    expect(app.server.state.transfer.get(transferId)).toMatchObject({
      permitNo: 'EXP-9',
      fishCount: 20,
    }),
  );
});

it('warns when the fish that arrived exceed the limit of their protocol', async () => {
  const protocol = lab.insertRecord('protocol', {
    title: 'Colony',
    kind: 'animalProtocol',
    approvedFishLimit: 55,
  });
  addPendingImport(lab, { count: 50, protocolId: protocol.id });
  await openTransfers({ size: 'tablet' });
  await pressButton('Mark as received');

  await fillField('Fish alive', '60');

  expect(await screen.findByText(/Colony would be 5 fish above/)).toBeOnTheScreen();
});

it('marks a tank that has fewer fish than are shipped from it', async () => {
  addPendingExport(lab, stock.id, 30);
  await openTransfers({ size: 'tablet' });
  await pressButton('Mark as shipped');

  await fillField(/^Rack 1 · A1/, '31');
  await pressButton('Complete export');

  expect(await screen.findByText('Count exceeds fish in tank')).toBeOnTheScreen();
});

it('cancels a transfer after asking', async () => {
  const { transferId } = addPendingImport(lab);
  const { server } = await openTransfers();
  await pressButton('Stock Centre');

  await pressButton('Cancel import');
  await pressButton('Cancel import');

  await waitFor(() => expect(server.state.transfer.get(transferId).state).toBe('cancelled'));
});

it('filters by direction', async () => {
  addPendingImport(lab);
  await openTransfers();

  await chooseRadio('Exports');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('offers a member no way to change a transfer', async () => {
  addPendingImport(lab);

  await openTransfers({ user: lab.member, size: 'tablet' });

  expect(await screen.findByText('Permit number')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /New import|Edit|Mark as received|Cancel import/ }),
  ).toBeNull();
});

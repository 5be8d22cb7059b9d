import { createAxiosAdapter, MemoryServer } from '@tankside/dev/memoryServer';
import { renderApp, signOutFromSettings, submitSignIn } from '@tankside/dev/testing';
import {
  chooseRadio,
  fillField,
  openSection,
  openTank,
  pressButton,
} from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { screen } from '@testing-library/react-native';

async function openConnectScreen(serverLab = new TestLab()) {
  const lab = new TestLab({ mode: 'solo' });
  const { tank, stock } = lab.addStockedTank({ count: 10 });
  const server = new MemoryServer(serverLab);
  const { restartApp } = await renderApp({
    lab,
    adapters: { httpAdapter: createAxiosAdapter(server) },
  });
  await openSection('Settings');
  await pressButton('Connect to lab server');
  return { server, serverLab, tank, stock, restartApp };
}

it('uploads the rack when a manager connects to an empty lab', async () => {
  const { server, serverLab, stock } = await openConnectScreen();

  await submitSignIn(serverLab.manager.email);

  expect(await screen.findByText('Your rack is uploaded')).toBeOnTheScreen();
  expect(server.state.stock.get(stock.id)).toMatchObject({
    currentCount: 10,
    ownerId: serverLab.manager.id,
  });
});

it('uploads the rack when an admin joins with an invite code', async () => {
  const { server } = await openConnectScreen();
  server.accounts.createInvitation({ email: 'new@example.org', role: 'admin' });

  await pressButton('I have an invite code');
  await fillField('Server address', 'lab.example.org');
  await fillField('Invite code', server.accounts.mailedCodes[0].code);
  await fillField('Your name', 'Lab Head');
  await fillField('New password', 'a new long password');
  await pressButton('Join lab');

  expect(await screen.findByText('Your rack is uploaded')).toBeOnTheScreen();
});

it('shows the outcome only once', async () => {
  const { serverLab, restartApp } = await openConnectScreen();
  await submitSignIn(serverLab.manager.email);
  await pressButton('Open the lab');

  await restartApp();

  await screen.findByRole('tab', { name: 'Facility' });
  expect(screen.queryByText('Your rack is uploaded')).toBeNull();
});

it('tells a member that only a manager can upload', async () => {
  const { server, serverLab } = await openConnectScreen();

  await submitSignIn(serverLab.member.email);

  expect(await screen.findByText(/^Only a manager or an admin can upload/)).toBeOnTheScreen();
  expect(server.state.stock.getAll()).toEqual([]);
});

it('keeps the rack on the device when the lab is not empty', async () => {
  const serverLab = new TestLab();
  serverLab.addRack();
  const { tank } = await openConnectScreen(serverLab);
  await submitSignIn(serverLab.manager.email);
  await screen.findByText(/^This lab already has records/);
  await pressButton('Open the lab');

  await signOutFromSettings();
  await chooseRadio('Single rack on this device');
  await pressButton('Continue');
  await openTank(tank.labelCode);

  expect(await screen.findByLabelText(/^Fish: 10/)).toBeOnTheScreen();
});

import { TEST_PASSWORD } from '@tankside/dev/memoryServer';
import { renderApp, setOnline } from '@tankside/dev/testing';
import { fillField, fillSearch, openSection, pressButton } from '@tankside/dev/userActions';
import { getLab } from '@tankside/domain/state';
import { TestLab } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

async function renderSettings(role = 'manager', mode = 'server') {
  const lab = new TestLab({ mode });
  const app = await renderApp({ lab, user: lab[role] });
  await openSection('Settings');
  return { ...app, lab };
}

async function saveName(rowTitle: string, name: string) {
  await pressButton(rowTitle);
  await fillField('Name', name);
  await pressButton('Save');
}

async function changePassword(currentPassword: string) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', 'a new long password');
  await pressButton('Save');
}

it.each([
  ['member', 'server', ['Sign out']],
  ['manager', 'server', ['Sign out', 'Lab name', 'Import a spreadsheet']],
  ['admin', 'server', ['Sign out', 'Lab name', 'Import a spreadsheet', 'Members and roles']],
  ['admin', 'solo', ['Lab name', 'Import a spreadsheet', 'Connect to lab server']],
])('offers the %s of a %s lab only what they may do', async (role, mode, expectedNames) => {
  await renderSettings(role, mode);
  const names = [
    'Sign out',
    'Lab name',
    'Import a spreadsheet',
    'Members and roles',
    'Connect to lab server',
  ];

  expect(names.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedNames);
});

it('changes the name of a member', async () => {
  const { lab, server } = await renderSettings('member');

  await saveName('Your name', 'Postdoc');

  await waitFor(() => expect(server.state.user.get(lab.member.id).displayName).toBe('Postdoc'));
});

it('renames the lab', async () => {
  const { server } = await renderSettings();

  await saveName('Lab name', 'Fin Lab');

  await waitFor(() => expect(getLab(server.state).name).toBe('Fin Lab'));
});

it('sets the time zone that a search by country finds', async () => {
  const { server } = await renderSettings();
  await pressButton('Time zone');

  await fillSearch('switzerland');
  await pressButton('Europe/Zurich');

  await waitFor(() => expect(getLab(server.state).timeZone).toBe('Europe/Zurich'));
});

it('changes the password', async () => {
  const { lab, server } = await renderSettings();

  await changePassword(TEST_PASSWORD);

  await screen.findByText('Password changed');
  const login = { email: lab.manager.email, password: 'a new long password' };
  expect(server.accounts.verifyLogin(login).id).toBe(lab.manager.id);
});

it('refuses a wrong current password', async () => {
  await renderSettings();

  await changePassword('wrong');

  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

it('warns before an offline sign-out, and counts the pending changes', async () => {
  await setOnline(await renderSettings(), false);
  await saveName('Your name', 'Postdoc');

  await pressButton('Sign out');

  expect(await screen.findByText(/^Nobody can sign in.*keeps 1 pending change/)).toBeOnTheScreen();
});

it('hides the snackbar at sign-out', async () => {
  await renderSettings();
  await saveName('Your name', 'Postdoc');
  await screen.findByText('Name saved');

  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton('Sign out');
  await screen.findByText('Connect to lab server');

  expect(screen.queryByText('Name saved')).toBeNull();
});

it('shows a member the warning thresholds without the form', async () => {
  await renderSettings('member', 'server');

  await pressButton('Warning thresholds');

  expect(await screen.findByText('Only a manager can change these.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

import { renderApp, signInAs, signOutFromSettings, submitSignIn } from '@tankside/dev/testing';
import { chooseRadio, fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { TestLab } from '@tankside/domain/testing';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const NEW_PASSWORD = 'a new long password';

async function renderSignInForm() {
  const lab = new TestLab();
  const app = await renderApp({ lab, user: null });
  await chooseRadio('Connect to lab server');
  await fillField('Server address', 'lab.example.org');
  return { ...app, lab };
}

async function submitInvitation(code: string) {
  await pressButton('I have an invite code');
  await fillField('Invite code', code);
  await fillField('Your name', 'Researcher Three');
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Join lab');
}

it('says that the server cannot be reached', async () => {
  const { lab, server } = await renderSignInForm();
  server.setFailure('unreachable');

  await submitSignIn(lab.member.email);

  expect(await screen.findByText('Cannot reach lab server')).toBeOnTheScreen();
});

it('refuses a wrong password', async () => {
  const { lab } = await renderSignInForm();

  await submitSignIn(lab.member.email, 'wrong');

  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
});

it('hides the password until the user shows it', async () => {
  await renderSignInForm();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it('remembers the last server address and email after a restart', async () => {
  const { lab, restartApp } = await renderSignInForm();
  await signInAs(lab.member);
  await signOutFromSettings();

  await restartApp();

  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue('lab.example.org');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(lab.member.email);
});

it('explains a session that the server ended', async () => {
  const lab = new TestLab();
  const { server, restartApp } = await renderApp({ lab, user: lab.member });

  server.sessions.revokeUserSessions(lab.member.id);
  await restartApp();

  expect(await screen.findByText('You were signed out.')).toBeOnTheScreen();
});

it('creates the account of an invited member', async () => {
  const { server } = await renderSignInForm();
  server.accounts.createInvitation({ email: 'new@example.org', role: 'member' });

  await submitInvitation(server.accounts.mailedCodes[0].code);

  await openSection('Settings');
  expect(await screen.findByText('new@example.org')).toBeOnTheScreen();
});

it('refuses an unknown invite code', async () => {
  await renderSignInForm();

  await submitInvitation('AAAA-BBBB');

  expect(await screen.findByText('This code is wrong, used or expired')).toBeOnTheScreen();
});

it('resets a forgotten password with the mailed code', async () => {
  const { lab, server } = await renderSignInForm();
  await fillField('Email', lab.member.email);
  await pressButton('Forgot password?');
  await pressButton('Email me a code');
  await screen.findByText(/a code is on its way/);

  await fillField('Reset code', server.accounts.mailedCodes[0].code);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save and sign in');

  await screen.findByRole('tab', { name: 'Facility' });
  expect(server.accounts.verifyLogin({ email: lab.member.email, password: NEW_PASSWORD }).id).toBe(
    lab.member.id,
  );
});

it('returns to the filled sign-in form on the hardware back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSignInForm();
  await pressButton('Forgot password?');
  await screen.findByRole('heading', { name: 'Forgot your password?' });

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener()));

  expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('lab.example.org');
});

describe('a first sync that fails', () => {
  beforeEach(async () => {
    const { lab, server } = await renderSignInForm();
    server.failNextRequest('unreachable', '/sync/pull');
    await submitSignIn(lab.member.email);
    await screen.findByText('Cannot reach lab server');
  });

  it('can be retried', async () => {
    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Facility' })).toBeOnTheScreen();
  });

  it('can be left by signing out', async () => {
    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  });
});

import type { User } from '@tankside/domain/model';
import { act, screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '../labSeed';
import { chooseRadio, fillField, openSection, pressButton } from '../userActions';
import { TEST_SERVER_ADDRESS } from './device';
import type { RenderedApp } from './renderApp';

export async function submitSignIn(email: string, password = TEST_PASSWORD): Promise<void> {
  await fillField('Server address', TEST_SERVER_ADDRESS);
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Connect');
}

/** Signs in from the mode choice, and waits until the lab is open. */
export async function signInAs({ email }: User): Promise<void> {
  await chooseRadio('Connect to lab server');
  await submitSignIn(email);
  await screen.findByRole('tab', { name: 'Facility' });
}

export async function signOutFromSettings(): Promise<void> {
  await openSection('Settings');
  await pressButton('Sign out');
  await screen.findByRole('heading', { name: /^Sign out.*\?$/ });
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Connect' });
}

/** Cuts or restores the device's connection, and tells the app as the system would. */
export async function setOnline(
  { server, adapters }: RenderedApp,
  isOnline: boolean,
): Promise<void> {
  await act(async () => {
    server.setFailure(isOnline ? null : 'unreachable');
    adapters.network.setConnected(isOnline);
  });
}

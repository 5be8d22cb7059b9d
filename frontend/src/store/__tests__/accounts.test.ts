import { TEST_PASSWORD } from '@tankside/dev/memoryServer';
import { createTestDevice, TEST_SERVER_ADDRESS } from '@tankside/dev/testing/headless';

import {
  acceptInvitation,
  changePassword,
  confirmPasswordReset,
  createInvitation,
  listInvitations,
  requestPasswordReset,
  revokeInvitation,
  selectCurrentUser,
  selectSession,
  signIn,
} from '..';
import { createServerFixture, updateRecord } from './fixtures';

const serverAddress = TEST_SERVER_ADDRESS;
const credentials = { serverAddress, email: 'member@example.org', password: TEST_PASSWORD };
const invitationRequest = { email: 'new@example.org', role: 'manager' };
const newPassword = 'a new long password';

async function createAccountFixture() {
  const { lab, server, device: adminDevice } = await createServerFixture('admin');
  return { lab, server, adminDevice, device: await createTestDevice({ server }) };
}

it('stores the normalized address of a sign-in', async () => {
  const { device } = await createAccountFixture();

  await device.dispatch(signIn({ ...credentials, serverAddress: ' Lab.Example.org/ ' }));

  expect(device.select(selectSession).serverUrl).toBe('https://lab.example.org');
});

it.each([
  [{ password: 'wrong' }, 'invalidCredentials'],
  [{ serverAddress: 'not an address' }, 'invalidServerAddress'],
])('refuses a sign-in with %j as %s', async (overrides, errorCode) => {
  const { device } = await createAccountFixture();

  const result = await device.dispatch(signIn({ ...credentials, ...overrides }));

  expect(result).toEqual({ ok: false, errorCode });
});

it('reports a server that cannot be reached at sign-in', async () => {
  const { server, device } = await createAccountFixture();
  server.setFailure('unreachable');

  const result = await device.dispatch(signIn(credentials));

  expect(result).toEqual({ ok: false, errorCode: 'serverUnreachable' });
});

it('signs in with an accepted invitation', async () => {
  const { server, adminDevice, device } = await createAccountFixture();
  await adminDevice.dispatch(createInvitation(invitationRequest));
  const [{ code }] = server.accounts.mailedCodes;

  await device.dispatch(
    acceptInvitation({
      serverAddress,
      code,
      displayName: 'Researcher Three',
      password: newPassword,
    }),
  );
  await device.syncNow();

  expect(device.select(selectCurrentUser)).toMatchObject(invitationRequest);
});

it('lists the invitations that are not revoked', async () => {
  const { adminDevice } = await createAccountFixture();
  await adminDevice.dispatch(createInvitation(invitationRequest));
  const { value } = await adminDevice.dispatch(
    createInvitation({ email: 'mistyped@example.org', role: 'member' }),
  );

  await adminDevice.dispatch(revokeInvitation(value.invitation.id));

  const result = await adminDevice.dispatch(listInvitations());
  expect(result.value.invitations).toMatchObject([invitationRequest]);
});

it('signs in with a confirmed password reset', async () => {
  const { lab, server, device } = await createAccountFixture();
  await device.dispatch(requestPasswordReset({ serverAddress, email: lab.member.email }));
  const [{ code }] = server.accounts.mailedCodes;

  await device.dispatch(confirmPasswordReset({ serverAddress, code, password: newPassword }));
  await device.syncNow();

  expect(device.select(selectCurrentUser).id).toBe(lab.member.id);
});

it.each([
  [TEST_PASSWORD, { ok: true }],
  ['wrong', { ok: false, errorCode: 'wrongPassword' }],
])('answers a password change from %s with %j', async (currentPassword, expected) => {
  const { adminDevice } = await createAccountFixture();

  const result = await adminDevice.dispatch(changePassword({ currentPassword, newPassword }));

  expect(result).toMatchObject(expected);
});

it('applies a role change to the current user', async () => {
  const { lab, server, device } = await createServerFixture();

  server.runCommand(updateRecord, { type: 'user', id: lab.member.id, role: 'manager' }, lab.admin);
  await device.syncNow();

  expect(device.select(selectCurrentUser).role).toBe('manager');
});

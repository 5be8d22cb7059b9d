import { logDeath } from '@tankside/domain/health';

import { listInvitations, selectSession, selectSessionStatus, selectSyncSummary } from '..';
import { createServerFixture, flushPromises, listRequests } from './fixtures';

async function createExpiredFixture() {
  const fixture = await createServerFixture('admin');
  await flushPromises();
  fixture.server.sessions.expireAccessTokens();
  return fixture;
}

it('keeps the refresh token only in secure storage', async () => {
  const { device } = await createServerFixture();

  const { storage, secureStorage } = device.adapters;
  const [refreshToken] = secureStorage.items.values();

  expect(refreshToken).toMatch(/^refresh-/);
  expect([...storage.items.values()].join()).not.toContain(refreshToken);
});

it('shares one refresh among parallel 401s', async () => {
  const { server, device } = await createExpiredFixture();

  const results = await Promise.all([1, 2, 3].map(() => device.dispatch(listInvitations())));

  expect(results.map((result) => result.ok)).toEqual([true, true, true]);
  expect(listRequests(server, '/auth/refresh')).toHaveLength(1);
});

it('uses the refreshed tokens after a restart', async () => {
  const { server, device } = await createExpiredFixture();
  await device.syncNow();

  await device.restart();
  await device.syncNow();

  expect(listRequests(server, '/auth/refresh')).toHaveLength(1);
});

it.each(['unreachable', 'serverError', 'lostResponse'])(
  'keeps the user working offline when the refresh fails with %s',
  async (failure) => {
    const { server, device } = await createExpiredFixture();
    server.failNextRequest(failure, '/auth/refresh');

    await device.syncNow();

    expect(device.select(selectSessionStatus)).toBe('ready');
    expect(device.select(selectSyncSummary).connection).toBe('offline');
  },
);

it('returns to sign-in when the server refuses the refresh', async () => {
  const { lab, server, device } = await createServerFixture();
  server.sessions.revokeUserSessions(lab.member.id);

  await device.syncNow();

  expect(device.select(selectSession)).toMatchObject({ status: 'signedOut', isExpired: true });
});

it('pushes the change whose push ended the session after the next sign-in', async () => {
  const { lab, server, device, death, getFishCount } = await createServerFixture();
  await flushPromises();
  server.sessions.revokeUserSessions(lab.member.id);
  await device.runCommand(logDeath, death);
  await device.syncNow();

  await device.signIn(lab.member);

  expect(getFishCount(server)).toBe(9);
});

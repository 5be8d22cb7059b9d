import { logDeath } from '@tankside/domain/health';

import { resubmitOrphanedChanges, selectPendingChanges, signOut } from '..';
import { createServerFixture } from './fixtures';

async function signOutWithPendingDeath() {
  const fixture = await createServerFixture();
  const { server, device, death } = fixture;
  server.setFailure('unreachable');
  const { eventId } = await device.runCommand(logDeath, death);
  await device.dispatch(signOut());
  await device.restart();
  await device.syncNow();
  server.setFailure(null);
  return { ...fixture, getAuthorId: () => server.state.healthEvent.get(eventId)?.userId };
}

it('pushes the changes of the previous user as theirs', async () => {
  const { lab, device, getAuthorId } = await signOutWithPendingDeath();

  await device.signIn(lab.otherMember);

  expect(getAuthorId()).toBe(lab.member.id);
});

it('pushes them also while nobody is signed in', async () => {
  const { lab, device, getAuthorId } = await signOutWithPendingDeath();

  await device.syncNow();

  expect(getAuthorId()).toBe(lab.member.id);
});

it('revokes and deletes the tokens after the push', async () => {
  const { lab, server, device } = await signOutWithPendingDeath();

  await device.syncNow();

  expect(server.sessions.countUserSessions(lab.member.id)).toBe(0);
  expect(device.adapters.secureStorage.items.size).toBe(0);
  expect(device.adapters.storage.items.get('device')).not.toContain('access-');
});

it('sends no token to another address than the one that issued it', async () => {
  const { lab, device } = await signOutWithPendingDeath();

  await device.signIn(lab.otherMember, 'moved.example.org');

  expect(device.select(selectPendingChanges)).toMatchObject([{ isOrphaned: true }]);
});

describe('when the token of the previous user no longer works', () => {
  async function orphanDeath(role) {
    const fixture = await signOutWithPendingDeath();
    fixture.server.sessions.revokeUserSessions(fixture.lab.member.id);
    await fixture.device.signIn(fixture.lab[role]);
    return fixture;
  }

  it('keeps the change visible and lists it as orphaned', async () => {
    const { device, getFishCount } = await orphanDeath('otherMember');

    expect(getFishCount(device)).toBe(9);
    expect(device.select(selectPendingChanges)).toMatchObject([{ isOrphaned: true }]);
  });

  it('still pushes the changes of the current user', async () => {
    const { server, device, death, getFishCount } = await orphanDeath('otherMember');

    await device.runCommand(logDeath, { ...death, count: 3 });
    await device.syncNow();

    expect(getFishCount(server)).toBe(7);
  });

  it('pushes the change when its author signs in again', async () => {
    const { lab, getAuthorId } = await orphanDeath('member');

    expect(getAuthorId()).toBe(lab.member.id);
  });

  it('lets a manager resubmit the change as their own', async () => {
    const { lab, device, getAuthorId } = await orphanDeath('manager');

    await device.dispatch(resubmitOrphanedChanges());
    await device.syncNow();

    expect(getAuthorId()).toBe(lab.manager.id);
  });

  it('does not let a member resubmit it', async () => {
    const { device } = await orphanDeath('otherMember');

    const result = await device.dispatch(resubmitOrphanedChanges());

    expect(result).toEqual({ ok: false, errorCode: 'forbidden' });
  });
});

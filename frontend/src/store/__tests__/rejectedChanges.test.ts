import { logDeath } from '@tankside/domain/health';
import { createStrain } from '@tankside/domain/strains';

import {
  discardChange,
  retryChange,
  selectDependantChanges,
  selectRejectedChanges,
  selectReplacedChanges,
  signOut,
} from '..';
import { createServerFixture, updateRecord } from './fixtures';

describe('an edit that gets 409', () => {
  async function loseEdit() {
    const fixture = await createServerFixture();
    const { lab, server, device, stock } = fixture;
    server.setFailure('unreachable');
    await device.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'local' });
    server.runCommand(updateRecord, { type: 'stock', id: stock.id, notes: 'remote' }, lab.manager);
    await device.syncNow();
    server.setFailure(null);
    await device.syncNow();
    return { ...fixture, change: device.select(selectReplacedChanges)[0] };
  }

  it('is replaced by the version of the server', async () => {
    const { device, stock } = await loseEdit();

    expect(device.state.stock.get(stock.id).notes).toBe('remote');
  });

  it('is listed as replaced, also after a restart', async () => {
    const { lab, device } = await loseEdit();

    await device.restart();

    expect(device.select(selectReplacedChanges)).toMatchObject([
      { userId: lab.member.id, rejection: { code: 'staleVersion' } },
    ]);
  });

  it('wins when it is retried', async () => {
    const { server, device, stock, change } = await loseEdit();

    await device.dispatch(retryChange(change.id));
    await device.syncNow();

    expect(server.state.stock.get(stock.id).notes).toBe('local');
  });

  it('cannot be discarded by another member', async () => {
    const { lab, device, change } = await loseEdit();
    await device.dispatch(signOut());
    await device.signIn(lab.otherMember);

    const result = await device.dispatch(discardChange(change.id));

    expect(result).toEqual({ ok: false, errorCode: 'forbidden' });
  });
});

describe('the offline work of a manager who was demoted', () => {
  /** The stock edit depends on the strain casper. The strain nacre is independent. */
  async function rejectChanges() {
    const fixture = await createServerFixture('manager');
    const { lab, server, device, stock, death } = fixture;
    const setRole = (role) =>
      server.runCommand(updateRecord, { type: 'user', id: lab.manager.id, role }, lab.admin);
    server.setFailure('unreachable');
    const { strainId } = await device.runCommand(createStrain, { name: 'casper' });
    await device.runCommand(updateRecord, { type: 'stock', id: stock.id, strainId });
    await device.runCommand(createStrain, { name: 'nacre' });
    await device.runCommand(logDeath, death);
    setRole('member');
    server.setFailure(null);
    await device.syncNow();
    return { ...fixture, strainId, setRole, changes: device.select(selectRejectedChanges) };
  }

  it('is listed as rejected and no longer shown', async () => {
    const { device, strainId, changes } = await rejectChanges();

    expect(changes.map((change) => change.rejection.status)).toEqual([403, 403, 403]);
    expect(device.state.strain.get(strainId)).toBeUndefined();
  });

  it('does not block the permitted change after it', async () => {
    const { server, getFishCount } = await rejectChanges();

    expect(getFishCount(server)).toBe(9);
  });

  it('lists the dependants of each change', async () => {
    const { device, changes } = await rejectChanges();

    const dependants = changes.map(({ id }) => selectDependantChanges(device.store.getState(), id));

    expect(dependants).toEqual([[changes[1]], [], []]);
  });

  it('is discarded with its dependants', async () => {
    const { device, changes } = await rejectChanges();

    await device.dispatch(discardChange(changes[0].id));

    expect(device.select(selectRejectedChanges)).toEqual([changes[2]]);
  });

  it('is retried with its dependants', async () => {
    const { server, device, stock, strainId, setRole, changes } = await rejectChanges();
    setRole('manager');

    await device.dispatch(retryChange(changes[0].id));
    await device.syncNow();

    expect(server.state.stock.get(stock.id).strainId).toBe(strainId);
    expect(device.select(selectRejectedChanges)).toEqual([changes[2]]);
  });
});

import { MemoryServer } from '@tankside/dev/memoryServer';
import {
  createTestDevice,
  renderApp,
  setOnline,
  setWindowSize,
  signInAs,
  signOutFromSettings,
} from '@tankside/dev/testing';
import { openTank, pressButton } from '@tankside/dev/userActions';
import { logDeath } from '@tankside/domain/health';
import { editMember, renameLab } from '@tankside/domain/members';
import { getLab } from '@tankside/domain/state';
import { addStock } from '@tankside/domain/stocks';
import { createStrain } from '@tankside/domain/strains';
import { TestLab } from '@tankside/domain/testing';
import { act, screen, waitFor } from '@testing-library/react-native';

/** A device of `role` that is offline. `openSyncStatus` reconnects it and shows its screens. */
async function createOfflineDevice(role: string) {
  const lab = new TestLab({ now: new Date().toISOString() });
  const { tank, stock } = lab.addStockedTank();
  const emptyTank = lab.addTank();
  const server = new MemoryServer(lab);
  const device = await createTestDevice({ server, user: lab[role] });
  server.setFailure('unreachable');

  async function openSyncStatus(nextUser?) {
    await device.stop();
    server.setFailure(null);
    await renderApp({ adapters: device.adapters });
    if (nextUser) await signInAs(nextUser);
    await pressButton(/^Sync status: Synced/);
  }
  return {
    lab,
    server,
    device,
    emptyTank,
    death: { tankId: tank.id, stockId: stock.id, count: 2 },
    openSyncStatus,
  };
}

it('shows no count in the offline banner while nothing is pending', async () => {
  const app = await renderApp({ lab: new TestLab() });

  await setOnline(app, false);

  expect(await screen.findByText('Offline – you can keep working')).toBeOnTheScreen();
});

describe('a death logged offline', () => {
  async function logDeathOffline() {
    const lab = new TestLab();
    const { tank } = lab.addStockedTank();
    const app = await renderApp({ lab, user: lab.member });
    await openTank(tank.labelCode);
    await setOnline(app, false);
    await pressButton('Log death');
    await pressButton('Save');
    await screen.findByText('Offline – 1 change pending');
    return { ...app, lab };
  }

  it('is listed with its tank, author and time', async () => {
    await logDeathOffline();

    await pressButton('Offline – 1 change pending');

    expect(await screen.findByRole('button', { name: '1 death · Rack 1 · A1' })).toHaveTextContent(
      /Researcher One · Today 12:0\d/,
    );
  });

  it('opens in one sheet after a rotation to portrait', async () => {
    await logDeathOffline();
    await act(async () => setWindowSize('tablet'));
    await pressButton('Offline – 1 change pending');
    await act(async () => setWindowSize('portraitTablet'));

    await pressButton('1 death · Rack 1 · A1');

    expect(screen.getAllByLabelText('Close', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('is sent by Sync now', async () => {
    const { server } = await logDeathOffline();
    await pressButton('Offline – 1 change pending');
    server.setFailure(null);

    await pressButton('Sync now');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('keeps its author after a change of user', async () => {
    const { lab, server } = await logDeathOffline();
    await pressButton('Back');
    await signOutFromSettings();
    server.setFailure(null);

    await signInAs(lab.otherMember);

    await waitFor(() =>
      expect(server.state.healthEvent.getAll()).toMatchObject([{ userId: lab.member.id }]),
    );
  });
});

describe('a pending change whose author’s session was revoked', () => {
  async function openOrphanedChange(nextRole: string) {
    const { lab, server, device, death, openSyncStatus } = await createOfflineDevice('member');
    await device.runCommand(logDeath, death);
    server.sessions.revokeUserSessions(lab.member.id);
    await openSyncStatus(lab[nextRole]);
    await screen.findByText('Waiting for Researcher One to sign in on this device.');
    return { lab, server };
  }

  it('can be resubmitted by a manager', async () => {
    const { lab, server } = await openOrphanedChange('manager');

    await pressButton('Resubmit as mine');
    await pressButton('Resubmit');

    await waitFor(() =>
      expect(server.state.healthEvent.getAll()).toMatchObject([{ userId: lab.manager.id }]),
    );
  });

  it('cannot be resubmitted by a member', async () => {
    await openOrphanedChange('otherMember');

    expect(screen.queryByRole('button', { name: 'Resubmit as mine' })).toBeNull();
  });
});

describe('a strain and its stock, added by a manager who was demoted meanwhile', () => {
  async function openRejectedChanges() {
    const { lab, server, device, emptyTank, openSyncStatus } = await createOfflineDevice('manager');
    const setRole = (role) =>
      server.runCommand(editMember, { userId: lab.manager.id, role }, lab.admin);
    const { strainId } = await device.runCommand(createStrain, { name: 'casper' });
    await device.runCommand(addStock, {
      strainId,
      code: 'C-1',
      birthDate: lab.getDate(-30),
      ownerId: lab.manager.id,
      count: 5,
      target: { tankId: emptyTank.id },
    });
    setRole('member');
    await openSyncStatus();
    return { server, strainId, setRole };
  }

  it('shows the reason', async () => {
    await openRejectedChanges();

    expect(await screen.findByRole('button', { name: 'Added strain casper' })).toHaveTextContent(
      /Facility Manager’s role did not allow this change/,
    );
  });

  it('names the rejected strain in the details of the stock', async () => {
    await openRejectedChanges();

    await pressButton('Added stock C-1');

    expect(await screen.findByText('casper')).toBeOnTheScreen();
  });

  it('discards both after naming the dependant', async () => {
    await openRejectedChanges();
    await pressButton('Added strain casper');

    await pressButton('Discard');
    await screen.findByText(/what depends on it: • Added stock C-1/);
    await pressButton('Discard');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });

  it('sends both on Retry once the role is back', async () => {
    const { server, strainId, setRole } = await openRejectedChanges();
    setRole('manager');

    await pressButton('Added strain casper');
    await pressButton('Retry');

    await waitFor(() =>
      expect(server.state.stock.getAll()).toContainEqual(expect.objectContaining({ strainId })),
    );
  });
});

describe('an edit that another device made first', () => {
  async function openReplacedChange() {
    const { lab, server, device, openSyncStatus } = await createOfflineDevice('manager');
    await device.runCommand(renameLab, { name: 'Fin Group' });
    server.runCommand(renameLab, { name: 'Heart Group' }, lab.admin);
    await openSyncStatus();
    await pressButton('Renamed lab to Fin Group');
    return { server };
  }

  it('shows both values', async () => {
    await openReplacedChange();

    expect(await screen.findByText('Fin Group')).toBeOnTheScreen();
    expect(screen.getByText('Heart Group')).toBeOnTheScreen();
  });

  it('becomes the last write on Retry', async () => {
    const { server } = await openReplacedChange();

    await pressButton('Retry');
    await pressButton('Replace');

    await waitFor(() => expect(getLab(server.state).name).toBe('Fin Group'));
  });
});

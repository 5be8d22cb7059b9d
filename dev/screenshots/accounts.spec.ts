import type { Page } from '@playwright/test';
import { editMember, type EditMemberInput } from '@tankside/domain/members';
import { TestLab } from '@tankside/domain/testing';

import { signIn, submitSignIn } from '../browser/demoLabFixtures';
import { startSoloRack } from '../browser/soloActions';
import { fillField, fillSearch, getButton, openSection, pressButton } from '../browser/userActions';
import { ApiClient } from '../serverTesting';
import { test } from './fixtures';
import { failRequests, stallRequests } from './requestFaults';

function createEmptyLab(): TestLab {
  return new TestLab({ now: new Date().toISOString(), name: 'Fin Regeneration Lab' });
}

async function saveName(page: Page, row: RegExp, name: string): Promise<void> {
  await pressButton(page, row);
  await fillField(page, 'Name', name);
  await pressButton(page, 'Save');
}

test('signing in and uploading a rack', async ({ page, openApp, startServer, captureScreen }) => {
  const lab = createEmptyLab();
  const [server] = await Promise.all([startServer(lab), openApp()]);
  await page.getByRole('radio', { name: 'Connect to lab server' }).click();
  await captureScreen('account-sign-in');
  await submitSignIn(page, server.url, 'nobody@example.org');
  await page.getByText('Wrong email or password').waitFor();
  await captureScreen('account-sign-in-error');
  await pressButton(page, 'I have an invite code');
  await captureScreen('account-invite-code');
  await pressButton(page, 'Back');
  await pressButton(page, 'Forgot password?');
  await captureScreen('account-forgot-password');
  await pressButton(page, 'Email me a code');
  await getButton(page, 'Save and sign in').waitFor();
  await captureScreen('account-reset-password');
  await pressButton(page, 'Back');

  await startSoloRack(page, 3, 5);
  await openSection(page, 'Settings');
  await captureScreen('settings-solo');
  await pressButton(page, /^Connect to lab server/);
  await captureScreen('account-connect');
  await page.route('**/sync/pull*', (route) => route.abort());
  await submitSignIn(page, server.url, lab.member.email);
  await getButton(page, 'Try again').waitFor();
  await captureScreen('account-first-sync-error');
  await page.unrouteAll();
  await getButton(page, 'Open the lab').waitFor({ timeout: 60_000 });
  await captureScreen('account-upload-refused');
  await pressButton(page, 'Open the lab');
  await openSection(page, 'Settings');
  await captureScreen('settings-member');
  await pressButton(page, 'Sign out');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await submitSignIn(page, server.url, lab.manager.email);
  await getButton(page, 'Open the lab').waitFor();
  await captureScreen('account-upload-done');
});

test('connecting a rack to a lab with records', async ({
  page,
  openApp,
  startServer,
  captureScreen,
}) => {
  const lab = createEmptyLab();
  lab.addRack();
  const [server] = await Promise.all([startServer(lab), openApp()]);
  await startSoloRack(page, 3, 5);
  await openSection(page, 'Settings');
  await pressButton(page, /^Connect to lab server/);
  await submitSignIn(page, server.url, lab.manager.email);
  await page.getByText(/^This lab already has records/).waitFor();
  await captureScreen('account-upload-lab-not-empty');
});

test('waiting for the launch', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() => {
    IDBFactory.prototype.open = () => ({}) as IDBOpenDBRequest;
  });
  await openApp();
  await page.getByLabel('Opening Tankside').waitFor();
  await captureScreen('launch');
});

test('waiting for the first download', async ({ page, openApp, startServer, captureScreen }) => {
  const lab = createEmptyLab();
  const [server] = await Promise.all([startServer(lab), openApp()]);
  await stallRequests(page, '**/sync/pull*');
  await page.getByRole('radio', { name: 'Connect to lab server' }).click();
  await pressButton(page, 'Connect');
  await captureScreen('account-sign-in-field-errors');
  await submitSignIn(page, server.url, lab.member.email);
  await page.getByText('Downloading your lab').waitFor();
  await captureScreen('account-first-sync');
});

test('waiting for the upload of a rack', async ({ page, openApp, startServer, captureScreen }) => {
  const lab = createEmptyLab();
  const [server] = await Promise.all([startServer(lab), openApp()]);
  await startSoloRack(page, 3, 5);
  await openSection(page, 'Settings');
  await pressButton(page, /^Connect to lab server/);
  await stallRequests(page, '**/sync/push');
  // The first push claims the empty lab, and precedes the upload.
  await page.route('**/sync/push', (route) => route.continue(), { times: 1 });
  await submitSignIn(page, server.url, lab.manager.email);
  await page.getByText('Uploading your rack').waitFor();
  await captureScreen('account-uploading');
});

test('waiting for the invitations', async ({ page, openLab, captureScreen }) => {
  await openLab('admin', createEmptyLab());
  await openSection(page, 'Settings');
  await pressButton(page, /^Members and roles/);
  await page.getByText('Nobody is waiting to join').waitFor();
  await captureScreen('members-no-invitations');
  await pressButton(page, 'Back');
  await failRequests(page, '**/invitations');
  await pressButton(page, /^Members and roles/);
  await getButton(page, 'Try again').waitFor();
  await captureScreen('members-invitations-error');
  await pressButton(page, 'Back');
  await stallRequests(page, '**/invitations');
  await pressButton(page, /^Members and roles/);
  await page.getByText('Loading invitations…').waitFor();
  await captureScreen('members-invitations-loading');
});

test('settings and members', async ({ page, openApp, startServer, captureScreen }) => {
  const lab = createEmptyLab();
  lab.runCommand(editMember, { userId: lab.otherMember.id, active: false });
  const mailer = { sendMail: () => Promise.reject(new Error('The test mailer is unavailable')) };
  const [server] = await Promise.all([startServer(lab, { mailer, logLevel: 'silent' }), openApp()]);
  await signIn(page, server.url, lab.admin.email);
  await openSection(page, 'Settings');
  await captureScreen('settings-admin');
  await pressButton(page, /^Lab name/);
  await captureScreen('settings-name');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await captureScreen('settings-password');
  await pressButton(page, 'Close');
  await pressButton(page, /^Time zone/);
  await fillSearch(page, 'united st');
  await captureScreen('settings-time-zone');
  await pressButton(page, 'Close');

  await pressButton(page, /^Members and roles/);
  await pressButton(page, 'Invite a member');
  await fillField(page, 'Email', 'new.student@example.org');
  await captureScreen('members-invite');
  await pressButton(page, 'Send invitation');
  await getButton(page, 'Done').waitFor();
  await captureScreen('members-invite-code');
  await pressButton(page, 'Done');
  await captureScreen('members');
  await pressButton(page, /^new.student/);
  await captureScreen('members-invitation-menu');
  await pressButton(page, 'Revoke invitation');
  await captureScreen('members-revoke');
  await pressButton(page, 'Cancel');
  await pressButton(page, /You · /);
  await captureScreen('members-last-admin');
  await pressButton(page, 'Close');
  await pressButton(page, /^Researcher Two/);
  await captureScreen('members-deactivated');
  await pressButton(page, 'Close');
  await page.context().setOffline(true);
  await page.getByText('Invitations need the lab server').waitFor();
  await captureScreen('members-offline');
  await pressButton(page, /^Researcher One/);
  await captureScreen('members-role');
  await pressButton(page, 'Deactivate account');
  await captureScreen('members-deactivate');
});

test('sync status', async ({
  page,
  context,
  openApp,
  startServer,
  secondDevice,
  captureScreen,
}) => {
  const lab = createEmptyLab();
  lab.addStockedTank({ tank: { labelCode: 'T-0001' } });
  const [server] = await Promise.all([startServer(lab), openApp()]);
  await signIn(page, server.url, lab.manager.email);
  await openSection(page, 'Settings');
  await pressButton(page, /^Sync status/);
  await captureScreen('sync-up-to-date');
  await pressButton(page, 'Back');

  await context.setOffline(true);
  await saveName(page, /^Lab name/, 'Fin Lab');
  await signIn(secondDevice, server.url, lab.admin.email);
  await openSection(secondDevice, 'Settings');
  await Promise.all([
    secondDevice.waitForResponse('**/sync/push'),
    saveName(secondDevice, /^Lab name/, 'Regeneration Lab'),
  ]);
  await context.setOffline(false);
  await pressButton(page, '1 change not accepted by the server');
  await pressButton(page, /^Renamed/);
  await captureScreen('sync-replaced');
  await pressButton(page, 'Discard');
  await captureScreen('sync-discard');

  await openApp();
  await getButton(page, /^Sync status: Synced/).waitFor();
  await context.setOffline(true);
  await openSection(page, 'Settings');
  await saveName(page, /^Your name/, 'Facility Lead');
  await pressButton(page, 'Sign out');
  await captureScreen('settings-sign-out-offline');
  await pressButton(page, 'Stay signed in');
  await openSection(page, 'Scan');
  await fillField(page, 'Tank ID', 'T-0001');
  await pressButton(page, 'Open tank');
  for (const action of ['Log death', 'Log sickness']) {
    await pressButton(page, action);
    await pressButton(page, 'Save');
  }
  await pressButton(page, 'Offline – 3 changes pending');
  await captureScreen('sync-offline');
  await pressButton(page, /^1 death/);
  await captureScreen('sync-pending');
});

test('changes of a demoted, then deactivated, author', async ({
  page,
  context,
  openLab,
  captureScreen,
}) => {
  const lab = createEmptyLab();
  const server = await openLab('manager', lab);
  const adminClient = new ApiClient({ baseURL: server.url });
  await adminClient.signIn(lab.admin.email);
  async function editManager(changes: Omit<EditMemberInput, 'userId'>) {
    lab.state = await adminClient.pullState();
    const { changeSets } = lab.prepareCommand(editMember, { userId: lab.manager.id, ...changes });
    await adminClient.pushChangeSets(changeSets);
  }

  await openSection(page, 'Settings');
  await context.setOffline(true);
  await saveName(page, /^Lab name/, 'Fin Lab');
  await editManager({ role: 'member' });
  await context.setOffline(false);
  await getButton(page, '1 change not accepted by the server').waitFor();

  await context.setOffline(true);
  await saveName(page, /^Your name/, 'Facility Lead');
  await editManager({ active: false });
  await context.setOffline(false);
  await page.getByText('You were signed out.').waitFor();
  await captureScreen('account-signed-out');

  await submitSignIn(page, server.url, lab.admin.email);
  await pressButton(page, '1 change not accepted by the server');
  await captureScreen('sync-rejected');
  await pressButton(page, 'Resubmit as mine');
  await captureScreen('sync-resubmit');
});

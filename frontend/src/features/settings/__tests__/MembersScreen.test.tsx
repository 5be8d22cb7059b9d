import { renderApp, setOnline } from '@tankside/dev/testing';
import { chooseRadio, fillField, openSection, pressButton } from '@tankside/dev/userActions';
import { editMember } from '@tankside/domain/members';
import { TestLab } from '@tankside/domain/testing';
import { screen, waitFor } from '@testing-library/react-native';

async function renderMembers(lab = new TestLab()) {
  const app = await renderApp({ lab });
  await openSection('Settings');
  await pressButton('Members and roles');
  return { ...app, lab };
}

async function inviteManager(email: string) {
  await pressButton('Invite a member');
  await fillField('Email', email);
  await chooseRadio('Manager');
  await pressButton('Send invitation');
}

it('changes a role', async () => {
  const { lab, server } = await renderMembers();
  await pressButton('Researcher One');

  await chooseRadio('Manager');
  await pressButton('Save');

  await waitFor(() => expect(server.state.user.get(lab.member.id).role).toBe('manager'));
});

it('undoes a change of role', async () => {
  await renderMembers();
  await pressButton('Researcher One');
  await chooseRadio('Admin');
  await pressButton('Save');

  await pressButton('Undo');

  await screen.findByText('Undone');
  expect(screen.getByRole('button', { name: 'Researcher One' })).toHaveTextContent(/Member/);
});

it('deactivates a member after naming their live stocks', async () => {
  const lab = new TestLab();
  lab.addStockedTank();
  const { server } = await renderMembers(lab);
  await pressButton('Researcher One');

  await pressButton('Deactivate account');
  await screen.findByText(/They still own 1 live stock/);
  await pressButton('Deactivate');

  await waitFor(() => expect(server.state.user.get(lab.member.id).active).toBe(false));
});

it('explains why the last admin cannot be changed', async () => {
  await renderMembers();

  await pressButton('Lab Admin');

  expect(await screen.findByText('The lab needs at least one active admin.')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

it('closes the list for an admin who gives up the role', async () => {
  const lab = new TestLab();
  lab.runCommand(editMember, { userId: lab.manager.id, role: 'admin' });
  await renderMembers(lab);
  await pressButton('Lab Admin');

  await chooseRadio('Member');
  await pressButton('Save');
  await pressButton('Change my role');

  expect(await screen.findByText('Only admins manage members')).toBeOnTheScreen();
});

it('lists a new invitation with its role and expiry', async () => {
  await renderMembers();

  await inviteManager('new@example.org');

  expect(await screen.findByRole('button', { name: 'new@example.org' })).toHaveTextContent(
    /Manager · Expires 15 Jan 2027/,
  );
});

it('refuses to invite an address that has an account', async () => {
  const { lab } = await renderMembers();

  await inviteManager(lab.member.email);

  expect(await screen.findByText('This email already has an account')).toBeOnTheScreen();
});

it('shows a working code when the mail fails', async () => {
  const { server } = await renderMembers();
  server.accounts.isMailAvailable = false;

  await inviteManager('new@example.org');

  const code = (await screen.findByText(/^\w{4}(-\w{4})+$/)).props.children;
  const user = server.accounts.acceptInvitation({
    code,
    displayName: 'New',
    password: 'a long password',
  });
  expect(user.email).toBe('new@example.org');
});

it('revokes an invitation', async () => {
  const { server } = await renderMembers();
  await inviteManager('new@example.org');

  await pressButton('new@example.org');
  await pressButton('Revoke invitation');
  await pressButton('Revoke');

  await screen.findByText(/^Nobody is waiting to join/);
  expect(server.accounts.listInvitations()).toEqual([]);
});

it('loads the invitations again after being offline', async () => {
  const app = await renderMembers();
  await setOnline(app, false);
  await screen.findByText(/^Invitations need the lab server/);
  app.server.accounts.createInvitation({ email: 'new@example.org', role: 'member' });

  await setOnline(app, true);

  expect(await screen.findByText('new@example.org')).toBeOnTheScreen();
});

import { expectError } from './ContractLab';

const PASSWORD = 'a password of the new member';

export function describeInvitations(createLab) {
  let lab, email, admin, invitee;

  beforeEach(async () => {
    lab = createLab();
    email = `${lab.generateId()}@example.org`;
    admin = await lab.connectAs(lab.admin);
    invitee = await lab.createClient();
  });

  const createInvitation = async () =>
    (await admin.http.post('/invitations', { email, role: 'manager' })).data;
  const acceptInvitation = (code) =>
    invitee.http.post('/auth/accept-invitation', {
      code,
      displayName: 'Researcher Three',
      password: PASSWORD,
    });

  it('gives the admin the code when no mail was sent', async () => {
    expect(await createInvitation()).toMatchObject({
      isMailSent: false,
      code: expect.stringMatching(/^(\w{4}-){3}\w{4}$/),
    });
  });

  it('creates an account with the invited role', async () => {
    await acceptInvitation((await createInvitation()).code);

    const { user } = await invitee.signIn(email, PASSWORD);
    expect(user).toMatchObject({
      labId: lab.admin.labId,
      role: 'manager',
      displayName: 'Researcher Three',
    });
  });

  it('syncs the new member to the other devices', async () => {
    await admin.pullState();
    const { data } = await acceptInvitation((await createInvitation()).code);

    expect((await admin.pullPage()).records).toEqual([{ type: 'user', data: data.user }]);
  });

  it('lets the new member push at once', async () => {
    const { data } = await acceptInvitation((await createInvitation()).code);
    invitee.setAccessToken(data.accessToken);

    const { results } = await invitee.pushChangeSets([
      lab.buildChangeSet({ records: [['strain', { name: 'TU' }]] }),
    ]);
    expect(results).toMatchObject([{ status: 200 }]);
  });

  it('ignores case, spaces and dashes in the code', async () => {
    const { code } = await createInvitation();

    expect((await acceptInvitation(code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
  });

  it('accepts a code once, even in parallel', async () => {
    const { code } = await createInvitation();

    const responses = await Promise.all([acceptInvitation(code), acceptInvitation(code)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  it('refuses a revoked code', async () => {
    const { code, invitation } = await createInvitation();
    await admin.http.delete(`/invitations/${invitation.id}`);

    expectError(await acceptInvitation(code), 422, 'invalidCode');
  });

  it('replaces an earlier invitation to the same address', async () => {
    const first = await createInvitation();
    const second = await createInvitation();

    expect((await admin.http.get('/invitations')).data).toEqual({
      invitations: [second.invitation],
    });
    expectError(await acceptInvitation(first.code), 422, 'invalidCode');
  });

  it('refuses to invite an existing member', async () => {
    const response = await admin.http.post('/invitations', {
      email: lab.getEmail(lab.member),
      role: 'admin',
    });

    expectError(response, 409, 'emailTaken');
  });

  it('is closed to managers', async () => {
    const { invitation } = await createInvitation();
    const { http } = await lab.connectAs(lab.manager);

    expectError(await http.get('/invitations'), 403, 'forbidden');
    expectError(await http.post('/invitations', { email, role: 'admin' }), 403, 'forbidden');
    expectError(await http.delete(`/invitations/${invitation.id}`), 403, 'forbidden');
  });
}

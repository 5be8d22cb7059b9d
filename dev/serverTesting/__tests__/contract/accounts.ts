import { TEST_PASSWORD } from '../../../labSeed';
import { expectError } from './ContractLab';

const NEW_PASSWORD = 'a longer new password';

export function describeAccounts(createLab) {
  let lab, email, client, session;

  beforeEach(async () => {
    lab = createLab();
    email = lab.getEmail(lab.member);
    client = await lab.createClient();
    session = await client.signIn(email);
  });

  const postLogin = (body) =>
    client.http.post('/auth/login', { email, password: TEST_PASSWORD, ...body });
  const postRefresh = (refreshToken) => client.http.post('/auth/refresh', { refreshToken });
  const postPasswordChange = (body = {}) =>
    client.http.post('/auth/change-password', {
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
      ...body,
    });

  it('returns two tokens and the user record, and nothing else', () => {
    expect(session).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: lab.getRow('user', lab.member.id),
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    expect((await postLogin({ email: ` ${email.toUpperCase()} ` })).status).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const wrongPassword = await postLogin({ password: 'wrong' });
    const unknownAddress = await postLogin({ email: 'nobody@example.org' });

    expectError(wrongPassword, 401, 'invalidCredentials');
    expect(unknownAddress.data).toEqual(wrongPassword.data);
  });

  it('refuses a request without an access token', async () => {
    const anonymousClient = await lab.createClient();

    expectError(await anonymousClient.http.get('/sync/pull'), 401, 'unauthorized');
  });

  it('does not take a refresh token as an access token', async () => {
    client.setAccessToken(session.refreshToken);

    expectError(await client.http.get('/sync/pull'), 401, 'unauthorized');
  });

  it('does not take an access token as a refresh token', async () => {
    expectError(await postRefresh(session.accessToken), 401, 'invalidRefreshToken');
  });

  it('repeats a refresh whose response was lost', async () => {
    await postRefresh(session.refreshToken);
    const retry = await postRefresh(session.refreshToken);
    client.setAccessToken(retry.data.accessToken);

    expect((await client.http.get('/sync/pull')).status).toBe(200);
  });

  it('revokes a refresh token once its successor is used', async () => {
    const successor = await postRefresh(session.refreshToken);
    await postRefresh(successor.data.refreshToken);

    expectError(await postRefresh(session.refreshToken), 401, 'invalidRefreshToken');
  });

  it('revokes both tokens at sign-out', async () => {
    await client.http.post('/auth/logout', { refreshToken: session.refreshToken });

    expectError(await postRefresh(session.refreshToken), 401, 'invalidRefreshToken');
    expectError(await client.http.get('/sync/pull'), 401, 'unauthorized');
  });

  it('applies a deactivation to the next request, refresh and sign-in', async () => {
    const admin = await lab.connectAs(lab.admin);
    await admin.pushChangeSets([lab.buildEdit('user', lab.member, { active: false })]);

    expectError(await client.http.get('/sync/pull'), 401, 'unauthorized');
    expectError(await postRefresh(session.refreshToken), 401, 'invalidRefreshToken');
    expectError(await postLogin({}), 403, 'accountDeactivated');
  });

  it('applies a role change to the next request', async () => {
    const admin = await lab.connectAs(lab.admin);
    await admin.pushChangeSets([lab.buildEdit('user', lab.member, { role: 'admin' })]);

    expect((await client.http.get('/invitations')).status).toBe(200);
  });

  it('replaces the password', async () => {
    await postPasswordChange();

    expect((await postLogin({ password: NEW_PASSWORD })).status).toBe(200);
    expectError(await postLogin({}), 401, 'invalidCredentials');
  });

  it('signs out only the other devices after a password change', async () => {
    const otherDevice = await lab.connectAs(lab.member);
    await postPasswordChange();

    expectError(await otherDevice.http.get('/sync/pull'), 401, 'unauthorized');
    expect((await client.http.get('/sync/pull')).status).toBe(200);
  });

  it('requires the current password for a password change', async () => {
    expectError(await postPasswordChange({ currentPassword: 'wrong' }), 422, 'wrongPassword');
  });

  it('refuses a short new password', async () => {
    expectError(await postPasswordChange({ newPassword: '123456789' }), 400, 'invalidRequest');
  });
}

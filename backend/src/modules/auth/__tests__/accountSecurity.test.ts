import {
  ApiClient,
  extractMailedCode,
  runQuery,
  startTestServer,
  TEST_PASSWORD,
} from '@tankside/dev/serverTesting';
import { TestLab } from '@tankside/domain/testing';

import { Database } from '../../../db/Database';
import { deleteExpiredRows } from '../../../db/expiry';
import { MAX_ATTEMPT_COUNTS } from '../rateLimits';

const NEW_PASSWORD = 'a longer new password';

const lab = new TestLab();
let server, client;

beforeAll(async () => {
  server = await startTestServer(lab, { trustedProxies: 'loopback' });
});

beforeEach(async () => {
  client = new ApiClient({ baseURL: server.url });
  server.sentMails.length = 0;
  await runQuery(server.databaseUrl, 'DELETE FROM rate_limit_counters');
});

afterAll(() => server.stop());

const expireRows = (tableName) =>
  runQuery(server.databaseUrl, `UPDATE ${tableName} SET expires_at = now()`);
const repeatRequest = (count, sendRequest) =>
  Promise.all(Array.from({ length: count }, () => sendRequest()));
const postLogin = ({ email }, password = TEST_PASSWORD, headers = {}) =>
  client.http.post('/auth/login', { email, password }, { headers });
const requestReset = ({ email }) => client.http.post('/auth/request-password-reset', { email });
const confirmReset = (code, password = TEST_PASSWORD) =>
  client.http.post('/auth/confirm-password-reset', { code, password });

async function getResetCode(user) {
  await requestReset(user);
  return extractMailedCode(server.sentMails.at(-1));
}

describe('password reset', () => {
  it('replaces the password', async () => {
    await confirmReset(await getResetCode(lab.otherMember), NEW_PASSWORD);

    expect((await postLogin(lab.otherMember, NEW_PASSWORD)).status).toBe(200);
    expect((await postLogin(lab.otherMember)).status).toBe(401);
  });

  it('signs out every earlier session', async () => {
    await client.signIn(lab.member.email);

    await confirmReset(await getResetCode(lab.member));

    expect((await client.http.get('/sync/pull')).status).toBe(401);
  });

  it('accepts a code once, even in parallel', async () => {
    const code = await getResetCode(lab.member);

    const responses = await repeatRequest(3, () => confirmReset(code));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  it('does not reveal that an address has no account', async () => {
    expect((await requestReset({ email: 'nobody@example.org' })).status).toBe(204);
    expect(server.sentMails).toEqual([]);
  });
});

describe('expiry', () => {
  it('refuses an expired reset code', async () => {
    const code = await getResetCode(lab.member);
    await expireRows('password_resets');

    expect((await confirmReset(code)).data.code).toBe('invalidCode');
  });

  it('refuses an expired invitation', async () => {
    await client.signIn(lab.admin.email);
    await client.http.post('/invitations', { email: 'new@example.org', role: 'member' });
    await expireRows('invitations');
    const code = extractMailedCode(server.sentMails[0]);

    const { data } = await client.http.post('/auth/accept-invitation', {
      code,
      displayName: 'Researcher Three',
      password: NEW_PASSWORD,
    });

    expect(data.code).toBe('invalidCode');
  });

  it('refuses expired tokens', async () => {
    const { refreshToken } = await client.signIn(lab.member.email);
    await expireRows('session_tokens');

    expect((await client.http.get('/sync/pull')).status).toBe(401);
    expect((await client.http.post('/auth/refresh', { refreshToken })).status).toBe(401);
  });

  it('deletes only the expired sessions', async () => {
    await postLogin(lab.member);
    await expireRows('sessions');
    await postLogin(lab.manager);
    const database = new Database(server.databaseUrl);

    await deleteExpiredRows(database.executor).finally(() => database.close());

    expect(await runQuery(server.databaseUrl, 'SELECT user_id FROM sessions')).toEqual([
      { user_id: lab.manager.id },
    ]);
  });
});

describe('after too many wrong passwords', () => {
  beforeEach(() =>
    repeatRequest(MAX_ATTEMPT_COUNTS.wrongPasswordsPerAccountAndAddress, () =>
      postLogin(lab.member, 'wrong'),
    ),
  );

  it('refuses even the right password, and says for how long', async () => {
    const { status, headers } = await postLogin(lab.member);

    expect(status).toBe(429);
    expect(Math.round(headers['retry-after'] / 60)).toBe(15);
  });

  it('signs in a colleague at the same address', async () => {
    expect((await postLogin(lab.manager)).status).toBe(200);
  });

  it('signs the user in from another address', async () => {
    expect(
      (await postLogin(lab.member, TEST_PASSWORD, { 'X-Forwarded-For': '192.0.2.1' })).status,
    ).toBe(200);
  });

  it('signs the user in after the window', async () => {
    await expireRows('rate_limit_counters');

    expect((await postLogin(lab.member)).status).toBe(200);
  });
});

describe('rate limits', () => {
  it('do not count successful sign-ins', async () => {
    await repeatRequest(MAX_ATTEMPT_COUNTS.wrongPasswordsPerAccountAndAddress, () =>
      postLogin(lab.member),
    );

    expect((await postLogin(lab.member)).status).toBe(200);
  });

  it('cap the reset mails to one address', async () => {
    await repeatRequest(MAX_ATTEMPT_COUNTS.resetRequestsPerAccount + 2, () =>
      requestReset(lab.member),
    );

    expect(server.sentMails).toHaveLength(MAX_ATTEMPT_COUNTS.resetRequestsPerAccount);
  });

  it('cap wrong codes', async () => {
    await repeatRequest(MAX_ATTEMPT_COUNTS.wrongCodesPerAddress, () => confirmReset('wrong'));

    expect((await confirmReset('wrong')).status).toBe(429);
  });
});

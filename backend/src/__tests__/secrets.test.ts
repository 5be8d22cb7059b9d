import { execFileSync } from 'node:child_process';

import {
  ApiClient,
  extractMailedCode,
  runQuery,
  startTestServer,
  TEST_PASSWORD,
} from '@tankside/dev/serverTesting';
import { TestLab } from '@tankside/domain/testing';

const NEW_PASSWORD = 'a password that cannot be stored';
const HASH_PREFIX = '$argon2id$';

let server, client, secrets;
let logText = '';

const findSecrets = (text, extraSecrets = []) =>
  [...secrets, ...extraSecrets].filter((secret) => text.includes(secret));

beforeAll(async () => {
  const lab = new TestLab();
  server = await startTestServer(lab, {
    logLevel: 'debug',
    logStream: { write: (line) => (logText += line) },
  });
  client = new ApiClient({ baseURL: server.url });
  const { accessToken, refreshToken } = await client.signIn(lab.admin.email);
  await client.http.post('/auth/refresh', { refreshToken });
  await client.http.post('/auth/request-password-reset', { email: lab.admin.email });
  await client.http.post('/invitations', { email: 'new@example.org', role: 'member' });

  // A failed statement is logged, and this one has a password hash among its parameters.
  await runQuery(
    server.databaseUrl,
    'ALTER TABLE passwords ADD CONSTRAINT read_only CHECK (false) NOT VALID',
  );
  await client.http.post('/auth/change-password', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
  });

  secrets = [
    TEST_PASSWORD,
    NEW_PASSWORD,
    accessToken,
    refreshToken,
    ...server.sentMails.map(extractMailedCode),
  ];
});

afterAll(() => server.stop());

it('keeps secrets out of pulls', async () => {
  const pullText = JSON.stringify(await client.pullPage());

  expect(pullText).toContain('admin@example.org');
  expect(findSecrets(pullText, [HASH_PREFIX])).toEqual([]);
});

it('keeps secrets out of the log', () => {
  expect(logText).toContain('read_only');
  expect(findSecrets(logText, [HASH_PREFIX])).toEqual([]);
});

it('stores secrets only as hashes, and passwords as Argon2id', () => {
  const dump = execFileSync('pg_dump', ['--data-only', server.databaseUrl], {
    encoding: 'utf8',
    stdio: 'pipe',
  });

  expect(dump).toContain(HASH_PREFIX);
  expect(findSecrets(dump)).toEqual([]);
});

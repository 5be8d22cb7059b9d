import { createStrain } from '@tankside/domain/strains';
import { TestLab } from '@tankside/domain/testing';

import { ApiClient } from '../../serverTesting/ApiClient';
import { createAxiosAdapter, MemoryServer } from '..';

const lab = new TestLab();
let server, client;

beforeEach(async () => {
  server = new MemoryServer(lab);
  client = new ApiClient({ adapter: createAxiosAdapter(server) });
  await client.signIn(lab.admin.email);
  await client.pullState();
});

const pushStrain = () =>
  client.pushChangeSets(lab.prepareCommand(createStrain, { name: 'TU' }).changeSets);

it.each([
  ['unreachable', 'Network Error', 0],
  ['serverError', '503', 0],
  ['lostResponse', 'Network Error', 1],
])('fails a push as %s', async (failure, expectedMessage, expectedStrainCount) => {
  server.setFailure(failure);

  await expect(pushStrain()).rejects.toThrow(expectedMessage);
  expect(server.state.strain.getAll()).toHaveLength(expectedStrainCount);
});

it('fails only the next request to a path', async () => {
  server.failNextRequest('unreachable', '/sync/push');

  await expect(client.pullPage()).resolves.toMatchObject({ hasMore: false });
  await expect(pushStrain()).rejects.toThrow('Network Error');
  await expect(pushStrain()).resolves.toMatchObject({ results: [{ status: 200 }] });
});

it('fails a waiting pull when it becomes unreachable', async () => {
  const waitingPull = client.pullPage({ timeoutSeconds: 10 });
  setTimeout(() => server.setFailure('unreachable'));

  await expect(waitingPull).rejects.toThrow('Network Error');
});

it("times out when the delay exceeds the request's timeout", async () => {
  server.delayMs = 60_000;

  await expect(client.http.get('/health', { timeout: 1 })).rejects.toMatchObject({
    code: 'ECONNABORTED',
  });
});

it('cancels a delayed request through its signal', async () => {
  server.delayMs = 60_000;

  await expect(
    client.http.get('/health', { signal: AbortSignal.timeout(1) }),
  ).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

it('expires access tokens', async () => {
  server.sessions.expireAccessTokens();

  await expect(client.pullPage()).rejects.toThrow('401');
});

it('forgets the changes and cursors after a restored snapshot', async () => {
  const snapshot = server.createSnapshot();
  server.runCommand(createStrain, { name: 'TU' }, lab.manager);
  await client.pullState();

  server.restoreSnapshot(snapshot);

  expect(server.state.strain.getAll()).toEqual([]);
  await expect(client.pullPage()).rejects.toThrow('410');
});

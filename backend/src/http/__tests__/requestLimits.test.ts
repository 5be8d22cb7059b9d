import { connectApiClient, startTestServer } from '@tankside/dev/serverTesting';
import { generateTestId, TestLab } from '@tankside/domain/testing';

const lab = new TestLab();
const requestLimits = { perSession: 2, perAccount: 3 };
let server, limitedClient;

beforeAll(async () => {
  server = await startTestServer(lab, { requestLimits });
  limitedClient = await connectApiClient(server.url, lab.member.email);
  await sendPulls(limitedClient, requestLimits.perSession);
});

afterAll(() => server.stop());

async function sendPulls({ http }, count) {
  const statuses = [];
  while (statuses.length < count) statuses.push((await http.get('/sync/pull')).status);
  return statuses;
}

it.each([
  ['GET', '/sync/pull'],
  ['POST', '/sync/push'],
  ['GET', '/stats/protocols'],
  ['GET', '/history/tank/ID'],
  ['PUT', '/files/ID'],
])('refuses %s %s past the limit of the session', async (method, path) => {
  const url = path.replace('ID', generateTestId());

  expect(await limitedClient.http.request({ method, url })).toMatchObject({
    status: 429,
    headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
    data: { code: 'rateLimited' },
  });
});

it('does not let one device use up the limit of a shared account', async () => {
  await sendPulls(await connectApiClient(server.url, lab.manager.email), 5);

  const otherClient = await connectApiClient(server.url, lab.manager.email);

  expect(await sendPulls(otherClient, 1)).toEqual([200]);
});

it('counts all the sessions of an account together', async () => {
  await sendPulls(await connectApiClient(server.url, lab.admin.email), 2);

  const otherClient = await connectApiClient(server.url, lab.admin.email);

  expect(await sendPulls(otherClient, 2)).toEqual([200, 429]);
});

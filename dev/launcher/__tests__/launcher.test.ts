import { once } from 'node:events';
import { createServer } from 'node:net';

import { startLoopbackServer } from '../../tooling';
import { findFreePort } from '../findFreePort';
import { formatServices } from '../formatSummary';
import { waitForService } from '../waitForService';

describe('findFreePort', () => {
  it('skips a port that is in use', async () => {
    const server = createServer().listen(0);
    await once(server, 'listening');
    const usedPort = server.address().port;

    const port = await findFreePort(usedPort).finally(() => server.close());

    expect(port).toBeGreaterThan(usedPort);
  });
});

describe('waitForService', () => {
  let server;
  let requestCount;

  beforeEach(async () => {
    requestCount = 0;
    server = await startLoopbackServer((_request, response) => {
      requestCount += 1;
      response.writeHead(requestCount === 1 ? 503 : 200).end();
    });
  });
  afterEach(() => server.stop());

  it('polls until the service answers with success', async () => {
    expect(await waitForService(server.url, () => false)).toBe(true);
    expect(requestCount).toBe(2);
  });

  it('stops polling when the process exits', async () => {
    expect(await waitForService(server.url, () => requestCount > 0)).toBe(false);
  });
});

describe('formatServices', () => {
  const service = { title: 'Lab server', urls: ['http://localhost:3000'] };

  it('shows the address of a running service', () => {
    expect(formatServices([{ ...service, isRunning: true }])).toMatch(
      /Lab server +http:\/\/localhost:3000/,
    );
  });

  it('marks a service that is not running', () => {
    expect(formatServices([{ ...service, isRunning: false }])).toMatch(/Lab server +not running/);
  });
});

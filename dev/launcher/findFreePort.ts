import { createServer } from 'node:net';

const MAX_ATTEMPT_COUNT = 20;

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

/** Returns the first port from `firstPort` upwards on which a server can listen. */
export async function findFreePort(firstPort: number): Promise<number> {
  const lastPort = firstPort + MAX_ATTEMPT_COUNT - 1;
  for (let port = firstPort; port <= lastPort; port += 1) {
    if (await isPortFree(port)) return port;
  }
  throw new Error(`No free port between ${firstPort} and ${lastPort}`);
}

import { randomUUID } from 'node:crypto';

/** Returns the clock and the ID generator that domain functions take as parameters. */
export function createDomainContext(): { now: string; generateId: () => string } {
  return { now: new Date().toISOString(), generateId: randomUUID };
}

import { randomUUID } from 'node:crypto';

import type { FastifyBaseLogger } from 'fastify';

import type { Database } from './db/Database';
import type { Mailer } from './mail/Mailer';
import type { LabStore } from './modules/labs/LabStore';
import type { CommitListener } from './modules/sync/CommitListener';

/** What the routes and services of one server process share. */
export interface ServerContext {
  database: Database;
  labStore: LabStore;
  commitListener: CommitListener;
  logger: FastifyBaseLogger;
  mailer?: Mailer;
  publicUrl?: string;
}

/** Returns the clock and the ID generator that domain functions take as parameters. */
export function createDomainContext(): { now: string; generateId: () => string } {
  return { now: new Date().toISOString(), generateId: randomUUID };
}

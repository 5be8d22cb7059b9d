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

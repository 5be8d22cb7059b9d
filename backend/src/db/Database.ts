import { userInfo } from 'node:os';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase, PgTransactionConfig } from 'drizzle-orm/pg-core';
import { Client, Pool, type ClientConfig, type PoolClient } from 'pg';

import { ConnectionError } from './databaseErrors';

/** The pool or a transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases a lab's lock if the process that holds it has vanished. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function getConnectionConfig(databaseUrl: string): ClientConfig {
  const url = new URL(databaseUrl);
  // Like psql, default to the system account. pg reads only $USER, which services often lack.
  if (!url.username && !url.searchParams.has('user') && !process.env.PGUSER)
    url.searchParams.set('user', userInfo().username);
  return {
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    application_name: 'tankside',
    keepAlive: true,
  };
}

function throwConnectionError(cause: unknown): never {
  throw new ConnectionError(cause);
}

/** Opens one connection outside the pool. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client(getConnectionConfig(databaseUrl));
  await client.connect().catch(throwConnectionError);
  return client;
}

function createExecutor(client: Pool | PoolClient): Executor {
  return drizzle({ client, casing: 'snake_case' });
}

export class Database {
  /** Runs each statement on its own. */
  readonly executor: Executor;
  private readonly pool: Pool;

  constructor(url: string) {
    this.pool = new Pool({
      ...getConnectionConfig(url),
      max: MAX_CONNECTION_COUNT,
      // A connection sends each statement without waiting for the results of earlier ones.
      pipeline: true,
    });
    // An unhandled `error` event would end the process. The pool replaces a dropped connection,
    // and a statement that was using it rejects.
    const ignoreError = () => {};
    this.pool.on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
    this.executor = createExecutor(this.pool);
  }

  async runTransaction<Result>(
    operation: (transaction: Executor) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result> {
    const client = await this.pool.connect().catch(throwConnectionError);
    try {
      return await createExecutor(client).transaction(operation, config);
    } finally {
      client.release();
    }
  }

  /** Every statement of `operation` sees the same committed state. */
  readSnapshot<Result>(operation: (transaction: Executor) => Promise<Result>): Promise<Result> {
    return this.runTransaction(operation, {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    });
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}

import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'pg';

import { getConnectionConfig } from '../../db/Database';
import { COMMIT_CHANNEL } from '../labs/commitRepository';

const RECONNECT_DELAY_MS = 500;

interface Waiter {
  labId: string;
  endWait: () => void;
}

/** Wakes this process's waiting pulls when any process commits to their lab. */
export class CommitListener {
  private readonly waiters = new Set<Waiter>();
  private client: Client | undefined;
  private reconnectTimer: NodeJS.Timeout | number | undefined;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: FastifyBaseLogger,
  ) {}

  /** Connects, and reconnects whenever the connection ends, until `stopListening`. */
  async startListening(): Promise<void> {
    const client = new Client(getConnectionConfig(this.databaseUrl));
    this.client = client;
    client.on('notification', ({ payload }) => this.wakeWaiters(payload));
    client.on('error', (error) => this.logger.warn({ err: error }, 'The LISTEN connection failed'));
    client.once('end', () => {
      if (this.isStopped) return;
      this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${COMMIT_CHANNEL}`);
      // Commits were not announced while there was no connection.
      this.wakeWaiters();
    } catch (error) {
      this.logger.debug({ err: error }, 'Cannot open the LISTEN connection');
      await client.end();
    }
  }

  async stopListening(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.wakeWaiters();
    await this.client?.end();
  }

  /** Resolves at the lab's next commit, after `timeoutMs`, when `signal` aborts, or at shutdown. */
  waitForCommit(labId: string, timeoutMs: number, signal: AbortSignal): Promise<void> {
    if (this.isStopped || signal.aborted) return Promise.resolve();
    return new Promise((resolve) => {
      const endWait = () => {
        clearTimeout(timer);
        this.waiters.delete(waiter);
        resolve();
      };
      const waiter = { labId, endWait };
      const timer = setTimeout(endWait, timeoutMs);
      this.waiters.add(waiter);
      signal.addEventListener('abort', endWait);
    });
  }

  /** Without `labId`, wakes the waiters of every lab. */
  private wakeWaiters(labId?: string): void {
    for (const waiter of this.waiters) {
      if (labId === undefined || waiter.labId === labId) waiter.endWait();
    }
  }
}

import { deleteExpiredRows } from '../db/expiry';
import type { ServerContext } from '../ServerContext';
import type { App } from './App';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Runs the background work, and lets `app.close()` finish the requests that are in progress. */
export function registerLifecycle(
  app: App,
  { database, commitListener, logger }: ServerContext,
): void {
  let cleanupTimer: NodeJS.Timeout | number | undefined;
  let isClosing = false;

  app.addHook('onReady', async () => {
    await commitListener.startListening();
    cleanupTimer = setInterval(() => {
      deleteExpiredRows(database.executor).catch((error: unknown) =>
        logger.warn({ err: error }, 'Cannot delete expired rows'),
      );
    }, CLEANUP_INTERVAL_MS);
  });

  app.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(cleanupTimer);
    await commitListener.stopListening();
  });

  // A connection that stays alive after its last response would delay the shutdown.
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });

  app.addHook('onClose', () => database.close());
}

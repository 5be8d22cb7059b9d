import { setTimeout } from 'node:timers/promises';

import { exitWithError } from './exitWithError';
import type { App } from './http/App';

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** On SIGINT or SIGTERM, finishes the requests in progress and lets the process end. */
export function closeOnSignal(app: App): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      app.log.info({ signal }, 'Shutting down');
      const message = `Shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`;
      void setTimeout(SHUTDOWN_TIMEOUT_MS, message, { ref: false }).then(exitWithError);
      app.close().catch(exitWithError);
    });
  }
}

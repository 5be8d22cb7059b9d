import { loadConfig } from '@tankside/backend';

/** Any page on this machine, such as a preview on an ephemeral port. */
export const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

export function loadDevConfig() {
  return loadConfig({
    DATABASE_URL: 'postgres://localhost:5432/tankside_dev',
    // A device on the same network must reach the server.
    HOST: '0.0.0.0',
    LOG_LEVEL: 'warn',
  });
}

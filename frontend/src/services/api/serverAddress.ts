import { createFailure } from '@tankside/domain/commands';

import type { Result } from '../result';

export type ServerAddressErrorCode = 'invalidServerAddress' | 'insecureServerAddress';

/** A scheme, a host name or IP address, a port and a path. All but the host are optional. */
const ADDRESS_PATTERN =
  /^(?:(https?):\/\/)?([a-z\d][\w.-]*|\[[a-f\d:.]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?$/i;
const MAX_PORT = 65_535;

/**
 * Turns a typed address into a base URL without a trailing slash. The default scheme is HTTPS, and
 * only development builds accept HTTP.
 */
export function normalizeServerAddress(address: string): Result<ServerAddressErrorCode, string> {
  const [, scheme = 'https', host, port, path = ''] = ADDRESS_PATTERN.exec(address.trim()) ?? [];
  if (!host || Number(port) > MAX_PORT) return createFailure('invalidServerAddress');

  const origin = `${scheme}://${host}${port ? `:${port}` : ''}`.toLowerCase();
  if (origin.startsWith('http:') && process.env.NODE_ENV === 'production') {
    return createFailure('insecureServerAddress');
  }
  return { ok: true, value: origin + path.replace(/\/+$/, '') };
}

import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 500;

/** Polls `url`. Resolves to true once it answers with success, or to false once `hasExited`. */
export async function waitForService(url: string, hasExited: () => boolean): Promise<boolean> {
  while (!hasExited()) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}

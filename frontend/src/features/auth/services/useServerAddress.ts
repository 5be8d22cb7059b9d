import { useAppSelector } from '@/hooks';
import { selectSession } from '@/store';

/** Returns the current or last server as a user would type it; empty before the first sign-in. */
export function useServerAddress(): string {
  const { serverUrl } = useAppSelector(selectSession);
  return serverUrl?.replace(/^https:\/\//, '') ?? '';
}

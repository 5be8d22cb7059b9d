import { format } from 'date-fns/format';

/** Returns `8 Jan 2027, 08:40` in the device's time zone, since no lab may be open. */
export function formatBackupTime(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}

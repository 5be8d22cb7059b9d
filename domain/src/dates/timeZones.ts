import { rawTimeZones } from '@vvo/tzdb';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

import { memoizeByText } from '../collections';

function isSupportedBySystem(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** Returns the names of the zones that have the same rules as `timeZone`, former names first. */
function listEquivalentNames(timeZone: string): string[] {
  const zone = rawTimeZones.find(({ group }) => group.includes(timeZone));
  return zone ? [...zone.group].reverse() : [];
}

/** Also accepts a name that is newer than the system's time zone data. */
export function isTimeZoneValid(timeZone: string): boolean {
  return isSupportedBySystem(timeZone) || listEquivalentNames(timeZone).length > 0;
}

/** Returns UTC if the system reports a name that it cannot convert to. */
export function getSystemTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isSupportedBySystem(timeZone) ? timeZone : 'UTC';
}

/**
 * A system with old time zone data gets an equivalent name, such as Europe/Kiev for Europe/Kyiv.
 * Without one it gets its own zone, since a device is normally in the lab.
 */
const getSupportedName = memoizeByText((timeZone) => {
  if (isSupportedBySystem(timeZone)) return timeZone;
  return listEquivalentNames(timeZone).find(isSupportedBySystem) ?? getSystemTimeZone();
});

/** `pattern` is a date-fns format string. */
export function formatZonedTime(timestamp: string, timeZone: string, pattern: string): string {
  return formatInTimeZone(timestamp, getSupportedName(timeZone), pattern);
}

/** Returns the timestamp of `localTime`, such as `2027-01-08T14:30:00`, in `timeZone`. */
export function parseZonedTime(localTime: string, timeZone: string): string {
  return fromZonedTime(localTime, getSupportedName(timeZone)).toISOString();
}

import isEqual from 'fast-deep-equal';

const SYNC_META_FIELDS = ['version', 'updatedAt', 'updatedBy'];

/** Returns the fields whose values differ, apart from `version`, `updatedAt` and `updatedBy`. */
export function listChangedFields<Row extends object>(
  stored: Row,
  next: Row,
): (keyof Row & string)[] {
  const fields = Object.keys(next) as (keyof Row & string)[];
  return fields.filter(
    (field) => !SYNC_META_FIELDS.includes(field) && !isEqual(stored[field], next[field]),
  );
}

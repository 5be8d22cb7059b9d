import SparkMD5 from 'spark-md5';

import type { Table, TableRow } from '../../state';

/** Returns a name-based (version 3) UUID. */
function createNameBasedId(name: string): string {
  return SparkMD5.hash(name).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-3$3-8$4-');
}

/**
 * Returns the same ID for the same `name` on every device, so that a repeated import finds its
 * records even after they were edited. It skips the IDs of deleted rows, which can be imported anew.
 */
export function deriveId<Row extends TableRow>(table: Table<Row>, name: string): string {
  let id = createNameBasedId(name);
  while (table.get(id)?.deleted) id = createNameBasedId(id);
  return id;
}

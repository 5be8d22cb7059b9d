import { forEachInBatches, type Checkpoint } from '../../collections';
import { foldText } from '../../search';
import type { ImportRow } from '../parsing/parseRow';

/** The rows of one stock, or the row of one empty tank. */
export interface RowGroup {
  /** Unique in the file, and unchanged when other rows are added, corrected or sorted. */
  identity: string;
  rows: [ImportRow, ...ImportRow[]];
}

function hasStockCode(row: ImportRow): boolean {
  return row.stockCode !== '' && row.status !== 'emptyTank';
}

/** A code or a label identifies a row even after its count changed. Otherwise its values do. */
function listIdentifyingValues(row: ImportRow): unknown[] {
  const fishValues = [row.strainName, row.birthDate];
  if (hasStockCode(row))
    return ['code', row.stockCode, ...fishValues, row.genotype, row.owner, row.protocol];
  if (row.labelCode !== '') return ['label', row.labelCode, ...fishValues];
  const tankValues = [row.roomName, row.rackName, row.slot?.row, row.slot?.col];
  return [
    'row',
    ...fishValues,
    ...tankValues,
    row.status,
    row.fishCount,
    row.genotype,
    row.owner,
    row.protocol,
  ];
}

/** Rows form one stock if they share a stock code and everything else that a stock has once. */
export async function groupRows(
  rows: readonly ImportRow[],
  checkpoint?: Checkpoint,
): Promise<RowGroup[]> {
  const groupsByKey = new Map<string, RowGroup[]>();
  function addRow(row: ImportRow): void {
    const key = foldText(JSON.stringify(listIdentifyingValues(row)));
    const groups = groupsByKey.get(key) ?? [];
    groupsByKey.set(key, groups);
    if (!hasStockCode(row)) groups.push({ identity: `${key}/${groups.length}`, rows: [row] });
    else if (groups[0]) groups[0].rows.push(row);
    else groups.push({ identity: key, rows: [row] });
  }
  await forEachInBatches(rows, addRow, checkpoint);
  return [...groupsByKey.values()].flat();
}

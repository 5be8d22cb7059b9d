import { MAX_FISH_COUNT, MAX_NOTES_LENGTH } from '../../model';
import type { ImportRow } from '../parsing/parseRow';
import { isLiveStatus } from '../parsing/statuses';
import type { RowGroup } from './groupRows';
import type { StockFields } from './importPlan';
import type { ValueMappings } from './valueMappings';

/** Joins the distinct `notes`. Text past the limit is cut, so the file's own notes come first. */
export function joinNotes(notes: readonly (string | false)[]): string {
  return [...new Set(notes)].filter(Boolean).join('\n').slice(0, MAX_NOTES_LENGTH);
}

export function countFish(rows: readonly ImportRow[]): number {
  return rows.reduce((sum, row) => sum + row.fishCount, 0);
}

/** Says why `rows`, each of them valid, do not fit in one stock. */
export function describeStockExcess(rows: readonly ImportRow[]): string | undefined {
  const notesLength = [...new Set(rows.map((row) => row.notes))].join('\n').trim().length;
  if (notesLength > MAX_NOTES_LENGTH)
    return `The notes of this stock’s rows add up to more than ${MAX_NOTES_LENGTH} characters.`;
  if (countFish(rows) > MAX_FISH_COUNT)
    return `The rows of this stock add up to more than ${MAX_FISH_COUNT} fish.`;
  return undefined;
}

/** What the lab has no record for, such as a dead row's tank, is kept in the notes. */
export function createStockFields(
  rows: RowGroup['rows'],
  { id, strainId, userId }: { id: string; strainId: string; userId: string },
  { ownerIds, protocols }: ValueMappings,
): StockFields {
  const [{ stockCode, birthDate, genotype, owner, protocol }] = rows;
  const ownerId = ownerIds.get(owner);
  const notes = joinNotes([
    ...rows.map((row) => row.notes),
    ...rows.map(
      (row) => !isLiveStatus(row.status) && row.labelCode !== '' && `Former tank: ${row.labelCode}`,
    ),
    !ownerId && owner !== '' && `Owner: ${owner}`,
  ]);
  return {
    id,
    code: stockCode,
    strainId,
    ownerId: ownerId ?? userId,
    protocolId: protocols.get(protocol)?.id ?? null,
    birthDate,
    femaleParentId: null,
    maleParentId: null,
    initialCount: countFish(rows),
    genotype,
    notes,
  };
}

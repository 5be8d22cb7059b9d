import { ENTRY_TYPES, type Entry, type EntryType, type Lab, type RowByType } from '../model';
import { Table } from './Table';

/** One lab's data. A device loads older events, and the closed assignments that they opened, on demand. */
export type LabState = { readonly [Type in EntryType]: Table<RowByType[Type]> };

export function createLabState(entries: readonly Entry[] = []): LabState {
  const tables = ENTRY_TYPES.map((type) => [type, Table.createEmpty()]);
  return putEntries(Object.fromEntries(tables) as LabState, entries);
}

export function putRows<Type extends EntryType>(
  state: LabState,
  type: Type,
  rows: readonly RowByType[Type][],
): LabState {
  return rows.length === 0 ? state : { ...state, [type]: state[type].put(rows) };
}

export function putEntries(state: LabState, entries: readonly Entry[]): LabState {
  const rowsByType = new Map<EntryType, Entry['data'][]>();
  for (const { type, data } of entries) {
    const rows = rowsByType.get(type);
    if (rows) rows.push(data);
    else rowsByType.set(type, [data]);
  }
  let nextState = state;
  for (const [type, rows] of rowsByType) nextState = putRows(nextState, type, rows);
  return nextState;
}

/** Returns every loaded row, soft-deleted ones included. */
export function listEntries(state: LabState): Entry[] {
  return ENTRY_TYPES.flatMap((type) =>
    state[type].getAllIncludingDeleted().map((data) => ({ type, data }) as Entry),
  );
}

export function getLab(state: Pick<LabState, 'lab'>): Lab {
  const [lab] = state.lab.getAll();
  if (!lab) throw new Error('state.lab must contain one row, got none');
  return lab;
}

import type { Checkpoint } from '@tankside/domain/collections';
import {
  listColumnValues,
  listProtocolEffects,
  parseTable,
  planImport,
  suggestOwners,
  suggestProtocols,
  summarizePlan,
} from '@tankside/domain/spreadsheetImport';
import type { LabState } from '@tankside/domain/state';

import type { ImportDraft } from './importDraft';

export type ImportReview = Awaited<ReturnType<typeof createReview>>;

/** Plans the import of `draft`, with a suggestion for each value that the user has not mapped. */
export async function createReview(
  draft: ImportDraft,
  { state, userId, today }: { state: LabState; userId: string; today: string },
  checkpoint: Checkpoint,
) {
  const { table, columns, statuses } = draft;
  async function listValues(columnIndex: number | undefined) {
    await checkpoint();
    return listColumnValues(table, columnIndex);
  }
  const statusValues = await listValues(columns.status);
  const ownerValues = await listValues(columns.owner);
  const protocolValues = await listValues(columns.protocol);

  const ownerSpellings = ownerValues.map(({ spelling }) => spelling);
  const protocolSpellings = protocolValues.map(({ spelling }) => spelling);
  const mappings = {
    ownerIds: new Map([...suggestOwners(state, ownerSpellings), ...draft.ownerIds]),
    protocols: new Map([...suggestProtocols(state, protocolSpellings), ...draft.protocols]),
  };
  const settings = { columns, statuses, dateOrder: draft.dateOrder ?? 'dayFirst' };
  const parsedTable = await parseTable(table, settings, today, checkpoint);
  const plan = await planImport(state, parsedTable, mappings, userId, checkpoint);
  await checkpoint();
  const summary = summarizePlan(plan);
  await checkpoint();
  const protocolEffects = listProtocolEffects(state, plan);

  return {
    draft,
    statusValues,
    ownerValues,
    protocolValues,
    mappings,
    plan,
    summary,
    protocolEffects,
  };
}

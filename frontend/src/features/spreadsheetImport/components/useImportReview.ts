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
import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser, useLabState, useToday } from '@/hooks';
import { waitForRender } from '@/services/timeSlicing';

import type { ImportDraft } from '../services/importDraft';

function createReview(state: LabState, draft: ImportDraft, userId: string, today: string) {
  const { table, columns, statuses } = draft;
  const ownerValues = listColumnValues(table, columns.owner);
  const protocolValues = listColumnValues(table, columns.protocol);
  const ownerSpellings = ownerValues.map(({ spelling }) => spelling);
  const protocolSpellings = protocolValues.map(({ spelling }) => spelling);
  const mappings = {
    ownerIds: new Map([...suggestOwners(state, ownerSpellings), ...draft.ownerIds]),
    protocols: new Map([...suggestProtocols(state, protocolSpellings), ...draft.protocols]),
  };
  const settings = { columns, statuses, dateOrder: draft.dateOrder ?? 'dayFirst' };
  const plan = planImport(state, parseTable(table, settings, today), mappings, userId);
  return {
    draft,
    statusValues: listColumnValues(table, columns.status),
    ownerValues,
    protocolValues,
    mappings,
    plan,
    summary: summarizePlan(plan),
    protocolEffects: listProtocolEffects(state, plan),
  };
}

export type ImportReview = ReturnType<typeof createReview>;

/**
 * Plans the import of `draft` after the next frame, since a large file takes a while. Until then
 * the result is that of the previous draft, or undefined. A sync does not start a new plan.
 */
export function useImportReview(draft: ImportDraft): ImportReview | undefined {
  const state = useLabState();
  const user = useCurrentUser();
  const today = useToday();
  const [review, setReview] = useState<ImportReview>();
  const updateReview = useEffectEvent(() => setReview(createReview(state, draft, user.id, today)));

  useEffect(() => {
    let isCurrent = true;
    void waitForRender().then(() => {
      if (isCurrent) updateReview();
    });
    return () => {
      isCurrent = false;
    };
  }, [draft]);
  return review;
}

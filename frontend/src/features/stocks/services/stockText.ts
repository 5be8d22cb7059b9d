import type { Stock } from '@tankside/domain/model';
import type { LedgerKind } from '@tankside/domain/stocks';

export const ORIGIN_LABELS: Record<Stock['origin'], string> = {
  existing: 'Already in the lab',
  spawned: 'Spawned here',
  distributed: 'Distributed',
  imported: 'Imported',
};

export const LEDGER_KIND_LABELS: Record<LedgerKind, string> = {
  death: 'Deaths',
  distribute: 'Distributed',
  export: 'Exported',
  recount: 'Recounts',
};

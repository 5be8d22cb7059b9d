import { computeStockCounts, listStockEvents, type LedgerLine } from '../counts';
import type { Stock, StockEvent } from '../model';
import type { LabState } from '../state';

/** The kinds of event that change a stock's count. */
export const LEDGER_KINDS = [
  'death',
  'distribute',
  'export',
  'recount',
] as const satisfies StockEvent['kind'][];
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export interface StockLedger {
  initialCount: number;
  /** Signed. Added to `initialCount`, they give `currentCount`. */
  countChanges: Record<LedgerKind, number>;
  currentCount: number;
  /** Every event, newest first. */
  lines: LedgerLine[];
}

/** Accounts for every fish of `stock`, whose events must be loaded. */
export function getStockLedger(state: LabState, stock: Stock): StockLedger {
  const { ledger, currentCount } = computeStockCounts(stock, listStockEvents(state, stock.id));
  const sumChanges = (kind: LedgerKind) =>
    ledger.reduce((sum, line) => (line.event.kind === kind ? sum + line.countChange : sum), 0);
  return {
    initialCount: stock.initialCount,
    countChanges: {
      death: sumChanges('death'),
      distribute: sumChanges('distribute'),
      export: sumChanges('export'),
      recount: sumChanges('recount'),
    },
    currentCount,
    lines: [...ledger].reverse(),
  };
}

/** Returns the share of `initialCount` that is alive or left alive; undefined if that count is 0. */
export function getSurvivalPercent(ledger: StockLedger): number | undefined {
  const { initialCount, currentCount, countChanges } = ledger;
  if (initialCount === 0) return undefined;
  const survivorCount = Math.max(0, currentCount) - countChanges.distribute - countChanges.export;
  // Rounded down, so that 100% means that no fish was lost.
  return Math.min(100, Math.floor((100 * survivorCount) / initialCount));
}

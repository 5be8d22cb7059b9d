import { memoizeByText } from '../collections';
import type { Protocol, Stock } from '../model';
import { memoizeByObject, stocksByProtocolId, type LabState } from '../state';

export const USAGE_WARNING_PERCENTAGE = 90;

export const USAGE_LEVELS = ['withinLimit', 'nearLimit', 'limitReached'] as const;
export type UsageLevel = (typeof USAGE_LEVELS)[number];

export interface ProtocolUsage {
  usedCount: number;
  approvedFishLimit: number | null;
  /** Rounded down. Null without a limit. */
  usedPercentage: number | null;
  level: UsageLevel;
}

type StockTable = Pick<LabState, 'stock'>;

/** The fish of a distributed stock are already counted if a stock that they came from has its protocol. */
export function isStockCounted(
  state: StockTable,
  stock: Pick<Stock, 'protocolId' | 'sourceStockId'>,
): boolean {
  let source = state.stock.get(stock.sourceStockId);
  while (source) {
    if (!source.deleted && source.protocolId === stock.protocolId) return false;
    source = state.stock.get(source.sourceStockId);
  }
  return true;
}

/** Returns the stocks whose `initialCount` values sum to the protocol's usage, archived ones included. */
export function listCountedStocks(state: StockTable, protocolId: string): Stock[] {
  return state.stock
    .findBy(stocksByProtocolId, protocolId)
    .filter((stock) => isStockCounted(state, stock));
}

function sumInitialCounts(stocks: readonly Stock[]): number {
  return stocks.reduce((sum, stock) => sum + stock.initialCount, 0);
}

/** Lasts until one of a protocol's `stocks` changes. A distributed stock also depends on its sources. */
const splitByOrigin = memoizeByObject((stocks: readonly Stock[]) => ({
  undistributedCount: sumInitialCounts(stocks.filter((stock) => stock.sourceStockId === null)),
  distributedStocks: stocks.filter((stock) => stock.sourceStockId !== null),
}));

const getUsedCountLookup = memoizeByObject((table: LabState['stock']) =>
  memoizeByText((protocolId) => {
    const { undistributedCount, distributedStocks } = splitByOrigin(
      table.findBy(stocksByProtocolId, protocolId),
    );
    const countedStocks = distributedStocks.filter((stock) =>
      isStockCounted({ stock: table }, stock),
    );
    return undistributedCount + sumInitialCounts(countedStocks);
  }),
);

function getUsageLevel(usedPercentage: number | null): UsageLevel {
  if (usedPercentage === null || usedPercentage < USAGE_WARNING_PERCENTAGE) return 'withinLimit';
  return usedPercentage < 100 ? 'nearLimit' : 'limitReached';
}

export function getProtocolUsage(state: StockTable, protocol: Protocol): ProtocolUsage {
  const { approvedFishLimit } = protocol;
  const usedCount = getUsedCountLookup(state.stock)(protocol.id);
  const usedPercentage =
    approvedFishLimit === null ? null : Math.floor((usedCount * 100) / approvedFishLimit);
  return { usedCount, approvedFishLimit, usedPercentage, level: getUsageLevel(usedPercentage) };
}

/** A protocol is valid through `validUntil`. */
export function isProtocolExpired(protocol: Pick<Protocol, 'validUntil'>, today: string): boolean {
  return protocol.validUntil !== null && protocol.validUntil < today;
}

/** Returns by how many fish the usage would exceed the limit after `addedCount` more. */
export function getExcessCount(usage: ProtocolUsage, addedCount: number): number {
  if (usage.approvedFishLimit === null) return 0;
  return Math.max(0, usage.usedCount + addedCount - usage.approvedFishLimit);
}

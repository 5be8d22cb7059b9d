import type { Stock, Strain, Transfer, TransferLine } from '../model';
import { compareStrings, createSearch } from '../search';
import type { LabState } from '../state';
import { listStockLocations, sumFishCounts } from '../stocks';

export function countExportableFish(state: LabState, stockId: string): number {
  const stock = state.stock.getUndeleted(stockId);
  return stock ? sumFishCounts(listStockLocations(state, stock)) : 0;
}

/** Returns the pending exports that list one of `stocks`, the next one due first. */
export function listPendingExports(state: LabState, stocks: readonly Stock[]): Transfer[] {
  const stockIds = new Set(stocks.map((stock) => stock.id));
  return state.transfer
    .getAll()
    .filter((transfer) => transfer.direction === 'export' && transfer.state === 'pending')
    .filter((transfer) => transfer.stockIds.some((stockId) => stockIds.has(stockId)))
    .sort(compareTransfers);
}

export interface TransferLineDetail {
  line: TransferLine;
  /** Undefined for an import that is not completed, or of which this line did not arrive. */
  stock: Stock | undefined;
  strain: Strain | undefined;
  /** The fish that arrived, for a completed import; otherwise the line's count. */
  count: number;
}

export interface TransferDetail {
  /** The transfer's ID. */
  id: string;
  transfer: Transfer;
  lines: TransferLineDetail[];
  /** The sum of `lines`. */
  fishCount: number;
}

export function getTransferDetail(state: LabState, transfer: Transfer): TransferDetail {
  const isReceived = transfer.direction === 'import' && transfer.state === 'completed';
  const lines = transfer.lines.map((line) => {
    const stock = state.stock.getUndeleted(line.stockId);
    const strain = state.strain.get(stock?.strainId ?? line.strainId);
    return { line, stock, strain, count: isReceived ? (stock?.initialCount ?? 0) : line.count };
  });
  return {
    id: transfer.id,
    transfer,
    lines,
    fishCount: lines.length > 0 ? sumFishCounts(lines) : transfer.fishCount,
  };
}

/** Pending transfers come first, the next one due at the top; then the others, newest first. */
function compareTransfers(first: Transfer, second: Transfer): number {
  const isPending = first.state === 'pending';
  if (isPending !== (second.state === 'pending')) return isPending ? -1 : 1;
  const dateOrder = compareStrings(first.date, second.date) || compareStrings(first.id, second.id);
  return isPending ? dateOrder : -dateOrder;
}

export function listTransfers(state: LabState): TransferDetail[] {
  return [...state.transfer.getAll()]
    .sort(compareTransfers)
    .map((transfer) => getTransferDetail(state, transfer));
}

export const searchTransfers = createSearch<TransferDetail>(({ transfer, lines }) => [
  transfer.institution,
  transfer.permitNo,
  ...lines.flatMap(({ strain, stock }) => [strain?.name ?? '', stock?.code ?? '']),
]);

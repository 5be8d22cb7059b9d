import type { Stock, Tank, TankAssignment } from '../model';
import { compareStrings } from '../search';
import { stocksByCode, type LabState, type TableIndex, type TableRow } from '../state';
import { findDuplicateStrains } from '../strains';
import { listUnpositionedTanks } from '../tanks';

/** A result of concurrent offline work that a person must resolve. `key` is unique and stable. */
export type Discrepancy = { key: string } & (
  | ExcessRemoval
  /** Resolved by `moveFish` with a null `tankId`. */
  | { kind: 'fishWithoutTank'; stockId: string; count: number }
  /** Resolved by `moveTank`. */
  | { kind: 'tankWithoutPosition'; tankId: string }
  /** Resolved by `relabelTank`. */
  | { kind: 'tankWithoutLabel'; tankId: string }
  /** Resolved by renaming or deleting all the strains but one. */
  | { kind: 'duplicateStrainName'; strainIds: string[] }
  /** Resolved by changing the code of, or deleting, all the stocks but one. */
  | { kind: 'duplicateStockCode'; stockIds: string[] }
);

/**
 * More fish were removed than there were. Resolved by `recountFish` with `stockId` and `tankId`,
 * or by `voidEvents` on a death.
 */
interface ExcessRemoval {
  kind: 'excessRemoval';
  stockId: string;
  /** Null for the fish without a tank. The tank may hold another stock by now. */
  tankId: string | null;
  excessCount: number;
}

const negativeAssignments: TableIndex<TankAssignment> = (assignment) =>
  assignment.count < 0 ? 'negative' : null;

const stocksByUnassignedSign: TableIndex<Stock> = ({ unassignedCount }) => {
  if (unassignedCount === 0) return null;
  return unassignedCount < 0 ? 'negative' : 'positive';
};

const unlabelledTanks: TableIndex<Tank> = (tank) =>
  tank.labelCode === null && tank.state !== 'retired' ? 'unlabelled' : null;

/** Lists the discrepancies kind by kind, counts first, in a stable order. It reads no events. */
export function findDiscrepancies(state: LabState): Discrepancy[] {
  return [
    findExcessRemovals(state),
    findFishWithoutTank(state),
    createTankDiscrepancies('tankWithoutPosition', listUnpositionedTanks(state)),
    createTankDiscrepancies('tankWithoutLabel', state.tank.findBy(unlabelledTanks, 'unlabelled')),
    findDuplicateStrainNames(state),
    findDuplicateStockCodes(state),
  ].flatMap((group) => group.sort((first, second) => compareStrings(first.key, second.key)));
}

function findExcessRemovals(state: LabState): Discrepancy[] {
  const negativeCounts = [
    ...state.tankAssignment.findBy(negativeAssignments, 'negative'),
    ...state.stock
      .findBy(stocksByUnassignedSign, 'negative')
      .map((stock) => ({ stockId: stock.id, tankId: null, count: stock.unassignedCount })),
  ];

  // A stock can have several closed assignments of one tank, and one recount resolves them all.
  const removalsByKey = new Map<string, ExcessRemoval>();
  for (const { stockId, tankId, count } of negativeCounts) {
    const key = `excessRemoval/${stockId}/${tankId}`;
    const excessCount = (removalsByKey.get(key)?.excessCount ?? 0) - count;
    removalsByKey.set(key, { kind: 'excessRemoval', stockId, tankId, excessCount });
  }
  return [...removalsByKey].map(([key, removal]) => ({ key, ...removal }));
}

function findFishWithoutTank(state: LabState): Discrepancy[] {
  return state.stock.findBy(stocksByUnassignedSign, 'positive').map((stock) => ({
    key: `fishWithoutTank/${stock.id}`,
    kind: 'fishWithoutTank',
    stockId: stock.id,
    count: stock.unassignedCount,
  }));
}

function createTankDiscrepancies(
  kind: 'tankWithoutPosition' | 'tankWithoutLabel',
  tanks: readonly Tank[],
): Discrepancy[] {
  return tanks.map((tank) => ({ key: `${kind}/${tank.id}`, kind, tankId: tank.id }));
}

function findDuplicateStrainNames(state: LabState): Discrepancy[] {
  return findDuplicateStrains(state)
    .map(listSortedIds)
    .map((strainIds) => ({
      key: `duplicateStrainName/${strainIds[0]}`,
      kind: 'duplicateStrainName',
      strainIds,
    }));
}

function findDuplicateStockCodes(state: LabState): Discrepancy[] {
  return state.stock
    .findDuplicates(stocksByCode)
    .map(listSortedIds)
    .map((stockIds) => ({
      key: `duplicateStockCode/${stockIds[0]}`,
      kind: 'duplicateStockCode',
      stockIds,
    }));
}

function listSortedIds(rows: readonly TableRow[]): string[] {
  return rows.map((row) => row.id).sort();
}

import type { Checkpoint } from '../collections';
import { memoizeByObject, type LabState } from '../state';
import { getFirstSource } from './getFirstSource';
import { KinshipMatrix, type ParentIds } from './KinshipMatrix';
import { computeDepths, type Link } from './links';

type StockTable = Pick<LabState, 'stock'>;

/** The parents of each stock. */
type Pedigree = ReadonlyMap<string | null, ParentIds>;

/** Stands for the offspring of the two parents, which need not exist yet. */
const OFFSPRING_ID = 'offspring';
const UNKNOWN_PARENT_IDS: ParentIds = [null, null];

export interface InbreedingEstimate {
  /** Null if the result is 0 while a grandparent is unknown: the pedigree is incomplete. */
  coefficient: number | null;
  /** The length of the longest recorded line of ancestors. */
  generationCount: number;
}

const getEstimateCache = memoizeByObject(() => new Map<string, InbreedingEstimate>());

/**
 * Estimates Wright's F for the offspring of two stocks, taking each stock as full siblings. Its time
 * grows with the number of ancestors times the size of a generation, so it awaits `checkpoint`.
 */
export async function estimateInbreeding(
  state: StockTable,
  femaleParentId: string | null,
  maleParentId: string | null,
  checkpoint?: Checkpoint,
): Promise<InbreedingEstimate> {
  const parentIds: ParentIds = [
    getSiblingGroupId(state, femaleParentId),
    getSiblingGroupId(state, maleParentId),
  ];
  const cache = getEstimateCache(state.stock);
  const cacheKey = parentIds.join();
  const estimate = cache.get(cacheKey) ?? (await computeEstimate(state, parentIds, checkpoint));
  cache.set(cacheKey, estimate);
  return estimate;
}

async function computeEstimate(
  state: StockTable,
  parentIds: ParentIds,
  checkpoint?: Checkpoint,
): Promise<InbreedingEstimate> {
  const { pedigree, links } = await collectPedigree(state, parentIds, checkpoint);
  const depths = computeDepths(OFFSPRING_ID, links);
  const coefficient = await computeCoefficient(pedigree, [...depths.keys()].reverse(), checkpoint);
  const hasUnknownGrandparent = parentIds.some((parentId) =>
    (pedigree.get(parentId) ?? UNKNOWN_PARENT_IDS).includes(null),
  );
  return {
    coefficient: coefficient === 0 && hasUnknownGrandparent ? null : coefficient,
    generationCount: [...depths.values()].at(-1) ?? 0,
  };
}

/** A distributed stock is the same group of siblings as its source. */
function getSiblingGroupId(state: StockTable, stockId: string | null): string | null {
  const stock = state.stock.get(stockId);
  return stock ? getFirstSource(state, stock).id : null;
}

async function collectPedigree(
  state: StockTable,
  offspringParentIds: ParentIds,
  checkpoint?: Checkpoint,
): Promise<{ pedigree: Pedigree; links: Link[] }> {
  const pedigree = new Map([[OFFSPRING_ID, offspringParentIds]]);
  const links: Link[] = [];
  // Iteration over a Map also visits the entries that are added during it.
  for (const [stockId, parentIds] of pedigree) {
    await checkpoint?.();
    for (const parentId of parentIds) {
      const parent = state.stock.get(parentId);
      if (!parent) continue;
      links.push({ nearId: stockId, farId: parent.id });
      if (pedigree.has(parent.id)) continue;
      pedigree.set(parent.id, [
        getSiblingGroupId(state, parent.femaleParentId),
        getSiblingGroupId(state, parent.maleParentId),
      ]);
    }
  }
  return { pedigree, links };
}

/**
 * The tabular method, which computes each kinship once. `stockIds` lists parents before offspring.
 * A stock leaves the matrix after its last offspring, so the matrix spans about two generations.
 */
async function computeCoefficient(
  pedigree: Pedigree,
  stockIds: readonly string[],
  checkpoint?: Checkpoint,
): Promise<number> {
  const lastOffspringIds = new Map<string | null, string>();
  for (const stockId of stockIds) {
    await checkpoint?.();
    pedigree.get(stockId)?.forEach((parentId) => lastOffspringIds.set(parentId, stockId));
  }

  const matrix = new KinshipMatrix();
  const coefficients = new Map<string | null, number>();
  const getCoefficient = (stockId: string | null) => coefficients.get(stockId) ?? 0;
  for (const stockId of stockIds) {
    await checkpoint?.();
    const parentIds = pedigree.get(stockId) ?? UNKNOWN_PARENT_IDS;
    const [femaleId, maleId] = parentIds;
    const coefficient = matrix.getKinship(femaleId, maleId);
    const isFounder = femaleId === null && maleId === null;
    const selfKinship = isFounder
      ? 0
      : (2 + getCoefficient(femaleId) + getCoefficient(maleId)) / 8 + coefficient / 2;

    coefficients.set(stockId, coefficient);
    matrix.addStock(stockId, parentIds, selfKinship);
    for (const parentId of parentIds)
      if (lastOffspringIds.get(parentId) === stockId) matrix.removeStock(parentId);
  }
  return getCoefficient(OFFSPRING_ID);
}

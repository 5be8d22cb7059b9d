import type { Stock } from '../model';
import { stocksByParentId, stocksBySourceStockId, type LabState } from '../state';
import { sortStocks } from '../stocks';
import type { Link } from './links';

export const MAX_GENERATION_COUNT = 5;

/** These bound the size of the tree. The other stocks of a generation share an overflow node. */
const MAX_OFFSPRING_NODE_COUNT = 5;
const MAX_LATER_GENERATION_NODE_COUNT = 10;

type StockTable = Pick<LabState, 'stock'>;

export interface StockNode {
  /** An ancestor's kind says which parent it is; `bothParents` is usually an incross. */
  kind: 'root' | 'femaleParent' | 'maleParent' | 'bothParents' | 'descendant';
  id: string;
  stock: Stock;
}

export interface OverflowNode {
  kind: 'overflow';
  id: string;
  /** 1 for offspring, 2 for their offspring, and so on. */
  generation: number;
  /** Every stock of the generation, those with a node included. */
  stocks: Stock[];
  hiddenCount: number;
}

export type GenealogyNode = StockNode | OverflowNode;

export interface GenealogyLink extends Link {
  /** Whether the parent is not the near node itself, but a stock distributed from it. */
  isIndirect: boolean;
}

/** The ancestors or the descendants of a stock, without the stock itself. */
export interface GenealogyBranch {
  nodes: GenealogyNode[];
  links: GenealogyLink[];
}

export interface GenealogyGraph {
  root: StockNode;
  ancestors: GenealogyBranch;
  descendants: GenealogyBranch;
}

/** Returns the stocks within `generationCount` generations of `stock`, each once. */
export function buildGenealogyGraph(
  state: StockTable,
  stock: Stock,
  generationCount: number,
): GenealogyGraph {
  return {
    root: { kind: 'root', id: stock.id, stock },
    ancestors: collectAncestors(state, stock, generationCount),
    descendants: collectDescendants(state, stock, generationCount),
  };
}

function collectAncestors(
  state: StockTable,
  root: Stock,
  generationCount: number,
): GenealogyBranch {
  const ancestors = new Set<Stock>();
  const femaleIds = new Set<string | null>();
  const maleIds = new Set<string | null>();
  const links: GenealogyLink[] = [];

  let stocks = [root];
  for (let generation = 1; generation <= generationCount; generation++) {
    const newAncestors: Stock[] = [];
    for (const { id, femaleParentId, maleParentId } of stocks) {
      femaleIds.add(femaleParentId);
      maleIds.add(maleParentId);
      for (const parentId of new Set([femaleParentId, maleParentId])) {
        const parent = state.stock.getUndeleted(parentId);
        if (!parent) continue;
        links.push({ nearId: id, farId: parent.id, isIndirect: false });
        if (!ancestors.has(parent)) newAncestors.push(parent);
        ancestors.add(parent);
      }
    }
    stocks = newAncestors;
  }

  function getKind(id: string): StockNode['kind'] {
    if (!femaleIds.has(id)) return 'maleParent';
    return maleIds.has(id) ? 'bothParents' : 'femaleParent';
  }
  const nodes = [...ancestors].map((stock) => ({ kind: getKind(stock.id), id: stock.id, stock }));
  return { nodes, links };
}

/**
 * Returns the offspring of `stock` and of the stocks distributed from it. A distributed offspring
 * is left out, since its source stands for it.
 */
function listOffspring(state: StockTable, stock: Stock): Stock[] {
  const siblingGroups = [stock];
  const offspring = new Set<Stock>();
  // The loop also visits the stocks that it appends.
  for (const { id } of siblingGroups) {
    siblingGroups.push(...state.stock.findBy(stocksBySourceStockId, id));
    for (const child of state.stock.findBy(stocksByParentId, id))
      if (child.sourceStockId === null) offspring.add(child);
  }
  return [...offspring];
}

/** Prefers the stocks that continue the line, then live ones, then young ones. */
function selectVisibleStocks(state: StockTable, stocks: Stock[], maxCount: number): Stock[] {
  const sortedStocks = sortStocks(stocks);
  const parents = sortedStocks.filter((stock) => listOffspring(state, stock).length > 0);
  return [...new Set([...parents, ...sortedStocks])].slice(0, maxCount);
}

function collectDescendants(
  state: StockTable,
  root: Stock,
  generationCount: number,
): GenealogyBranch {
  const nodes: GenealogyNode[] = [];
  const linksByKey = new Map<string, GenealogyLink>();
  const visitedStocks = new Set([root]);
  const visibleStocks = new Set([root]);
  const getOverflowId = (generation: number) => `overflow-${generation}`;

  let parents = [root];
  for (let generation = 1; generation <= generationCount; generation++) {
    const pairs = parents
      .flatMap((parent) => listOffspring(state, parent).map((child) => ({ parent, child })))
      .filter(
        ({ parent, child }) =>
          !visitedStocks.has(child) || (visibleStocks.has(parent) && visibleStocks.has(child)),
      );
    const newPairs = pairs.filter(({ child }) => !visitedStocks.has(child));
    const stocks = [...new Set(newPairs.map(({ child }) => child))];
    const selectedStocks = selectVisibleStocks(
      state,
      newPairs.filter(({ parent }) => visibleStocks.has(parent)).map(({ child }) => child),
      generation === 1 ? MAX_OFFSPRING_NODE_COUNT : MAX_LATER_GENERATION_NODE_COUNT,
    );

    stocks.forEach((stock) => visitedStocks.add(stock));
    for (const stock of selectedStocks) {
      visibleStocks.add(stock);
      nodes.push({ kind: 'descendant', id: stock.id, stock });
    }
    const hiddenCount = stocks.length - selectedStocks.length;
    if (hiddenCount > 0)
      nodes.push({
        kind: 'overflow',
        id: getOverflowId(generation),
        generation,
        stocks,
        hiddenCount,
      });

    for (const { parent, child } of pairs) {
      const nearId = visibleStocks.has(parent) ? parent.id : getOverflowId(generation - 1);
      const farId = visibleStocks.has(child) ? child.id : getOverflowId(generation);
      const isIndirect =
        farId === child.id &&
        child.femaleParentId !== parent.id &&
        child.maleParentId !== parent.id;
      linksByKey.set(`${nearId} ${farId}`, { nearId, farId, isIndirect });
    }
    parents = stocks;
  }
  // The layout orders siblings as their links are ordered.
  const links = [...linksByKey.values()];
  return { nodes, links: nodes.flatMap(({ id }) => links.filter((link) => link.farId === id)) };
}

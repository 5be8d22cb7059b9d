import { layOutBranch, type Vertex } from './branchLayout';
import type { GenealogyGraph, GenealogyNode } from './genealogyGraph';

/** A line from one column to the next. */
export interface GenealogyEdge {
  startY: number;
  endY: number;
  isIndirect: boolean;
  /** Whether it goes on through the next column, between that column's nodes. */
  isContinued: boolean;
}

export interface GenealogyColumn {
  /** 0 for the root, negative for ancestors. */
  generation: number;
  nodes: { node: GenealogyNode; centerY: number }[];
  edges: GenealogyEdge[];
}

interface GenealogyLayout {
  /** Oldest generation first. */
  columns: GenealogyColumn[];
  height: number;
  rootY: number;
}

/**
 * Gives each node a column and a vertical position, at least `rowHeight` from the next. A stock
 * that belongs to several generations is in the farthest, so that parents are always on the left.
 */
export function layOutGenealogy(graph: GenealogyGraph, rowHeight: number): GenealogyLayout {
  const ancestors = layOutBranch(graph.root.id, graph.ancestors, rowHeight);
  const descendants = layOutBranch(graph.root.id, graph.descendants, rowHeight);
  const vertices = [...ancestors.vertices, ...descendants.vertices];
  const top = Math.min(...vertices.map(({ centerY, height }) => centerY - height / 2));
  const bottom = Math.max(...vertices.map(({ centerY, height }) => centerY + height / 2));

  const columns = new Map<number, GenealogyColumn>();
  function getColumn(generation: number): GenealogyColumn {
    const column = columns.get(generation) ?? { generation, nodes: [], edges: [] };
    columns.set(generation, column);
    return column;
  }
  function addNode(generation: number, { node, centerY }: Pick<Vertex, 'node' | 'centerY'>) {
    if (node) getColumn(generation).nodes.push({ node, centerY: centerY - top });
  }
  function addEdge(generation: number, start: Vertex, end: Vertex, isIndirect: boolean) {
    getColumn(generation).edges.push({
      startY: start.centerY - top,
      endY: end.centerY - top,
      isIndirect,
      isContinued: end.depth > 0 && !end.node,
    });
  }

  addNode(0, { node: graph.root, centerY: 0 });
  ancestors.vertices.forEach((vertex) => addNode(-vertex.depth, vertex));
  descendants.vertices.forEach((vertex) => addNode(vertex.depth, vertex));
  ancestors.edges.forEach(({ near, far, isIndirect }) =>
    addEdge(-far.depth, far, near, isIndirect),
  );
  descendants.edges.forEach(({ near, far, isIndirect }) =>
    addEdge(near.depth, near, far, isIndirect),
  );

  return {
    columns: [...columns.values()].sort((first, second) => first.generation - second.generation),
    height: bottom - top,
    rootY: -top,
  };
}

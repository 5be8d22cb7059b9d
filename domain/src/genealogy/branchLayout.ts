import type { GenealogyBranch, GenealogyNode } from './genealogyGraph';
import { computeDepths } from './links';

/** The height that a link takes up in a column that it passes through. */
const WAYPOINT_HEIGHT = 16;

/** A node, or without `node` the point at which a link passes through a column. */
export interface Vertex {
  node?: GenealogyNode;
  depth: number;
  height: number;
  centerY: number;
  nearVertices: Vertex[];
  farVertices: Vertex[];
}

/** Joins two vertices in adjacent columns. */
interface Edge {
  near: Vertex;
  far: Vertex;
  isIndirect: boolean;
}

function createVertex(depth: number, height: number, node?: GenealogyNode): Vertex {
  return { node, depth, height, centerY: 0, nearVertices: [], farVertices: [] };
}

/** A layered layout with one column per depth. The root is at `centerY` 0, and has no `node`. */
export function layOutBranch(rootId: string, { nodes, links }: GenealogyBranch, rowHeight: number) {
  const depths = computeDepths(rootId, links);
  const root = createVertex(0, rowHeight);
  const verticesById = new Map([[rootId, root]]);
  for (const node of nodes)
    verticesById.set(node.id, createVertex(depths.get(node.id) ?? 0, rowHeight, node));

  const edges: Edge[] = [];
  for (const { nearId, farId, isIndirect } of links) {
    let near = verticesById.get(nearId);
    const end = verticesById.get(farId);
    while (near && end && near.depth < end.depth) {
      const depth = near.depth + 1;
      const far: Vertex = depth === end.depth ? end : createVertex(depth, WAYPOINT_HEIGHT);
      near.farVertices.push(far);
      far.nearVertices.push(near);
      edges.push({ near, far, isIndirect });
      near = far;
    }
  }
  return { vertices: positionVertices(root), edges };
}

/** Orders each column by the one before it, then centres each vertex on its far neighbours. */
function positionVertices(root: Vertex): Vertex[] {
  const columns: Vertex[][] = [];
  let column = [root];
  while (column.length > 0) {
    column.forEach((vertex) => centerVertex(vertex, vertex.nearVertices));
    column.sort((first, second) => first.centerY - second.centerY);
    removeOverlaps(column);
    columns.push(column);
    column = [...new Set(column.flatMap((vertex) => vertex.farVertices))];
  }
  for (const vertices of [...columns].reverse()) {
    vertices.forEach((vertex) => centerVertex(vertex, vertex.farVertices));
    removeOverlaps(vertices);
  }

  const vertices = columns.flat();
  const rootY = root.centerY;
  for (const vertex of vertices) vertex.centerY -= rootY;
  return vertices;
}

function centerVertex(vertex: Vertex, neighbors: readonly Vertex[]): void {
  if (neighbors.length === 0) return;
  vertex.centerY = neighbors.reduce((sum, { centerY }) => sum + centerY, 0) / neighbors.length;
}

/** Stacks the vertices that overlap, in order, and moves them as little as possible. */
function removeOverlaps(column: readonly Vertex[]): void {
  const blocks: { top: number; height: number; vertices: Vertex[] }[] = [];
  for (const vertex of column) {
    let block = {
      top: vertex.centerY - vertex.height / 2,
      height: vertex.height,
      vertices: [vertex],
    };
    let previous = blocks.at(-1);
    while (previous && previous.top + previous.height > block.top) {
      const overlap = previous.top + previous.height - block.top;
      const vertices = [...previous.vertices, ...block.vertices];
      block = {
        top: previous.top - (overlap * block.vertices.length) / vertices.length,
        height: previous.height + block.height,
        vertices,
      };
      blocks.pop();
      previous = blocks.at(-1);
    }
    blocks.push(block);
  }

  for (const block of blocks) {
    let { top } = block;
    for (const vertex of block.vertices) {
      vertex.centerY = top + vertex.height / 2;
      top += vertex.height;
    }
  }
}

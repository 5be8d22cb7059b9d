/** One generation's step away from a stock: to a parent, or to an offspring. */
export interface Link {
  nearId: string;
  farId: string;
}

/**
 * Returns the length of the longest path from `rootId` to each node. The keys are in topological
 * order: the near end of each link comes before its far end.
 */
export function computeDepths(rootId: string, links: readonly Link[]): Map<string, number> {
  const farIdsByNearId = new Map<string, string[]>();
  const unvisitedLinkCounts = new Map<string, number>();
  for (const { nearId, farId } of links) {
    farIdsByNearId.set(nearId, [...(farIdsByNearId.get(nearId) ?? []), farId]);
    unvisitedLinkCounts.set(farId, (unvisitedLinkCounts.get(farId) ?? 0) + 1);
  }

  const depths = new Map([[rootId, 0]]);
  // Iteration over a Map also visits the entries that are added during it.
  depths.forEach((depth, nearId) => {
    for (const farId of farIdsByNearId.get(nearId) ?? []) {
      const linkCount = (unvisitedLinkCounts.get(farId) ?? 0) - 1;
      unvisitedLinkCounts.set(farId, linkCount);
      if (linkCount === 0) depths.set(farId, depth + 1);
    }
  });
  return depths;
}

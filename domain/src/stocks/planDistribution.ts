import type { StockLocation } from './stockLocations';

type LocatedCount = Pick<StockLocation, 'tankId' | 'count'>;

interface DistributionPlan<Group> {
  groups: (Group & { sourceTankId: string | null })[];
  /** The moves that must precede the distribution. */
  poolingMoves: (LocatedCount & { targetTankId: string | null })[];
  /** The sources that still have fish afterwards. */
  remainders: LocatedCount[];
}

/**
 * Takes `groups` from `sources`, emptying each source before the next. A distribute event names one
 * tank, so fish that are too few for a group are first pooled into the next source. Returns
 * undefined if the sources have too few fish.
 */
export function planDistribution<Group extends { count: number }>(
  sources: readonly LocatedCount[],
  groups: readonly Group[],
): DistributionPlan<Group> | undefined {
  const remainders = sources.map(({ tankId, count }) => ({ tankId, count }));
  const plan: DistributionPlan<Group> = { groups: [], poolingMoves: [], remainders };

  for (const group of groups) {
    let source = remainders.shift();
    if (!source) return undefined;
    while (source.count < group.count) {
      const nextSource = remainders.shift();
      if (!nextSource) return undefined;
      plan.poolingMoves.push({ ...source, targetTankId: nextSource.tankId });
      nextSource.count += source.count;
      source = nextSource;
    }
    plan.groups.push({ ...group, sourceTankId: source.tankId });
    if (source.count > group.count)
      remainders.unshift({ tankId: source.tankId, count: source.count - group.count });
  }
  return plan;
}

/** Splits `fishCount` into `groupCount` counts that differ by at most one, the larger ones first. */
export function splitCountEvenly(fishCount: number, groupCount: number): number[] {
  const baseCount = Math.floor(fishCount / groupCount);
  const largerGroupCount = fishCount % groupCount;
  return Array.from({ length: groupCount }, (_, index) =>
    index < largerGroupCount ? baseCount + 1 : baseCount,
  );
}

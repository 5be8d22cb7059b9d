import { splitCountEvenly } from '@tankside/domain/stocks';
import { getTankTargetKey, type TankTarget } from '@tankside/domain/tanks';
import { z } from 'zod';

import { parseNumberText } from '@/components/form';

import { newStockFieldSchemas } from './stockFormSchemas';

const { count, ownerId, genotype } = newStockFieldSchemas;

export const distributionSchema = z.object({
  sourceTankIds: z.array(z.string().nullable()),
  groups: z
    .array(z.object({ target: z.custom<TankTarget>(), count, ownerId, genotype }))
    .min(1, { error: 'Choose at least one tank' }),
});

export type DistributionValues = z.input<typeof distributionSchema>;
export type GroupValues = DistributionValues['groups'][number];

/** Text that is not a positive number counts as 0. */
function parseGroupCount(group: GroupValues): number {
  return Math.max(0, parseNumberText(group.count) ?? 0);
}

export function sumGroupCounts(groups: readonly GroupValues[]): number {
  return groups.reduce((sum, group) => sum + parseGroupCount(group), 0);
}

export function splitGroupsEvenly(
  groups: readonly GroupValues[],
  fishCount: number,
): GroupValues[] {
  const counts = splitCountEvenly(fishCount, groups.length);
  return groups.map((group, index) => ({ ...group, count: String(counts[index]) }));
}

export function isSplitEven(groups: readonly GroupValues[], fishCount: number): boolean {
  const counts = splitCountEvenly(fishCount, groups.length);
  return groups.every((group, index) => parseGroupCount(group) === counts[index]);
}

/**
 * Adds `newGroup`, or removes the group that already has its target. An even split stays even;
 * edited counts are kept, and the new group gets the remainder.
 */
export function toggleGroup(
  groups: readonly GroupValues[],
  newGroup: Omit<GroupValues, 'count'>,
  fishCount: number,
): GroupValues[] {
  const targetKey = getTankTargetKey(newGroup.target);
  const nextGroups = groups.filter((group) => getTankTargetKey(group.target) !== targetKey);
  if (nextGroups.length === groups.length) {
    const remainingCount = Math.max(0, fishCount - sumGroupCounts(groups));
    nextGroups.push({ ...newGroup, count: String(remainingCount) });
  }
  return isSplitEven(groups, fishCount) ? splitGroupsEvenly(nextGroups, fishCount) : nextGroups;
}

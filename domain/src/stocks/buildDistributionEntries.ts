import { createEvent, createRecord, getStockEventTime, type CommandContext } from '../commands';
import type { Stock } from '../model';
import { getInheritedFields, type UnparsedEntry } from '../sync';
import type { CountInput } from '../tanks';
import { createFirstAssignment } from './createFirstAssignment';

/** The fish of one new stock. An omitted stock field takes the source's value. */
interface DistributionGroup
  extends CountInput, Partial<Pick<Stock, 'ownerId' | 'genotype' | 'protocolId'>> {
  /** Null takes from the source's fish without a tank. */
  sourceTankId: string | null;
  /** Null leaves the new stock without a tank. It can be a source tank that the groups empty. */
  targetTankId: string | null;
}

interface DistributionEntries {
  records: UnparsedEntry[];
  events: UnparsedEntry[];
  /** In the order of the groups. */
  stockIds: string[];
}

/** Builds one new stock per group, for a single change set. The caller checks counts and tanks. */
export function buildDistributionEntries(
  source: Stock,
  groups: readonly DistributionGroup[],
  context: CommandContext,
): DistributionEntries {
  const entries: DistributionEntries = { records: [], events: [], stockIds: [] };
  for (const group of groups) {
    const { count, femaleCount, maleCount, sourceTankId, targetTankId } = group;
    const stockId = context.generateId();
    entries.stockIds.push(stockId);
    entries.records.push(
      createRecord('stock', {
        ...getInheritedFields(source),
        id: stockId,
        origin: 'distributed',
        sourceStockId: source.id,
        initialCount: count,
        ownerId: group.ownerId ?? source.ownerId,
        genotype: group.genotype ?? source.genotype,
        protocolId: group.protocolId ?? source.protocolId,
        notes: source.notes,
      }),
    );
    entries.events.push(
      createEvent('countEvent', {
        id: context.generateId(),
        kind: 'distribute',
        at: getStockEventTime(source, context),
        stockId: source.id,
        tankId: sourceTankId,
        targetStockId: stockId,
        count,
      }),
    );
    if (targetTankId !== null) {
      entries.events.push(
        createFirstAssignment({ stockId, targetTankId, femaleCount, maleCount }, context),
      );
    }
  }
  return entries;
}

import { createEvent, type CommandContext } from '../commands';
import type { RowInputByType } from '../model';
import type { UnparsedEntry } from '../sync';

type AssignmentFields = Pick<
  RowInputByType['countEvent'],
  'stockId' | 'targetTankId' | 'femaleCount' | 'maleCount'
>;

/**
 * Returns the event that puts a new stock in its tank. The event has no count, so it still assigns
 * every fish after `initialCount` is corrected.
 */
export function createFirstAssignment(
  fields: AssignmentFields,
  context: CommandContext,
): UnparsedEntry {
  return createEvent('countEvent', {
    ...fields,
    id: context.generateId(),
    kind: 'assign',
    at: context.now,
  });
}

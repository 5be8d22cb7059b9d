import {
  createChangeSet,
  createEvent,
  createFailure,
  createSuccess,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { RoundEvent } from '../model';
import type { LabState } from '../state';

/** Signs a rack as checked, now. A rack can be signed several times a day. */
export function signRack(
  state: LabState,
  { rackId, isFed }: Pick<RoundEvent, 'rackId' | 'isFed'>,
  context: CommandContext,
): CommandResult<'rackNotFound', { eventId: string }> {
  if (!state.rack.getUndeleted(rackId)) return createFailure('rackNotFound');
  const eventId = context.generateId();
  const event = createEvent('roundEvent', { id: eventId, at: context.now, rackId, isFed });
  return createSuccess([createChangeSet(context, { events: [event] })], { eventId });
}

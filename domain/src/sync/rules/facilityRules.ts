import { isInsideRack, isRoomInUse, listRackTanks } from '../../integrity';
import type { Rack, Room, RoundEvent, Tank } from '../../model';
import { canEditTank } from '../../permissions';
import { listChangedFields } from '../listChangedFields';
import { assertEntryValid, RejectionError } from '../rejections';
import { permitEveryMember, permitManagers, type EntryRule } from './EntryRule';

export const roomRule: EntryRule<Room> = {
  getAssignedFields: (_write, { author }) => ({ labId: author.labId }),
  isPermitted: permitManagers,
  isInUse: isRoomInUse,
};

export const rackRule: EntryRule<Rack> = {
  isPermitted: permitManagers,
  listReferences: (rack) => [
    ['room', rack.roomId],
    ['waterSystem', rack.waterSystemId],
  ],
  isInUse: (state, rackId) => listRackTanks(state, rackId).length > 0,
  validate({ stored, next }, { state }) {
    if (stored && listRackTanks(state, next.id).some((tank) => !isInsideRack(next, tank))) {
      throw new RejectionError(
        'tanksOutsideRack',
        `rack ${next.id} has tanks outside ${next.rows} rows and ${next.cols} cols`,
      );
    }
  },
};

/** Returns `state`, with `empty` and `active` chosen by `stockId`. */
export function deriveTankState(state: Tank['state'], stockId: string | null): Tank['state'] {
  if (state === 'quarantine' || state === 'retired') return state;
  return stockId === null ? 'empty' : 'active';
}

function isOutOfService(tank: Tank): boolean {
  return tank.deleted || tank.state === 'retired';
}

export const tankRule: EntryRule<Tank> = {
  getAssignedFields({ stored, next }) {
    const stockId = stored?.stockId ?? null;
    return { stockId, state: deriveTankState(next.state, stockId) };
  },
  isPermitted({ stored, next }, { initialState, author }) {
    if (!stored || canEditTank(initialState, author, stored)) return true;
    // No role retires an occupied tank, so `validate` reports that as a conflict.
    if (isOutOfService(next)) return true;
    return listChangedFields(stored, next).every(
      (field) => field === 'labelCode' || (field === 'state' && next.state === 'quarantine'),
    );
  },
  listReferences: (tank) => [['rack', tank.rackId]],
  isReferenceActive: (tank) => tank.state !== 'retired',
  validate({ next }) {
    const positionFields = [next.rackId, next.row, next.col];
    assertEntryValid(
      !positionFields.includes(null) || positionFields.every((field) => field === null),
      'tank.rackId, row and col must be all set or all null',
    );
    if (next.stockId !== null && isOutOfService(next)) {
      throw new RejectionError('recordInUse', `tank ${next.id} holds stock ${next.stockId}`);
    }
  },
};

export const roundEventRule: EntryRule<RoundEvent> = {
  getAssignedFields: () => ({ voidedAt: null, voidedBy: null }),
  isPermitted: permitEveryMember,
  listReferences: (event) => [['rack', event.rackId]],
};

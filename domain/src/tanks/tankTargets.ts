import { createFailure, createRecord, type CommandContext, type CommandFailure } from '../commands';
import { isSlotRangeFree, type SlotPosition } from '../integrity';
import type { LabState } from '../state';
import type { UnparsedEntry } from '../sync';
import { suggestLabelCode } from './labelCodes';
import { findTankInService } from './tankCommands';

/** Where fish go: an existing tank, or a tank to create in a free slot. */
export type TankTarget = { tankId: string } | { position: SlotPosition };

export type TankTargetErrorCode = 'targetNotFound' | 'targetOccupied';

interface ResolvedTankTargets {
  ok: true;
  /** In the order of the targets. */
  tankIds: string[];
  newTankRecords: UnparsedEntry[];
}

interface TankTargetOptions {
  /** The stock that a target may already hold. */
  mergeStockId?: string;
  newTankState?: 'empty' | 'quarantine';
}

/** Returns a string that is equal for equal targets. */
export function getTankTargetKey(target: TankTarget): string {
  if ('tankId' in target) return target.tankId;
  return `${target.position.rackId}/${target.position.row}/${target.position.col}`;
}

/** Checks that each target is free, and creates a tank with the rack's defaults for each slot. */
export function resolveTankTargets(
  state: LabState,
  targets: readonly TankTarget[],
  context: CommandContext,
  { mergeStockId, newTankState }: TankTargetOptions = {},
): ResolvedTankTargets | CommandFailure<TankTargetErrorCode> {
  if (new Set(targets.map(getTankTargetKey)).size < targets.length)
    return createFailure('targetOccupied');

  const tankIds: string[] = [];
  const newTankRecords: UnparsedEntry[] = [];
  const newLabelCodes: string[] = [];
  for (const target of targets) {
    if ('tankId' in target) {
      const tank = findTankInService(state, target.tankId);
      if (!tank) return createFailure('targetNotFound');
      if (tank.stockId !== null && tank.stockId !== mergeStockId)
        return createFailure('targetOccupied');
      tankIds.push(tank.id);
    } else {
      const rack = state.rack.getUndeleted(target.position.rackId);
      if (!rack) return createFailure('targetNotFound');
      if (!isSlotRangeFree(state, { ...target.position, columnSpan: 1 }))
        return createFailure('targetOccupied');
      const id = context.generateId();
      const labelCode = suggestLabelCode(state, context.generateId, newLabelCodes);
      newTankRecords.push(
        createRecord('tank', {
          id,
          ...target.position,
          labelCode,
          volumeL: rack.defaultVolumeL,
          state: newTankState,
        }),
      );
      newLabelCodes.push(labelCode);
      tankIds.push(id);
    }
  }
  return { ok: true, tankIds, newTankRecords };
}

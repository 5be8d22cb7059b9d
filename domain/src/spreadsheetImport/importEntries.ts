import { createEvent, createRecord, type CommandContext } from '../commands';
import { getDayStart } from '../dates';
import { RACK_PRESETS } from '../facility';
import { deriveCodeCharacters } from '../model';
import { compareStrings } from '../search';
import { getLab, type LabState } from '../state';
import type { UnparsedEntry } from '../sync';
import { isLiveStatus } from './parsing/statuses';
import type { PlannedStock, PlannedTank } from './planning/importPlan';
import { findRack } from './planning/planPositions';

/** A generated label is random: a later row of the file may have the next number of a sequence. */
const GENERATED_LABEL_LENGTH = 7;

/** Returns the records of those `tanks` that the lab lacks. A row without a label gets a new one. */
export function createTankRecords(state: LabState, tanks: readonly PlannedTank[]): UnparsedEntry[] {
  return tanks
    .filter(({ id }) => !state.tank.get(id))
    .map(({ id, row, position }) => {
      const rack = position && findRack(state, position);
      const slot = rack && position;
      return createRecord('tank', {
        id,
        rackId: rack?.id ?? null,
        row: slot?.row ?? null,
        col: slot?.col ?? null,
        labelCode: row.labelCode || `T-${deriveCodeCharacters(id, GENERATED_LABEL_LENGTH)}`,
        volumeL: row.volumeL ?? (rack ?? RACK_PRESETS.generic).defaultVolumeL,
        state: row.status === 'quarantine' ? 'quarantine' : 'empty',
      });
    });
}

/**
 * Returns the events that take away the fish of the stock's archived rows. A row without a death
 * date is dated on the birth date, the only day on which the fish are known to have been there.
 */
export function createRemovalEvents(
  state: LabState,
  { fields, rows }: PlannedStock,
  context: CommandContext,
): UnparsedEntry[] {
  let remainingCount = fields.initialCount;
  return rows
    .filter((row) => !isLiveStatus(row.status) && row.fishCount > 0)
    .sort((first, second) => compareStrings(first.deathDate, second.deathDate))
    .map(({ status, fishCount, deathDate }) => {
      remainingCount -= fishCount;
      const at = getDayStart(deathDate || fields.birthDate, getLab(state).timeZone);
      const event = { id: context.generateId(), stockId: fields.id, at };
      if (status !== 'euthanized' && status !== 'foundDead')
        return createEvent('countEvent', { ...event, kind: 'recount', count: remainingCount });
      const sign = deathDate ? '' : 'Date not recorded';
      return createEvent('healthEvent', {
        ...event,
        kind: 'death',
        cause: status,
        count: fishCount,
        sign,
      });
    });
}

export function createAssignmentEvents(
  { fields, rows, tanks }: PlannedStock,
  context: CommandContext,
): UnparsedEntry[] {
  return tanks.map(({ id, row }) =>
    createEvent('countEvent', {
      id: context.generateId(),
      kind: 'assign',
      at: context.now,
      stockId: fields.id,
      targetTankId: id,
      // Null assigns every fish, also after `initialCount` is corrected.
      count: rows.length === 1 ? null : row.fishCount,
      femaleCount: row.femaleCount,
      maleCount: row.maleCount,
    }),
  );
}

import {
  MAX_WATER_VALUES,
  type ParamRange,
  type WaterReading,
  type WaterSystem,
} from '../../model';
import { racksByWaterSystemId } from '../../state';
import { assertEntryValid } from '../rejections';
import { permitEveryMember, permitManagers, type EntryRule } from './EntryRule';

export const waterSystemRule: EntryRule<WaterSystem> = {
  isPermitted: permitManagers,
  isInUse: (state, id) => state.rack.findBy(racksByWaterSystemId, id).length > 0,
};

export const paramRangeRule: EntryRule<ParamRange> = {
  getAssignedFields: (_write, { author }) => ({ labId: author.labId }),
  isPermitted: permitManagers,
  validate({ next: { param, min, max } }) {
    assertEntryValid(min <= max, `paramRange.min must not exceed max ${max}, got ${min}`);
    assertEntryValid(
      max <= MAX_WATER_VALUES[param],
      `paramRange.max of ${param} is at most ${MAX_WATER_VALUES[param]}, got ${max}`,
    );
  },
};

export const waterReadingRule: EntryRule<WaterReading> = {
  getAssignedFields: (_write, { createdAt }) => ({
    enteredAt: createdAt,
    voidedAt: null,
    voidedBy: null,
  }),
  isPermitted: permitEveryMember,
  listReferences: (reading) => [
    ['rack', reading.rackId],
    ['waterSystem', reading.waterSystemId],
  ],
  validate({ next: { rackId, waterSystemId, param, value } }) {
    assertEntryValid(
      (rackId === null) !== (waterSystemId === null),
      'waterReading needs exactly one of rackId and waterSystemId',
    );
    assertEntryValid(
      value <= MAX_WATER_VALUES[param],
      `waterReading.value of ${param} is at most ${MAX_WATER_VALUES[param]}, got ${value}`,
    );
  },
};

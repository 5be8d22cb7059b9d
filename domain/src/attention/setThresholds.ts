import type { z } from 'zod';

import {
  createChangeSet,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { labThresholdsSchema } from '../model';
import { getLab, type LabState } from '../state';

export type Thresholds = z.infer<typeof labThresholdsSchema>;

export function setThresholds(
  state: LabState,
  thresholds: Partial<Thresholds>,
  context: CommandContext,
): CommandResult<never> {
  return createSuccess([
    createChangeSet(context, { records: [editRecord('lab', getLab(state), thresholds)] }),
  ]);
}

import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { Strain } from '../model';
import type { LabState } from '../state';
import { findSimilarStrain } from './strainNames';

export type StrainInput = Pick<Strain, 'name'> &
  Partial<Pick<Strain, 'alleles' | 'aliases' | 'genotype' | 'description'>>;

export function createStrain(
  state: LabState,
  input: StrainInput,
  context: CommandContext,
): CommandResult<'strainNameTaken', { strainId: string }> {
  if (findSimilarStrain(state, input.name)) return createFailure('strainNameTaken');
  const strainId = context.generateId();
  const record = createRecord('strain', { ...input, id: strainId });
  return createSuccess([createChangeSet(context, { records: [record] })], { strainId });
}

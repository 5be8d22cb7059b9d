import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isStrainInUse } from '../integrity';
import type { Strain } from '../model';
import type { LabState } from '../state';
import { findSimilarStrain } from './strainNames';

type StrainInput = Pick<Strain, 'name'> &
  Partial<Pick<Strain, 'alleles' | 'aliases' | 'genotype' | 'description'>>;

export type StrainErrorCode = 'strainNotFound' | 'strainNameTaken' | 'strainInUse';

type StrainResult = CommandResult<StrainErrorCode, { strainId: string }>;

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

/** Changes the fields given. An unchanged name is accepted even if another strain resembles it. */
export function editStrain(
  state: LabState,
  { strainId, ...changes }: { strainId: string } & Partial<StrainInput>,
  context: CommandContext,
): StrainResult {
  const strain = state.strain.getUndeleted(strainId);
  if (!strain) return createFailure('strainNotFound');
  const { name = strain.name } = changes;
  if (name !== strain.name && findSimilarStrain(state, name, strainId))
    return createFailure('strainNameTaken');
  return createStrainEdit(strain, changes, context);
}

export function deleteStrain(
  state: LabState,
  { strainId }: { strainId: string },
  context: CommandContext,
): StrainResult {
  const strain = state.strain.getUndeleted(strainId);
  if (!strain) return createFailure('strainNotFound');
  if (isStrainInUse(state, strainId)) return createFailure('strainInUse');
  return createStrainEdit(strain, { deleted: true }, context);
}

function createStrainEdit(
  strain: Strain,
  changes: Partial<Strain>,
  context: CommandContext,
): StrainResult {
  const records = [editRecord('strain', strain, changes)];
  return createSuccess([createChangeSet(context, { records })], { strainId: strain.id });
}

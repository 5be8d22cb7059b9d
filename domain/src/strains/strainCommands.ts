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

export type StrainInput = Pick<Strain, 'name'> &
  Partial<Pick<Strain, 'alleles' | 'aliases' | 'genotype' | 'description'>>;

export type StrainErrorCode = 'strainNotFound' | 'strainNameTaken' | 'strainInUse';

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
): CommandResult<StrainErrorCode> {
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
): CommandResult<StrainErrorCode> {
  const strain = state.strain.getUndeleted(strainId);
  if (!strain) return createFailure('strainNotFound');
  if (isStrainInUse(state, strainId)) return createFailure('strainInUse');
  return createStrainEdit(strain, { deleted: true }, context);
}

/** Reverses `deleteStrain`. */
export function restoreStrain(
  state: LabState,
  { strainId }: { strainId: string },
  context: CommandContext,
): CommandResult<StrainErrorCode> {
  const strain = state.strain.get(strainId);
  if (!strain) return createFailure('strainNotFound');
  return createStrainEdit(strain, { deleted: false }, context);
}

function createStrainEdit(strain: Strain, changes: Partial<Strain>, context: CommandContext) {
  return createSuccess([
    createChangeSet(context, { records: [editRecord('strain', strain, changes)] }),
  ]);
}

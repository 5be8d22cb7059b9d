import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { BioTool } from '../model';
import type { LabState } from '../state';

export interface BioToolInput extends Pick<
  BioTool,
  'kind' | 'name' | 'location' | 'strainIds' | 'notes'
> {
  /** Undefined for a new tool. */
  bioToolId?: string;
}

export function saveBioTool(
  state: LabState,
  { bioToolId, ...fields }: BioToolInput,
  context: CommandContext,
): CommandResult<'bioToolNotFound', { bioToolId: string }> {
  const stored = state.bioTool.getUndeleted(bioToolId);
  if (bioToolId !== undefined && !stored) return createFailure('bioToolNotFound');
  const id = bioToolId ?? context.generateId();
  const record = stored
    ? editRecord('bioTool', stored, fields)
    : createRecord('bioTool', { ...fields, id });
  return createSuccess([createChangeSet(context, { records: [record] })], { bioToolId: id });
}

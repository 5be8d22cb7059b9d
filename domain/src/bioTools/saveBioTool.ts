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

type BioToolFields = Pick<BioTool, 'kind' | 'name' | 'location' | 'strainIds' | 'notes'>;

/** Every field of a new tool, or the changed fields of a stored one. */
export type BioToolInput = BioToolFields | (Partial<BioToolFields> & { bioToolId: string });

export function saveBioTool(
  state: LabState,
  input: BioToolInput,
  context: CommandContext,
): CommandResult<'bioToolNotFound', { bioToolId: string }> {
  if ('bioToolId' in input) {
    const { bioToolId, ...changes } = input;
    const stored = state.bioTool.getUndeleted(bioToolId);
    if (!stored) return createFailure('bioToolNotFound');
    const records = [editRecord('bioTool', stored, changes)];
    return createSuccess([createChangeSet(context, { records })], { bioToolId });
  }
  const bioToolId = context.generateId();
  const records = [createRecord('bioTool', { ...input, id: bioToolId })];
  return createSuccess([createChangeSet(context, { records })], { bioToolId });
}

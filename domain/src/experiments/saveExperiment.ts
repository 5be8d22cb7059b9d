import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import type { Experiment } from '../model';
import type { LabState } from '../state';

type ExperimentFields = Pick<Experiment, 'title' | 'protocolId' | 'start' | 'stockIds' | 'notes'>;

/** Every field of a new experiment, or the changed fields of a stored one. */
export type ExperimentInput =
  ExperimentFields | (Partial<ExperimentFields> & { experimentId: string });

export function saveExperiment(
  state: LabState,
  input: ExperimentInput,
  context: CommandContext,
): CommandResult<'experimentNotFound', { experimentId: string }> {
  if ('experimentId' in input) {
    const { experimentId, ...changes } = input;
    const stored = state.experiment.getUndeleted(experimentId);
    if (!stored) return createFailure('experimentNotFound');
    const records = [editRecord('experiment', stored, changes)];
    return createSuccess([createChangeSet(context, { records })], { experimentId });
  }
  const experimentId = context.generateId();
  const records = [createRecord('experiment', { ...input, id: experimentId })];
  return createSuccess([createChangeSet(context, { records })], { experimentId });
}

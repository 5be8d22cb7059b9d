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

export interface ExperimentInput extends Pick<
  Experiment,
  'title' | 'protocolId' | 'start' | 'stockIds' | 'notes'
> {
  /** Undefined for a new experiment. */
  experimentId?: string;
}

export function saveExperiment(
  state: LabState,
  { experimentId, ...fields }: ExperimentInput,
  context: CommandContext,
): CommandResult<'experimentNotFound', { experimentId: string }> {
  const stored = state.experiment.getUndeleted(experimentId);
  if (experimentId !== undefined && !stored) return createFailure('experimentNotFound');
  const id = experimentId ?? context.generateId();
  const record = stored
    ? editRecord('experiment', stored, fields)
    : createRecord('experiment', { ...fields, id });
  return createSuccess([createChangeSet(context, { records: [record] })], { experimentId: id });
}

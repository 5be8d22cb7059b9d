import {
  createChangeSet,
  createFailure,
  createRecord,
  createSuccess,
  editRecord,
  type CommandContext,
  type CommandResult,
} from '../commands';
import { isProtocolInUse } from '../integrity';
import type { Protocol } from '../model';
import type { LabState } from '../state';

export type ProtocolErrorCode = 'protocolNotFound' | 'protocolInUse';

type OptionalField = 'approvedFishLimit' | 'validUntil' | 'body' | 'fileRef' | 'fileName';

type ProtocolFields = Pick<Protocol, 'title' | 'kind'> & Partial<Pick<Protocol, OptionalField>>;

/** The fields of a new document, or the changed fields of a stored one. */
export type ProtocolInput =
  | (ProtocolFields & { protocolId?: undefined })
  | (Partial<ProtocolFields> & { protocolId: string });

export function saveProtocol(
  state: LabState,
  input: ProtocolInput,
  context: CommandContext,
): CommandResult<ProtocolErrorCode, { protocolId: string }> {
  if (input.protocolId === undefined) {
    const id = context.generateId();
    const records = [createRecord('protocol', { ...input, ...getClearedFields(input.kind), id })];
    return createSuccess([createChangeSet(context, { records })], { protocolId: id });
  }

  const { protocolId, ...changes } = input;
  const stored = state.protocol.getUndeleted(protocolId);
  if (!stored) return createFailure('protocolNotFound');
  const { kind = stored.kind } = changes;
  if (kind !== 'animalProtocol' && isProtocolReferenced(state, protocolId))
    return createFailure('protocolInUse');

  const records = [editRecord('protocol', stored, { ...changes, ...getClearedFields(kind) })];
  return createSuccess([createChangeSet(context, { records })], { protocolId });
}

/** Only an animal protocol keeps `approvedFishLimit` and `validUntil`. */
function getClearedFields(kind: Protocol['kind']): Partial<Pick<Protocol, OptionalField>> {
  return kind === 'animalProtocol' ? {} : { approvedFishLimit: null, validUntil: null };
}

export function deleteProtocol(
  state: LabState,
  { protocolId }: { protocolId: string },
  context: CommandContext,
): CommandResult<ProtocolErrorCode> {
  const protocol = state.protocol.getUndeleted(protocolId);
  if (!protocol) return createFailure('protocolNotFound');
  if (isProtocolReferenced(state, protocolId)) return createFailure('protocolInUse');

  const record = editRecord('protocol', protocol, { deleted: true });
  return createSuccess([createChangeSet(context, { records: [record] })]);
}

function isProtocolReferenced(state: LabState, protocolId: string): boolean {
  const pendingLines = state.transfer
    .getAll()
    .flatMap((transfer) => (transfer.state === 'pending' ? transfer.lines : []));
  return (
    isProtocolInUse(state, protocolId) ||
    pendingLines.some((line) => line.protocolId === protocolId)
  );
}

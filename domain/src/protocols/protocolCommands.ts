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

export interface ProtocolInput
  extends Pick<Protocol, 'title' | 'kind'>, Partial<Pick<Protocol, OptionalField>> {
  /** The document to edit. Without it, a new one is created. */
  protocolId?: string;
}

/** Only an animal protocol keeps `approvedFishLimit` and `validUntil`. */
export function saveProtocol(
  state: LabState,
  { protocolId, ...input }: ProtocolInput,
  context: CommandContext,
): CommandResult<ProtocolErrorCode, { protocolId: string }> {
  const stored = state.protocol.getUndeleted(protocolId);
  if (protocolId !== undefined && !stored) return createFailure('protocolNotFound');

  const isAnimalProtocol = input.kind === 'animalProtocol';
  if (stored && !isAnimalProtocol && isProtocolReferenced(state, stored.id))
    return createFailure('protocolInUse');

  const fields = isAnimalProtocol ? input : { ...input, approvedFishLimit: null, validUntil: null };
  const id = stored?.id ?? context.generateId();
  const record = stored
    ? editRecord('protocol', stored, fields)
    : createRecord('protocol', { ...fields, id });
  return createSuccess([createChangeSet(context, { records: [record] })], { protocolId: id });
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

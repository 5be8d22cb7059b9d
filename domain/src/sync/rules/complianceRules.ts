import { isProtocolInUse } from '../../integrity';
import type { Protocol, Transfer, TransferEvent } from '../../model';
import { listChangedFields } from '../listChangedFields';
import { RejectionError } from '../rejections';
import { permitManagers, type EntryRule, type Reference } from './EntryRule';

export const protocolRule: EntryRule<Protocol> = {
  isPermitted: permitManagers,
  isInUse: isProtocolInUse,
};

const PENDING_ONLY_FIELDS: readonly string[] = ['lines', 'stockIds', 'fishCount'];

function listTransferReferences(transfer: Transfer): Reference[] {
  if (transfer.direction === 'export') return transfer.stockIds.map((id) => ['stock', id]);
  // The stocks of an import do not exist before its completion.
  return transfer.lines.flatMap((line): Reference[] => [
    ['strain', line.strainId],
    ['user', line.ownerId],
    ['protocol', line.protocolId],
  ]);
}

export const transferRule: EntryRule<Transfer> = {
  getAssignedFields: ({ stored }) => ({
    state: stored?.state ?? 'pending',
    closedAt: stored?.closedAt ?? null,
    closedBy: stored?.closedBy ?? null,
  }),
  immutableFields: ['direction'],
  isPermitted: permitManagers,
  listReferences: listTransferReferences,
  isInUse: (state, id) => state.transfer.get(id)?.state === 'completed',
  validate({ stored, next }) {
    if (!stored || stored.state === 'pending') return;
    if (listChangedFields(stored, next).some((field) => PENDING_ONLY_FIELDS.includes(field))) {
      throw new RejectionError('transferClosed', `transfer ${next.id} is ${stored.state}`);
    }
  },
};

export const transferEventRule: EntryRule<TransferEvent> = {
  isPermitted: permitManagers,
  listReferences: (event) => [['transfer', event.transferId]],
};

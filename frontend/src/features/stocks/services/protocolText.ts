import { checkSpawn, getProtocolUsage } from '@tankside/domain/protocols';
import type { LabState } from '@tankside/domain/state';

import { formatDate, formatFishCount, formatNumber } from '@/utils';

export function describeProtocolUsage(state: LabState, protocolId: string | null): string {
  const protocol = state.protocol.get(protocolId);
  if (!protocol) return 'These fish will count toward no approved limit.';
  const { usedCount, approvedFishLimit } = getProtocolUsage(state, protocol);
  return approvedFishLimit === null
    ? `${formatFishCount(usedCount)} used, with no limit.`
    : `${formatNumber(usedCount)} of ${formatFishCount(approvedFishLimit)} used.`;
}

/** Says why the protocol blocks `spawn`, or by how much `spawn` exceeds its limit. */
export function findProtocolWarning(
  state: LabState,
  spawn: { protocolId: string | null; count: number },
  today: string,
): { isBlocked: boolean; message: string } | undefined {
  const protocol = state.protocol.get(spawn.protocolId);
  if (!protocol) return undefined;
  const { title, validUntil, approvedFishLimit } = protocol;
  const limitText = formatFishCount(approvedFishLimit ?? 0);

  const check = checkSpawn(state, spawn, today);
  if (check.isBlocked) {
    const reason =
      check.errorCode === 'protocolExpired'
        ? `was valid until ${formatDate(validUntil ?? today)}`
        : `has reached its limit of ${limitText}`;
    return { isBlocked: true, message: `${title} ${reason}, so it allows no new spawns.` };
  }
  if (check.excessCount === 0) return undefined;
  return {
    isBlocked: false,
    message: `This spawn is ${formatNumber(check.excessCount)} over the limit of ${limitText} on ${title}.`,
  };
}

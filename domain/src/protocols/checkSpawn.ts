import type { LabState } from '../state';
import { getExcessCount, getProtocolUsage, isProtocolExpired } from './protocolUsage';

export type SpawnBlockCode = 'protocolExpired' | 'protocolLimitReached';

type SpawnCheck =
  | { isBlocked: true; errorCode: SpawnBlockCode }
  /** A positive `excessCount` needs the user's confirmation. */
  | { isBlocked: false; excessCount: number };

/** Checks a spawn of `count` fish against its protocol. A spawn without a protocol is allowed. */
export function checkSpawn(
  state: Pick<LabState, 'stock' | 'protocol'>,
  { protocolId, count }: { protocolId: string | null; count: number },
  today: string,
): SpawnCheck {
  const protocol = state.protocol.get(protocolId);
  if (!protocol) return { isBlocked: false, excessCount: 0 };
  if (isProtocolExpired(protocol, today)) return { isBlocked: true, errorCode: 'protocolExpired' };

  const usage = getProtocolUsage(state, protocol);
  if (usage.level === 'limitReached') return { isBlocked: true, errorCode: 'protocolLimitReached' };
  return { isBlocked: false, excessCount: getExcessCount(usage, count) };
}

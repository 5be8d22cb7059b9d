import { countDaysBetween } from '../dates';
import { getProtocolUsage, isProtocolExpired } from '../protocols';
import { getLab, stocksByProtocolId, type LabState } from '../state';
import type { Warning } from './warnings';

/** An expired protocol is listed only while it still has live fish. */
export function findProtocolWarnings(state: LabState, today: string): Warning[] {
  const { protocolExpiryWarningDays } = getLab(state);
  const warnings: Warning[] = [];
  for (const protocol of state.protocol.getAll()) {
    if (protocol.kind !== 'animalProtocol') continue;
    const isExpired = isProtocolExpired(protocol, today);
    if (
      isExpired &&
      state.stock
        .findBy(stocksByProtocolId, protocol.id)
        .every((stock) => stock.status === 'archived')
    )
      continue;

    const usage = getProtocolUsage(state, protocol);
    if (!isExpired && usage.level !== 'withinLimit')
      warnings.push({ key: `limit/${protocol.id}`, kind: 'protocolNearLimit', protocol, usage });

    const remainingDays =
      protocol.validUntil === null ? Infinity : countDaysBetween(today, protocol.validUntil);
    if (remainingDays <= protocolExpiryWarningDays)
      warnings.push({
        key: `expiry/${protocol.id}`,
        kind: 'protocolNearExpiry',
        protocol,
        remainingDays,
      });
  }
  return warnings;
}

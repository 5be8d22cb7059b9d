import type { ProtocolStats } from '@tankside/domain/api';
import { isProtocolExpired } from '@tankside/domain/protocols';
import type { LabState } from '@tankside/domain/state';

import { listProtocolTotals, type ProtocolTotals } from './periodFigures';

/** In display order. A `closed` protocol has expired and has no live fish. */
const CARD_STATUSES = ['warning', 'active', 'closed'] as const;

interface ProtocolCard extends ProtocolTotals {
  status: (typeof CARD_STATUSES)[number];
}

function getCardStatus(
  { protocol, totals }: ProtocolTotals,
  today: string,
): ProtocolCard['status'] {
  if (isProtocolExpired(protocol, today)) return totals.liveCount > 0 ? 'warning' : 'closed';
  return totals.level === 'withinLimit' ? 'active' : 'warning';
}

/** Returns the protocols in order of status, the highest usage first within each. */
export function listProtocolCards(
  state: LabState,
  stats: ProtocolStats,
  today: string,
): ProtocolCard[] {
  return listProtocolTotals(state, stats)
    .map((card) => ({ ...card, status: getCardStatus(card, today) }))
    .sort(
      (first, second) =>
        CARD_STATUSES.indexOf(first.status) - CARD_STATUSES.indexOf(second.status) ||
        (second.totals.usedPercentage ?? 0) - (first.totals.usedPercentage ?? 0) ||
        second.totals.liveCount - first.totals.liveCount,
    );
}

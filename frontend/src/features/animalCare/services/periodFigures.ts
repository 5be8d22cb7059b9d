import type { ProtocolEvents } from '@tankside/domain/animalCare';
import type { PeriodTotals, ProtocolStats } from '@tankside/domain/api';
import { DEATH_CAUSES, type Protocol, type StockEvent } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import { DEATH_CAUSE_LABELS } from '@/components/lab';
import type { LabRoutes } from '@/navigation/routes';
import { formatNumber, formatSignedNumber } from '@/utils';

export type PeriodFigure = LabRoutes['ProtocolEvents']['figure'];

export const FIGURE_EVENT_TYPES = ['healthEvent', 'countEvent'] as const;

export const PERIOD_FIGURES: readonly PeriodFigure[] = [...DEATH_CAUSES, 'deaths', 'recounts'];

export const FIGURE_LABELS: Record<PeriodFigure, string> = {
  ...DEATH_CAUSE_LABELS,
  deaths: 'All deaths',
  recounts: 'Net recounts',
};

export const NO_PROTOCOL_TITLE = 'No protocol';

export function getFigureValue(totals: PeriodTotals, figure: PeriodFigure): number {
  if (figure === 'recounts') return totals.recountDifference;
  return figure === 'deaths' ? totals.deathCount : totals.deathCountsByCause[figure];
}

export function formatFigure(totals: PeriodTotals, figure: PeriodFigure): string {
  const value = getFigureValue(totals, figure);
  return figure === 'recounts' ? formatSignedNumber(value) : formatNumber(value);
}

export function listFigureEvents(
  events: ProtocolEvents,
  figure: PeriodFigure,
): readonly StockEvent[] {
  if (figure === 'deaths' || figure === 'recounts') return events[figure];
  return events.deaths.filter((event) => event.kind === 'death' && event.cause === figure);
}

export interface ProtocolTotals {
  protocol: Protocol;
  totals: ProtocolStats['protocols'][number];
}

/** Pairs totals with their protocols. The server can list one that the device has not pulled yet. */
export function listProtocolTotals(state: LabState, stats: ProtocolStats): ProtocolTotals[] {
  return stats.protocols.flatMap((totals) => {
    const protocol = state.protocol.getUndeleted(totals.protocolId);
    return protocol ? [{ protocol, totals }] : [];
  });
}

export interface PeriodRow {
  protocolId?: string | null;
  title: string;
  totals: PeriodTotals;
}

/** Returns the rows that sum to `stats.total`. */
export function listPeriodRows(state: LabState, stats: ProtocolStats): PeriodRow[] {
  const rows: PeriodRow[] = listProtocolTotals(state, stats).map(({ protocol, totals }) => ({
    protocolId: protocol.id,
    title: protocol.title,
    totals,
  }));
  const { withoutProtocol } = stats;
  if (withoutProtocol.deathCount === 0 && withoutProtocol.recountDifference === 0) return rows;
  return [...rows, { protocolId: null, title: NO_PROTOCOL_TITLE, totals: withoutProtocol }];
}

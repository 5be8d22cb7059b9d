import { listUnreturnedCrosses } from '../crosses';
import { countDaysBetween } from '../dates';
import { getLab, type LabState } from '../state';
import { listWaterAlerts } from '../water';
import { findDiscrepancies, type Discrepancy } from './findDiscrepancies';
import { findProtocolWarnings } from './protocolWarnings';
import {
  findDensityWarnings,
  findRenewalWarnings,
  findRepeatedDeathWarnings,
  findRetirementWarnings,
} from './stockWarnings';
import type { Warning } from './warnings';

export type AttentionItem = Discrepancy | Warning;

/** Lists every discrepancy and warning, kind by kind. It reads the last 7 days of events. */
export function listAttentionItems(state: LabState, today: string): AttentionItem[] {
  return [
    ...findWaterWarnings(state),
    ...findRepeatedDeathWarnings(state, today),
    ...findDiscrepancies(state),
    ...findProtocolWarnings(state, today),
    ...findCrossWarnings(state, today),
    ...findDensityWarnings(state, today),
    ...findRenewalWarnings(state, today),
    ...findRetirementWarnings(state, today),
  ];
}

function findWaterWarnings(state: LabState): Warning[] {
  return listWaterAlerts(state).map((alert) => ({
    key: `water/${alert.reading.id}`,
    kind: 'waterAlert',
    ...alert,
  }));
}

function findCrossWarnings(state: LabState, today: string): Warning[] {
  const { parentReturnDays } = getLab(state);
  return listUnreturnedCrosses(state).flatMap((cross): Warning[] => {
    const dayCount = countDaysBetween(cross.setupDate, today);
    return dayCount < parentReturnDays
      ? []
      : [{ key: `cross/${cross.id}`, kind: 'parentsNotReturned', cross, dayCount }];
  });
}

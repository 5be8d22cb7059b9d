import { mapInBatches, type Checkpoint } from '@tankside/domain/collections';
import type { ExportColumn, ExportTable } from '@tankside/domain/exports';
import { getDeathTotal, getHealthCategory, sumHealthEvents } from '@tankside/domain/health';
import type { HealthEvent } from '@tankside/domain/model';
import { getLab, type LabState } from '@tankside/domain/state';

import { formatTankLocation } from '@/components/lab';
import { splitTimestamp } from '@/utils';

import { HEALTH_KIND_LABELS } from './healthText';

const TEXT_COLUMNS: ExportColumn[] = [
  { header: 'Date', type: 'date' },
  { header: 'Time' },
  { header: 'Tank' },
  { header: 'Tank label', isCsvOnly: true },
  { header: 'Strain', type: 'name' },
  { header: 'Stock' },
  { header: 'Event' },
  { header: 'Sign' },
  { header: 'Recorded by' },
];

/** A voided event has its count only in the text, so that the count columns sum to the totals. */
export async function createHealthTable(
  state: LabState,
  events: readonly HealthEvent[],
  checkpoint: Checkpoint,
): Promise<ExportTable> {
  const { timeZone } = getLab(state);
  const totals = sumHealthEvents(events);

  function createRow(event: HealthEvent) {
    const stock = state.stock.get(event.stockId);
    const label = HEALTH_KIND_LABELS[getHealthCategory(event)];
    const isVoided = event.voidedAt !== null;
    return [
      ...splitTimestamp(event.at, timeZone),
      formatTankLocation(state, event.tankId),
      state.tank.get(event.tankId)?.labelCode ?? null,
      state.strain.get(stock?.strainId)?.name ?? null,
      stock?.code ?? null,
      isVoided ? `Voided: ${event.count} ${label.toLowerCase()}` : label,
      event.sign,
      state.user.get(event.userId)?.displayName ?? null,
      !isVoided && event.kind === 'death' ? event.count : null,
      !isVoided && event.kind === 'sickness' ? event.count : null,
    ];
  }

  return {
    columns: [
      ...TEXT_COLUMNS,
      { header: 'Dead', type: 'number' },
      { header: 'Sick', type: 'number' },
    ],
    rows: await mapInBatches(events, createRow, checkpoint),
    totals: [
      ...TEXT_COLUMNS.slice(1).map(() => null),
      'Total',
      getDeathTotal(totals),
      totals.sickness,
    ],
  };
}

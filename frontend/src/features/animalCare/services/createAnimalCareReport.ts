import type { PeriodTotals, ProtocolStats } from '@tankside/domain/api';
import { getDisplayCount, sumDisplayCounts } from '@tankside/domain/counts';
import { getCalendarDate } from '@tankside/domain/dates';
import type { ExportColumn, ExportDocument, ExportTable } from '@tankside/domain/exports';
import { listLiveProtocolStocks } from '@tankside/domain/protocols';
import { getLab, type LabState } from '@tankside/domain/state';
import { sortStocks } from '@tankside/domain/stocks';

import { formatDateRange } from '@/components/period';
import { getStatusPill } from '@/features/protocols';
import { formatDate, formatTime } from '@/utils';

import {
  FIGURE_LABELS,
  getFigureValue,
  listPeriodRows,
  listProtocolTotals,
  PERIOD_FIGURES,
} from './periodFigures';

const FIGURE_COLUMNS = PERIOD_FIGURES.map((figure): ExportColumn => ({
  header: FIGURE_LABELS[figure],
  type: 'number',
}));

/** `offlineSince` is the last sync of an offline device, whose figures lack later entries. */
export function createAnimalCareReport(
  state: LabState,
  stats: ProtocolStats,
  today: string,
  offlineSince: string | null,
): ExportDocument {
  const details = [{ label: 'Period', value: formatDateRange(stats) }];
  if (offlineSince !== null) {
    const { timeZone } = getLab(state);
    const date = formatDate(getCalendarDate(offlineSince, timeZone));
    details.push({
      label: 'Made offline, last sync',
      value: `${date} ${formatTime(offlineSince, timeZone)}`,
    });
  }
  const tables = [
    createUsageTable(state, stats, today),
    createProtocolDeathTable(state, stats),
    createIntervalDeathTable(stats),
    createNoProtocolTable(state),
  ];
  return {
    title: 'Animal care report',
    details,
    tables: tables.filter((table) => table.rows.length > 0),
  };
}

function listFigureValues(totals: PeriodTotals): number[] {
  return PERIOD_FIGURES.map((figure) => getFigureValue(totals, figure));
}

function createUsageTable(state: LabState, stats: ProtocolStats, today: string): ExportTable {
  return {
    title: 'Fish used to date',
    columns: [
      { header: 'Protocol', type: 'name' },
      { header: 'Valid until', type: 'date' },
      { header: 'Approved', type: 'number' },
      { header: 'Used', type: 'number' },
      { header: 'Used (%)', type: 'number' },
      { header: 'Alive', type: 'number' },
      { header: 'Status' },
    ],
    rows: listProtocolTotals(state, stats).map(({ protocol, totals }) => [
      protocol.title,
      protocol.validUntil,
      totals.approvedFishLimit,
      totals.usedCount,
      totals.usedPercentage,
      totals.liveCount,
      getStatusPill(protocol, totals, today).label,
    ]),
    note: 'As of the day of this report, whatever the period. Each fish counts once per protocol.',
  };
}

function createProtocolDeathTable(state: LabState, stats: ProtocolStats): ExportTable {
  return {
    title: 'Deaths by protocol',
    columns: [{ header: 'Protocol', type: 'name' }, ...FIGURE_COLUMNS],
    rows: listPeriodRows(state, stats).map(({ title, totals }) => [
      title,
      ...listFigureValues(totals),
    ]),
    totals: ['Total', ...listFigureValues(stats.total)],
    note: 'Net recounts are fish found minus fish recorded. They are not included in the deaths.',
  };
}

function createIntervalDeathTable({ intervalUnit, intervals, total }: ProtocolStats): ExportTable {
  return {
    title: `Deaths by ${intervalUnit}`,
    columns: [{ header: 'From', type: 'date' }, { header: 'To', type: 'date' }, ...FIGURE_COLUMNS],
    rows: intervals.map((interval) => [interval.from, interval.to, ...listFigureValues(interval)]),
    totals: ['Total', null, ...listFigureValues(total)],
  };
}

function createNoProtocolTable(state: LabState): ExportTable {
  const stocks = sortStocks(listLiveProtocolStocks(state, null));
  return {
    title: 'Live stocks without a protocol',
    columns: [
      { header: 'Strain', type: 'name' },
      { header: 'Stock' },
      { header: 'Owner' },
      { header: 'Fish', type: 'number' },
    ],
    rows: stocks.map((stock) => [
      state.strain.get(stock.strainId)?.name ?? null,
      stock.code,
      state.user.get(stock.ownerId)?.displayName ?? null,
      getDisplayCount(stock),
    ]),
    totals: ['Total', null, null, sumDisplayCounts(stocks)],
  };
}

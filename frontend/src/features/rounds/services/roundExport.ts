import { groupBy, mapInBatches, type Checkpoint } from '@tankside/domain/collections';
import type { ExportDocument, ExportTable } from '@tankside/domain/exports';
import { getQualifiedRackName } from '@tankside/domain/facility';
import type { Rack } from '@tankside/domain/model';
import { isRackSigned, type RackCheck, type RoundDay } from '@tankside/domain/rounds';
import type { LabState } from '@tankside/domain/state';

import { createHealthTable, formatHealthTotals } from '@/features/healthLog';
import { formatShortDate } from '@/utils';

import { CHECK_APPEARANCES, formatSignature } from './roundText';

type DatedCheck = RackCheck & { date: string };

function getRoomName(state: LabState, rack: Rack): string | null {
  return state.room.get(rack.roomId)?.name ?? null;
}

function createRackTable(state: LabState, checks: readonly DatedCheck[]): ExportTable {
  const rows = [...groupBy(checks, ({ rack }) => rack.id).values()].map((rackChecks) => {
    const [{ rack }] = rackChecks;
    const missedChecks = rackChecks.filter((check) => check.status === 'missed');
    return [
      rack.name,
      getRoomName(state, rack),
      missedChecks.map(({ date }) => formatShortDate(date)).join(', '),
      formatHealthTotals(rackChecks.flatMap((check) => check.findings)),
      rackChecks.filter(isRackSigned).length,
      missedChecks.length,
    ];
  });
  return {
    title: 'Racks',
    columns: [
      { header: 'Rack', type: 'name' },
      { header: 'Room' },
      { header: 'Missed on' },
      { header: 'Findings' },
      { header: 'Days checked', type: 'number' },
      { header: 'Days missed', type: 'number' },
    ],
    rows,
    note: 'Missed days are counted from a rack’s first round to the day before this export.',
  };
}

async function createSignatureTable(
  state: LabState,
  checks: readonly DatedCheck[],
  checkpoint: Checkpoint,
): Promise<ExportTable> {
  const createRow = (check: DatedCheck) => [
    check.date,
    check.rack.name,
    getRoomName(state, check.rack),
    CHECK_APPEARANCES[check.status].label,
    check.signatures.map((signature) => formatSignature(state, signature)).join(', '),
    formatHealthTotals(check.findings) || (isRackSigned(check) ? 'Nothing found' : null),
  ];
  return {
    title: 'Daily checks',
    columns: [
      { header: 'Date', type: 'date' },
      { header: 'Rack', type: 'name' },
      { header: 'Room' },
      { header: 'Status' },
      { header: 'Signed by' },
      { header: 'Findings' },
    ],
    rows: await mapInBatches(checks, createRow, checkpoint),
  };
}

/** `rack` is undefined for the sheet of every rack. */
export async function createRoundDocument(
  state: LabState,
  days: readonly RoundDay[],
  monthName: string,
  rack: Rack | undefined,
  checkpoint: Checkpoint,
): Promise<ExportDocument> {
  const checks = days.flatMap((day) => day.checks.map((check) => ({ ...check, date: day.date })));
  const findings = days.flatMap((day) => day.findings);
  return {
    title: `Daily rounds, ${monthName}`,
    details: [
      { label: 'Rack', value: rack ? getQualifiedRackName(state, rack) : 'All' },
      { label: 'Days missed', value: String(days.filter((day) => day.status === 'missed').length) },
    ],
    tables: [
      createRackTable(state, checks),
      await createSignatureTable(state, checks, checkpoint),
      { ...(await createHealthTable(state, findings, checkpoint)), title: 'Findings' },
    ],
    isLandscape: true,
  };
}

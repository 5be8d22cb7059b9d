import { groupBy, sortByNumberKey } from '../../collections';
import { protocolSchema, stockSchema, type Protocol } from '../../model';
import { getProtocolUsage, type ProtocolUsage } from '../../protocols';
import { sortByText } from '../../search';
import { putRows, type LabState } from '../../state';
import type { ImportRow } from '../parsing/parseRow';
import { isLiveStatus } from '../parsing/statuses';
import type { ImportPlan, PlannedTank } from './importPlan';
import { countFish } from './stockFields';

interface PlanSummary {
  /** `liveRows` and `archivedRows` are in file order. */
  liveRows: ImportRow[];
  archivedRows: ImportRow[];
  tanks: PlannedTank[];
  liveFishCount: number;
  undatedRowCount: number;
  errorCount: number;
  /** The number of rows that the import adds. */
  rowCount: number;
}

export interface ProtocolEffect {
  protocol: Protocol;
  isNew: boolean;
  previousCount: number;
  /** After the import. */
  usage: ProtocolUsage;
}

export function summarizePlan({ stocks, emptyTanks, problems }: ImportPlan): PlanSummary {
  const rows = sortByNumberKey(
    stocks.flatMap((stock) => stock.rows),
    (row) => row.lineNumber,
  );
  const liveRows = rows.filter((row) => isLiveStatus(row.status));
  const archivedRows = rows.filter((row) => !isLiveStatus(row.status));
  return {
    liveRows,
    archivedRows,
    tanks: listPlannedTanks({ stocks, emptyTanks }),
    liveFishCount: countFish(liveRows),
    undatedRowCount: archivedRows.filter((row) => row.fishCount > 0 && row.deathDate === '').length,
    errorCount: problems.filter((problem) => problem.severity === 'error').length,
    rowCount: rows.length + emptyTanks.length,
  };
}

/** Returns the tanks with and without fish, in file order. */
export function listPlannedTanks({
  stocks,
  emptyTanks,
}: Pick<ImportPlan, 'stocks' | 'emptyTanks'>): PlannedTank[] {
  const tanks = stocks.flatMap((stock) => stock.tanks).concat(emptyTanks);
  return sortByNumberKey(tanks, ({ row }) => row.lineNumber);
}

/** Dead fish count too: usage is every fish that a protocol has covered. */
export function listProtocolEffects(state: LabState, plan: ImportPlan): ProtocolEffect[] {
  const stocksByProtocol = groupBy(plan.stocks, ({ fields }) => fields.protocolId ?? '');
  const newProtocols = plan.protocols.map((protocol) =>
    protocolSchema.parse({ ...protocol, kind: 'animalProtocol' }),
  );
  // One stock per protocol stands in for all that the plan adds to it.
  const totalStocks = [...stocksByProtocol.values()].map((stocks) => ({
    ...stockSchema.parse({ ...stocks[0].fields, origin: 'existing' }),
    initialCount: countFish(stocks.flatMap(({ rows }) => rows)),
  }));
  const nextState = putRows(state, 'stock', totalStocks);

  const protocols = [...state.protocol.getAll(), ...newProtocols].filter(({ id }) =>
    stocksByProtocol.has(id),
  );
  return sortByText(protocols, ({ title }) => title).map((protocol) => ({
    protocol,
    isNew: !state.protocol.get(protocol.id),
    previousCount: getProtocolUsage(state, protocol).usedCount,
    usage: getProtocolUsage(nextState, protocol),
  }));
}

import { compareStrings } from '../../search';
import type { LabState } from '../../state';
import { createProblem, type ParsedTable } from '../parsing/parseTable';
import { assignStockCodes } from './assignStockCodes';
import { groupRows } from './groupRows';
import type { ImportPlan } from './importPlan';
import { linkParents } from './linkParents';
import { planPositions } from './planPositions';
import { listPlannedTanks } from './planSummary';
import { RowMatcher } from './RowMatcher';
import type { ValueMappings } from './valueMappings';

function listNewRecords<Row extends { id: string }>(
  table: { get: (id: string) => unknown },
  records: readonly Row[],
): Row[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return [...recordsById.values()].filter(({ id }) => !table.get(id));
}

/** Works out what `table` adds to the lab when the user `userId` imports it. */
export function planImport(
  state: LabState,
  table: ParsedTable,
  mappings: ValueMappings,
  userId: string,
): ImportPlan {
  const matcher = new RowMatcher(state, table, mappings, userId);
  for (const group of groupRows(table.rows)) {
    if (group.rows[0].status === 'emptyTank') matcher.matchEmptyTank(group);
    else matcher.matchStock(group);
  }
  const { stocks, emptyTanks, existingRows } = matcher;

  const newTanks = listPlannedTanks(matcher).filter((tank) => !state.tank.get(tank.id));
  const positions = planPositions(state, newTanks);
  const codeProblems = assignStockCodes(state, stocks);
  const parentProblems = linkParents(state, stocks);
  const newRows = stocks.flatMap((stock) => stock.rows).concat(emptyTanks.map((tank) => tank.row));
  const valueProblems = newRows.flatMap((row) =>
    row.warnings.map((message) => createProblem('warning', row, message)),
  );

  const firstRows = stocks.map((stock) => stock.rows[0]);
  return {
    strains: listNewRecords(
      state.strain,
      firstRows.map((row) => matcher.resolveStrain(row.strainName)),
    ),
    protocols: listNewRecords(
      state.protocol,
      firstRows.flatMap((row) => mappings.protocols.get(row.protocol) ?? []),
    ),
    racks: positions.racks,
    stocks: stocks.sort((first, second) =>
      compareStrings(first.fields.birthDate, second.fields.birthDate),
    ),
    emptyTanks,
    existingRows,
    problems: table.problems
      .concat(matcher.problems, valueProblems, positions.problems, codeProblems, parentProblems)
      .sort(
        (first, second) =>
          compareStrings(first.severity, second.severity) || first.lineNumber - second.lineNumber,
      ),
  };
}

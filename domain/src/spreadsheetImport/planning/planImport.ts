import { forEachInBatches, sortByStringKey, type Checkpoint } from '../../collections';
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
export async function planImport(
  state: LabState,
  table: ParsedTable,
  mappings: ValueMappings,
  userId: string,
  checkpoint?: Checkpoint,
): Promise<ImportPlan> {
  const matcher = new RowMatcher(state, table, mappings, userId);
  const groups = await groupRows(table.rows, checkpoint);
  await forEachInBatches(groups, (group) => matcher.matchGroup(group), checkpoint);
  const { stocks, emptyTanks, existingRows } = matcher;

  const newTanks = listPlannedTanks(matcher).filter((tank) => !state.tank.get(tank.id));
  const positions = await planPositions(state, newTanks, checkpoint);
  const codeProblems = await assignStockCodes(state, stocks, checkpoint);
  const parentProblems = await linkParents(state, stocks, checkpoint);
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
    stocks: sortByStringKey(stocks, ({ fields }) => fields.birthDate),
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

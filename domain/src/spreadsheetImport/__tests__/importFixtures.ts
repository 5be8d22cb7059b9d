import {
  importBatch,
  listColumnValues,
  listImportBatches,
  parseTable,
  planImport,
  suggestColumns,
  suggestOwners,
  suggestProtocols,
} from '..';
import { findTankByLabel } from '../../integrity';
import { readSpreadsheet } from '../../spreadsheetReader';
import { getTankDetail } from '../../tanks';

export const TODAY = '2027-01-08';

export function readLines(lines) {
  const [table] = readSpreadsheet(Buffer.from(lines.join('\n'))).value;
  return { table, columns: suggestColumns(table.headers) };
}

export function parseLines(lines, settings = {}) {
  const { table, columns } = readLines(lines);
  return parseTable(table, { columns, dateOrder: 'dayFirst', ...settings }, TODAY);
}

/** Plans the admin's import of a CSV file, with every suggestion accepted. */
export async function planLines(lab, lines) {
  const { table, columns } = readLines(lines);
  const listSpellings = (index) => listColumnValues(table, index).map((value) => value.spelling);
  const mappings = {
    ownerIds: suggestOwners(lab.state, listSpellings(columns.owner)),
    protocols: suggestProtocols(lab.state, listSpellings(columns.protocol)),
  };
  return planImport(lab.state, await parseLines(lines), mappings, lab.admin.id);
}

export async function importLines(lab, lines) {
  const plan = await planLines(lab, lines);
  listImportBatches(plan).forEach((batch) => lab.runCommand(importBatch, batch));
  return plan;
}

export function getLabelledTank(lab, labelCode) {
  return getTankDetail(lab.state, findTankByLabel(lab.state, labelCode).id);
}

export function listMessages({ problems }) {
  return problems.map(({ lineNumber, message }) => `${lineNumber}: ${message}`);
}

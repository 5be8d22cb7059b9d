import { MAX_CODE_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../model';
import type { SheetRow } from '../importFile';
import {
  getCellText,
  getCellValue,
  parseCount,
  parseSlot,
  parseVolume,
  type Slot,
} from './cellValues';
import type { ColumnMapping, ImportField } from './columns';
import { isLiveStatus, isTankStatus, type RowStatus } from './statuses';

/** One row's values. A text that the row lacks is empty. */
export interface ImportRow {
  lineNumber: number;
  status: Exclude<RowStatus, 'ignored'>;
  labelCode: string;
  /** `strainName` and `birthDate` are empty only for an empty tank. */
  strainName: string;
  birthDate: string;
  deathDate: string;
  fishCount: number;
  femaleCount: number | null;
  maleCount: number | null;
  stockCode: string;
  genotype: string;
  femaleParent: string;
  maleParent: string;
  owner: string;
  protocol: string;
  notes: string;
  roomName: string;
  rackName: string;
  slot: Slot | undefined;
  volumeL: number | undefined;
  /** Name the values that the row is imported without. */
  warnings: string[];
}

export interface RowContext {
  columns: ColumnMapping;
  columnCount: number;
  today: string;
  /** The status of a row that has a death date and no status. */
  defaultDeadStatus: 'euthanized' | 'foundDead';
  findStatus: (spelling: string) => RowStatus | undefined;
  findDate: (text: string) => string | undefined;
}

/** Why a row cannot be imported. `message` is shown to the user. */
export class RowError extends Error {}

function readText(
  row: SheetRow,
  columnIndex: number | undefined,
  name: string,
  maxLength = MAX_NAME_LENGTH,
): string {
  return checkLength(getCellValue(row, columnIndex), name, maxLength);
}

function checkLength(text: string, name: string, maxLength: number): string {
  if (text.length > maxLength)
    throw new RowError(`${name} is longer than ${maxLength} characters.`);
  return text;
}

function readCount(row: SheetRow, columnIndex: number | undefined, name: string): number | null {
  const text = getCellValue(row, columnIndex);
  const count = text === '' ? null : parseCount(text);
  if (count === undefined)
    throw new RowError(`${name} “${text}” is not a whole number from 0 to 100,000.`);
  return count;
}

function readDate(text: string, name: string, { findDate, today }: RowContext): string {
  if (text === '') throw new RowError(`${name} is missing.`);
  const date = findDate(text);
  if (date === undefined)
    throw new RowError(`${name} “${text}” is not a valid date. Write it like 2026-06-28.`);
  if (date > today) throw new RowError(`${name} “${text}” is in the future.`);
  return date;
}

function readStatus(row: SheetRow, context: RowContext): RowStatus {
  const { columns } = context;
  const spelling = getCellValue(row, columns.status);
  const hasDeathDate = getCellValue(row, columns.deathDate) !== '';
  if (spelling === '') return hasDeathDate ? context.defaultDeadStatus : 'live';

  const status = context.findStatus(spelling);
  if (!status) throw new RowError(`Status “${spelling}” is not known. Choose what it means.`);
  if (hasDeathDate && isLiveStatus(status))
    throw new RowError(`Status is “${spelling}”, but the row has a death date.`);
  return status;
}

const NO_FISH = {
  status: 'emptyTank',
  strainName: '',
  birthDate: '',
  deathDate: '',
  fishCount: 0,
  femaleCount: null,
  maleCount: null,
} as const;

function readFish(
  row: SheetRow,
  status: ImportRow['status'],
  context: RowContext,
): Pick<ImportRow, keyof typeof NO_FISH | 'warnings'> {
  const { columns } = context;
  const femaleCount = readCount(row, columns.femaleCount, 'Female count');
  const maleCount = readCount(row, columns.maleCount, 'Male count');
  const sexedCount = femaleCount === null ? maleCount : femaleCount + (maleCount ?? 0);
  const fishCount = readCount(row, columns.fishCount, 'Fish count') ?? sexedCount;
  // Not `getCellValue`: NA is the name of a strain.
  const strainName = checkLength(getCellText(row, columns.strainName), 'Strain', MAX_NAME_LENGTH);

  if (status === 'emptyTank' && fishCount)
    throw new RowError(`The tank is marked as empty, but its fish count is ${fishCount}.`);
  if (status === 'emptyTank' || (strainName === '' && fishCount === 0))
    return { ...NO_FISH, warnings: [] };
  if (strainName === '') throw new RowError('Strain is missing.');

  const birthDate = readDate(getCellText(row, columns.birthDate), 'Birth date', context);
  const deathText = getCellValue(row, columns.deathDate);
  const deathDate = deathText && readDate(deathText, 'Death date', context);
  if (deathDate && deathDate < birthDate)
    throw new RowError(`Death date “${deathText}” is before the birth date.`);
  if (fishCount === null && isLiveStatus(status)) throw new RowError('Fish count is missing.');

  return {
    status: fishCount ? status : 'removed',
    strainName,
    birthDate,
    deathDate,
    fishCount: fishCount ?? 0,
    femaleCount,
    maleCount,
    warnings:
      fishCount === null ? ['Fish count is missing, so the stock is archived with 0 fish.'] : [],
  };
}

function readTank(
  row: SheetRow,
  columns: ColumnMapping,
): Pick<ImportRow, 'slot' | 'volumeL' | 'warnings'> {
  const getValue = (field: ImportField) => getCellValue(row, columns[field]);
  const positionText = getValue('position');
  const volumeText = getValue('volume');
  const slot = parseSlot(positionText) ?? parseSlot(`${getValue('shelf')}-${positionText}`);
  const volumeL = volumeText === '' ? undefined : parseVolume(volumeText);

  const warnings = [];
  if (positionText !== '' && !slot)
    warnings.push(
      `Position “${positionText}” is not a slot from A1 to T30, so the tank gets no position.`,
    );
  if (volumeText !== '' && volumeL === undefined)
    warnings.push(`Volume “${volumeText}” is not in litres, so the tank gets the usual volume.`);
  return { slot, volumeL, warnings };
}

/** Returns undefined for a row whose status is `ignored`. Throws a `RowError`. */
export function parseRow(row: SheetRow, context: RowContext): ImportRow | undefined {
  const { columns, columnCount } = context;
  if (row.cells.slice(columnCount).some((cell) => cell !== ''))
    throw new RowError(
      'The row has more cells than the header. Put quotation marks around a value that contains the separator.',
    );
  const status = readStatus(row, context);
  if (status === 'ignored') return undefined;

  const fish = readFish(row, status, context);
  const tank = readTank(row, isTankStatus(fish.status) ? columns : {});
  const notes = columns.notes === undefined ? '' : (row.cells[columns.notes] ?? '');
  return {
    lineNumber: row.lineNumber,
    labelCode: readText(row, columns.labelCode, 'Label', MAX_CODE_LENGTH),
    stockCode: readText(row, columns.stockCode, 'Stock code', MAX_CODE_LENGTH),
    genotype: readText(row, columns.genotype, 'Genotype'),
    femaleParent: readText(row, columns.femaleParent, 'Female parent'),
    maleParent: readText(row, columns.maleParent, 'Male parent'),
    owner: readText(row, columns.owner, 'Owner'),
    protocol: readText(row, columns.protocol, 'Protocol'),
    roomName: readText(row, columns.roomName, 'Room'),
    rackName: readText(row, columns.rackName, 'Rack'),
    notes: checkLength(notes, 'The note', MAX_NOTES_LENGTH),
    ...fish,
    ...tank,
    warnings: [...fish.warnings, ...tank.warnings],
  };
}

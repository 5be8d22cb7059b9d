import { normalizeSearchText } from '../../search';

/** The headers that each field is known by, the most specific first. */
const HEADER_NAMES = {
  labelCode:
    'label, tank label, label code, barcode, tuid, tank id, tank code, tank no, tank name, tank, id',
  strainName:
    'strain, strain name, line, line name, fish line, fish strain, strain line, line strain, locus 1 allele 1, stock name, transgene, allele, genotype, name',
  birthDate:
    'birth date, date of birth, dob, birthday, born, born on, date born, birth, fertilization date, fertilisation date, date of fertilization, date of fertilisation, fertilized, dof, spawn date, spawned, hatch date, date',
  fishCount:
    'fish count, current count, fish, total fish, no fish, no of fish, count, total, quantity, qty, no of animals, animals, fish no, amount, n, no',
  femaleCount: 'females, female, female count, no females, no of females, f, ♀',
  maleCount: 'males, male, male count, no males, no of males, m, ♂',
  status: 'status, state, tank status, stock status, fish status, alive, active, dead, euthanized',
  deathDate:
    'death date, date of death, dod, date euthanized, date euthanised, euthanasia date, euthanized on, date died, died, date culled, cull date, sac date, termination date',
  stockCode: 'stock code, stock, stock id, stock no, batch, batch id, clutch, clutch id',
  genotype: 'genotype, zygosity',
  femaleParent: 'female parent, mother, mother id, mother stock, dam, maternal stock, maternal id',
  maleParent: 'male parent, father, father id, father stock, sire, paternal stock, paternal id',
  owner: 'owner, owner name, researcher, user, responsible, investigator, contact, pi',
  protocol:
    'protocol, protocol no, protocol id, animal protocol, iacuc, iacuc no, iacuc protocol, aup, licence, license, ppl',
  roomName: 'room, room name, room no',
  rackName: 'rack, rack name, rack no, rack id',
  shelf: 'shelf, rack row, row',
  position: 'position, tank position, pos, slot, column, col, location',
  volume: 'volume, volume l, tank volume, tank size, size, litres, liters',
  notes: 'notes, note, comments, comment, remarks, description',
};

export type ImportField = keyof typeof HEADER_NAMES;
const IMPORT_FIELDS = Object.keys(HEADER_NAMES) as ImportField[];

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** Reduces `No. of Fish (adults)`, `# of fish` and `number_of_fish` to one key. */
function getHeaderKey(header: string): string {
  return normalizeSearchText(header)
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/#|number|\bnum|\bnr\b/g, 'no')
    .replace(/[^a-z0-9♀♂]/g, '');
}

const FIELD_KEYS = IMPORT_FIELDS.map((field) => ({
  field,
  keys: HEADER_NAMES[field].replaceAll(' ', '').split(','),
}));

export function suggestColumns(headers: readonly string[]): ColumnMapping {
  const unusedKeys = headers.map(getHeaderKey);
  const columns: ColumnMapping = {};
  for (const { field, keys } of FIELD_KEYS) {
    const columnIndex = keys.map((key) => unusedKeys.indexOf(key)).find((index) => index >= 0);
    if (columnIndex === undefined) continue;
    columns[field] = columnIndex;
    unusedKeys[columnIndex] = '';
  }
  return columns;
}

export function findColumnField(columns: ColumnMapping, columnIndex: number): ImportField | null {
  return IMPORT_FIELDS.find((field) => columns[field] === columnIndex) ?? null;
}

/** Makes `columnIndex` the only column of `field`. A null `field` leaves the column out. */
export function assignColumn(
  columns: ColumnMapping,
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const otherEntries = Object.entries(columns).filter(([, index]) => index !== columnIndex);
  return { ...Object.fromEntries(otherEntries), ...(field && { [field]: columnIndex }) };
}

/** Says which required columns `columns` lacks; undefined if it has them all. */
export function describeMissingColumns(columns: ColumnMapping): string | undefined {
  const countColumn = columns.fishCount ?? columns.femaleCount ?? columns.maleCount;
  const names = [
    columns.strainName === undefined && 'the strain',
    columns.birthDate === undefined && 'the birth date',
    countColumn === undefined && 'the number of fish',
  ].filter(Boolean);
  return names.length === 0 ? undefined : `No column holds ${names.join(' or ')}.`;
}

import { assignColumn, describeMissingColumns, suggestColumns, suggestStatus } from '..';
import { listMessages, parseLines } from './importFixtures';

const HEADER = 'Tank;Strain;Born;Fish;Status;Death date';

describe('columns', () => {
  it('recognizes headers whatever their case, punctuation and units', () => {
    expect(
      suggestColumns(['TANK #', 'fish_line', 'D.O.B.', 'Number of fish', 'Volume [l]', 'Age']),
    ).toEqual({
      labelCode: 0,
      strainName: 1,
      birthDate: 2,
      fishCount: 3,
      volume: 4,
    });
  });

  it('takes Genotype for the strain only if no column names the strain', () => {
    expect(suggestColumns(['Genotype'])).toEqual({ strainName: 0 });
    expect(suggestColumns(['Genotype', 'Line'])).toEqual({ genotype: 0, strainName: 1 });
  });

  it('moves a field to the column that it is assigned to', () => {
    expect(assignColumn({ strainName: 0, notes: 1 }, 1, 'strainName')).toEqual({ strainName: 1 });
  });

  it('names the required columns that are missing', () => {
    expect(describeMissingColumns({ maleCount: 0 })).toBe(
      'No column holds the strain or the birth date.',
    );
  });
});

describe('statuses', () => {
  it.each([
    ['Adult', 'live'],
    ['Juvenile (under 90 d)', 'live'],
    ['ACTIVE', 'live'],
    ['Inactive', 'removed'],
    ['Adult, euthanised', 'euthanized'],
    ['Dead', 'foundDead'],
    ['Not active', undefined],
    ['To be euthanized', undefined],
  ])('suggests for %s the status %s', (spelling, expectedStatus) => {
    expect(suggestStatus(spelling)).toBe(expectedStatus);
  });

  it('prefers the chosen status to the suggested one', async () => {
    const statuses = new Map([['Retired', 'live']]);

    expect(
      (await parseLines([HEADER, '1;AB;2026-03-14;5;Retired'], { statuses })).rows[0].status,
    ).toBe('live');
  });

  it.each([
    ['a death date', '1;AB;2026-03-14;5;;2026-09-01', 'foundDead'],
    ['no fish', '1;AB;2026-03-14;0;Active', 'removed'],
    ['no strain and no fish', '1;;;0', 'emptyTank'],
    ['placeholders', '1;NA;2026-03-14;5;-;n/a', 'live'],
  ])('derives the status of a row with %s', async (_name, line, expectedStatus) => {
    expect((await parseLines([HEADER, line])).rows[0].status).toBe(expectedStatus);
  });
});

describe('values', () => {
  it.each([
    ['12.0', 12],
    ['1,200', 1200],
    ['1.200', 1200],
    ['1 200', 1200],
    ['8 fish', 8],
    ['1.20E+01', 12],
    ['１２', 12],
  ])('reads the count %s', async (text, expectedCount) => {
    expect((await parseLines([HEADER, `1;AB;2026-03-14;${text};;`])).rows[0].fishCount).toBe(
      expectedCount,
    );
  });

  it.each([
    ['3,5', 3.5],
    ['1.8L', 1.8],
    ['800 mL', 0.8],
  ])('reads the volume %s', async (text, expectedVolume) => {
    expect(
      (await parseLines(['Strain;Born;Fish;Volume', `AB;2026-03-14;5;${text}`])).rows[0].volumeL,
    ).toBe(expectedVolume);
  });

  it('adds the sexes up if the total is missing', async () => {
    expect(
      (await parseLines(['Strain;Born;Females;Males', 'AB;2026-03-14;5;3'])).rows[0].fishCount,
    ).toBe(8);
  });

  it('joins a shelf column and a slot column', async () => {
    expect(
      (await parseLines(['Strain;Born;Fish;Shelf;Slot', 'AB;2026-03-14;5;c;04'])).rows[0].slot,
    ).toEqual({ row: 3, col: 4 });
  });
});

describe('errors', () => {
  it.each([
    ['1;;2026-03-14;5', 'Strain is missing.'],
    ['1;AB;;5', 'Birth date is missing.'],
    ['1;AB;2026-04-31;5', 'Birth date “2026-04-31” is not a valid date.'],
    ['1;AB;2027-01-09;5', 'Birth date “2027-01-09” is in the future.'],
    ['1;AB;2026-03-14;', 'Fish count is missing.'],
    ['1;AB;2026-03-14;2.5', 'Fish count “2.5” is not a whole number'],
    ['1;AB;2026-03-14;12.000', 'Fish count “12.000” is not a whole number'],
    ['1;AB;2026-03-14;5;On loan', 'Status “On loan” is not known.'],
    ['1;AB;2026-03-14;5;Active;2026-09-01', 'Status is “Active”, but the row has a death date.'],
    ['1;AB;2026-03-14;5;Dead;2026-03-13', 'Death date “2026-03-13” is before the birth date.'],
    ['1;AB;2026-03-14;5;Empty', 'The tank is marked as empty, but its fish count is 5.'],
    ['1;AB;2026-03-14;5;;;x', 'The row has more cells than the header.'],
    [`${'1'.repeat(41)};AB;2026-03-14;5`, 'Label is longer than 40 characters.'],
  ])('leaves out the row %s', async (line, expectedMessage) => {
    const table = await parseLines([HEADER, line]);

    expect(table.rows).toEqual([]);
    expect(listMessages(table)).toEqual([expect.stringContaining(`2: ${expectedMessage}`)]);
  });

  it('leaves out the second live row with a label', async () => {
    const table = await parseLines([HEADER, 'K1;AB;2026-03-14;5', 'k1;TU;2026-03-14;5']);

    expect(listMessages(table)).toEqual(['3: Label “k1” is already used on line 2.']);
  });

  it('lets a live row reuse the label of a dead row', async () => {
    expect(
      (await parseLines([HEADER, 'K1;AB;2025-03-14;5;Dead', 'K1;TU;2026-03-14;5'])).rows,
    ).toHaveLength(2);
  });
});

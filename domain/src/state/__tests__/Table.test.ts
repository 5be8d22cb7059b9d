import fc from 'fast-check';

import { Table } from '..';

const TAGS = [...'abcdefghijklmnopqrst'];
const IDS = Array.from({ length: 60 }, (_value, index) => `row${index}`);
const byTag = (row) => row.tags;
const sortById = (rows) => [...rows].sort((first, second) => (first.id < second.id ? -1 : 1));
const joinIds = (rows) =>
  sortById(rows)
    .map((row) => row.id)
    .join();

const rowArbitrary = fc.noBias(
  fc.record({
    id: fc.constantFrom(...IDS),
    tags: fc.array(fc.constantFrom(...TAGS), { maxLength: 3 }),
    deleted: fc.boolean(),
  }),
);
// A small batch updates the lookups, and a large one drops them. Each extends any earlier version.
const batchesArbitrary = fc.array(
  fc.record({
    parentIndex: fc.nat(),
    rows: fc.oneof(
      fc.array(rowArbitrary, { maxLength: 3 }),
      fc.array(rowArbitrary, { maxLength: 40, size: 'max' }),
    ),
  }),
  { maxLength: 12, size: 'max' },
);

/** Checks every version of a table, after all the writes, against a Map with the same writes. */
function assertEachVersion(checkVersion) {
  const checkBatches = (batches) => {
    const versions = [{ table: Table.createEmpty(), map: new Map() }];
    for (const { parentIndex, rows } of batches) {
      const { table, map } = versions[parentIndex % versions.length];
      table.findBy(byTag, 'a');
      versions.push({
        table: table.put(rows),
        map: new Map([...map, ...rows.map((row) => [row.id, row])]),
      });
    }
    versions.forEach(({ table, map }) =>
      checkVersion({
        table,
        map,
        undeletedRows: sortById(map.values()).filter((row) => !row.deleted),
      }),
    );
  };
  fc.assert(fc.property(batchesArbitrary, checkBatches), { numRuns: 50 });
}

it('gets the last row written under an ID, deleted or not', () => {
  assertEachVersion(({ table, map }) => {
    expect(IDS.map((id) => table.get(id))).toEqual(IDS.map((id) => map.get(id)));
  });
});

it('lists each undeleted row once', () => {
  assertEachVersion(({ table, undeletedRows }) => {
    expect(sortById(table.getAll())).toEqual(undeletedRows);
  });
});

it('finds the undeleted rows of an index key', () => {
  assertEachVersion(({ table, undeletedRows }) => {
    expect(TAGS.map((tag) => sortById(table.findBy(byTag, tag)))).toEqual(
      TAGS.map((tag) => undeletedRows.filter((row) => row.tags.includes(tag))),
    );
  });
});

it('finds the rows that share an index key', () => {
  assertEachVersion(({ table, undeletedRows }) => {
    const expected = TAGS.map((tag) =>
      undeletedRows.filter((row) => row.tags.includes(tag)),
    ).filter((rows) => rows.length > 1);
    expect(table.findDuplicates(byTag).map(joinIds).sort()).toEqual(expected.map(joinIds).sort());
  });
});

it('finds the last row of each key of an ordered index', () => {
  const orderedByTag = {
    getKeys: byTag,
    compare: (first, second) => (first.id < second.id ? -1 : 1),
  };

  assertEachVersion(({ table }) => {
    const expectedRows = TAGS.map((tag) => sortById(table.findBy(byTag, tag)).at(-1));
    expect(TAGS.map((tag) => table.findLastBy(orderedByTag, tag))).toEqual(expectedRows);
  });
});

import {
  createReportTable,
  getReportColumn,
  getReportTotals,
  listReportRows,
  sortReportRows,
} from '..';
import { renderCsv } from '../../exports';
import { clearTankPositions } from '../../spreadsheetImport';
import { moveFish, recountFish } from '../../tanks';
import { TestLab } from '../../testing';

const REPORT_TYPES = ['tank', 'stock', 'strain'];

function listRows(lab, type, filter = {}) {
  return listReportRows(
    lab.state,
    type,
    { minAgeDays: null, maxAgeDays: null, ownerId: null, ...filter },
    lab.getDate(),
  );
}

/** Returns the values of one column, sorted by that column. */
function listValues(lab, type, columnId, { isDescending = false, ...filter } = {}) {
  const rows = sortReportRows(lab.state, listRows(lab, type, filter), { columnId, isDescending });
  return rows.map((row) => getReportColumn(columnId).getValue(row, lab.state));
}

function addUnassignedStock(lab, initialCount) {
  const strainId = lab.addStrain('AB').id;
  lab.insertRecord('stock', {
    strainId,
    ownerId: lab.member.id,
    birthDate: lab.getDate(-5),
    origin: 'existing',
    initialCount,
  });
}

function addSplitStock(lab) {
  const { tank, stock } = lab.addStockedTank({ count: 10 });
  const target = { tankId: lab.addTank().id };
  lab.runCommand(moveFish, { stockId: stock.id, tankId: tank.id, count: 4, target });
}

describe.each(REPORT_TYPES)('%s report', (type) => {
  it('includes both age boundaries', () => {
    const lab = new TestLab();
    [29, 30, 120, 121].forEach((ageDays) =>
      lab.addStockedTank({ ageDays, strainName: `line ${ageDays}` }),
    );

    expect(listValues(lab, type, 'age', { minAgeDays: 30, maxAgeDays: 120 })).toEqual([30, 120]);
  });

  it('combines both age boundaries with an owner', () => {
    const lab = new TestLab();
    for (const ageDays of [29, 30, 120, 121]) {
      const strainName = `line ${ageDays}`;
      lab.addStockedTank({ ageDays, strainName, count: ageDays, ownerId: lab.member.id });
      lab.addStockedTank({ ageDays, strainName, count: 1, ownerId: lab.otherMember.id });
    }

    const filter = { minAgeDays: 30, maxAgeDays: 120, ownerId: lab.member.id };

    expect(listValues(lab, type, 'fishCount', filter)).toEqual([30, 120]);
  });

  it('counts split stocks and fish without a tank once', () => {
    const lab = new TestLab();
    addSplitStock(lab);
    addUnassignedStock(lab, 7);

    expect(getReportTotals(listRows(lab, type))).toEqual({
      fishCount: 17,
      unassignedCount: 7,
      tankCount: 2,
    });
  });
});

it('treats a maximum age of 0 as a limit', () => {
  const lab = new TestLab();
  [0, 1].forEach((ageDays) => lab.addStockedTank({ ageDays }));

  expect(listValues(lab, 'stock', 'age', { maxAgeDays: 0 })).toEqual([0]);
});

it('omits archived stocks', () => {
  const lab = new TestLab();
  const { tank, stock } = lab.addStockedTank();
  lab.runCommand(recountFish, { stockId: stock.id, tankId: tank.id, count: 0 });

  expect(listRows(lab, 'stock')).toEqual([]);
});

it('lists fish without a tank in a last row of the tank report', () => {
  const lab = new TestLab();
  addUnassignedStock(lab, 7);
  addSplitStock(lab);

  expect(listValues(lab, 'tank', 'location')).toEqual(['Rack 1 · A1', 'Rack 1 · A2', 'No tank']);
});

it.each([
  ['tank', 'location', 'No position'],
  ['stock', 'tanks', 'No position · K1'],
])('names a tank without a position once in the %s report', (type, columnId, expectedText) => {
  const lab = new TestLab();
  const { tank } = lab.addStockedTank({ tank: { labelCode: 'K1' } });
  lab.runCommand(clearTankPositions, { placements: [{ tankId: tank.id }] });

  expect(listValues(lab, type, columnId)).toEqual([expectedText]);
});

it('adds the room to a rack whose name another room also has', () => {
  const lab = new TestLab();
  lab.addStockedTank();
  lab.addRack({ name: 'Rack 1', room: { name: 'Nursery' } });

  expect(listValues(lab, 'stock', 'tanks')).toEqual(['Rack 1 (Fish room) · A1']);
});

it("groups a stock's tanks by rack", () => {
  const lab = new TestLab();
  addSplitStock(lab);

  expect(listValues(lab, 'stock', 'tanks')).toEqual(['Rack 1 · A1, A2']);
});

it("sums a strain's stocks in one row", async () => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays: 90, count: 5, ownerId: lab.otherMember.id });
  lab.addStockedTank({ ageDays: 400, count: 6 });
  lab.addStockedTank({ ageDays: 20, count: 7 });

  expect((await createReportTable(lab.state, 'strain', listRows(lab, 'strain'))).rows).toEqual([
    ['AB', '', 3, 3, 18, 20, 400, 'Researcher One, Researcher Two'],
  ]);
});

it('sorts locations rack by rack', () => {
  const lab = new TestLab();
  const [firstRack, secondRack] = [lab.addRack(), lab.addRack()];
  lab.addStockedTank({ tank: { position: { rackId: secondRack.id, row: 1, col: 1 } } });
  lab.addStockedTank({ tank: { position: { rackId: firstRack.id, row: 2, col: 1 } } });

  expect(listValues(lab, 'tank', 'location')).toEqual(['Rack 1 · B1', 'Rack 2 · A1']);
});

it('totals the stocks, tanks and fish of an export', async () => {
  const lab = new TestLab();
  addSplitStock(lab);
  lab.addStockedTank({ strainName: 'casper', count: 7 });

  const { totals } = await createReportTable(lab.state, 'strain', listRows(lab, 'strain'));

  expect(totals).toEqual(['Total', null, 2, 3, 17, null, null, null]);
});

it('sorts text in natural order', () => {
  const lab = new TestLab();
  ['T10', 't9', 'T2'].forEach((labelCode) => lab.addStockedTank({ tank: { labelCode } }));

  expect(listValues(lab, 'tank', 'label')).toEqual(['T2', 't9', 'T10']);
});

it('sorts numbers in descending order', () => {
  const lab = new TestLab();
  [9, 100, 20].forEach((count) => lab.addStockedTank({ count }));

  expect(listValues(lab, 'tank', 'fishCount', { isDescending: true })).toEqual([100, 20, 9]);
});

it.each([false, true])('orders ties by stock code when isDescending is %s', (isDescending) => {
  const lab = new TestLab();
  ['S2', 'S3', 'S1'].forEach((code) => lab.addStockedTank({ code }));

  const rows = sortReportRows(lab.state, listRows(lab, 'tank'), { columnId: 'age', isDescending });

  expect(rows.map(({ stock }) => stock.code)).toEqual(['S1', 'S2', 'S3']);
});

it('reports a count that changed after the last report', () => {
  const lab = new TestLab();
  const { tank, stock } = lab.addStockedTank({ count: 10 });
  listRows(lab, 'tank');

  lab.runCommand(recountFish, { stockId: stock.id, tankId: tank.id, count: 7 });

  expect(listValues(lab, 'tank', 'fishCount')).toEqual([7]);
});

it('reports the new age of unchanged records after midnight', () => {
  const lab = new TestLab();
  lab.addStockedTank({ ageDays: 10 });
  listRows(lab, 'tank');

  lab.advanceClock(24 * 60);

  expect(listValues(lab, 'tank', 'age')).toEqual([11]);
});

it('exports the tank report as one header row and one row per tank', async () => {
  const lab = new TestLab();
  lab.addStockedTank({
    code: 'S1',
    birthDate: '2026-12-09',
    genotype: 'het',
    notes: 'GFP+',
    femaleCount: 6,
    maleCount: 4,
  });

  const csv = await renderCsv([await createReportTable(lab.state, 'tank', listRows(lab, 'tank'))]);

  expect(csv.trim().split('\r\n')).toEqual([
    'Label,Room,Rack,Position,Strain,Stock,Genotype,Birth date,Age (days),Fish,Females,Males,Volume (L),Owner,Protocol,State,Notes',
    'T-0001,Fish room,Rack 1,A1,AB,S1,het,2026-12-09,30,10,6,4,3.5,Researcher One,,Active,GFP+',
  ]);
});

import { importBatch, listImportBatches } from '..';
import { renderCsv } from '../../exports';
import { createReportTable, listReportRows } from '../../reports';
import { deleteStock } from '../../stocks';
import { editStrain } from '../../strains';
import { moveFish, relabelTank, setQuarantine } from '../../tanks';
import { TestLab } from '../../testing';
import { getLabelledTank, importLines, listMessages, planLines, TODAY } from './importFixtures';

const HEADER = 'Tank,Strain,Born,Fish,Status,Position,Protocol,Stock';

describe('importing again', () => {
  const LINES = [
    HEADER,
    'K1,AB,2026-03-14,5,Active,A1,P-1',
    'K2,AB,2025-03-14,5,Dead',
    ',AB,2026-03-14,5,Active',
    ',AB,2026-03-14,5,Active',
    ',AB,2025-03-14,5,Dead',
    'K3,,,,Empty',
  ];

  it('keeps two identical rows as two stocks', async () => {
    const lab = new TestLab();

    await importLines(lab, LINES);

    expect(lab.state.stock.getAll()).toHaveLength(5);
  });

  it('derives the stock IDs that version 0.1.0 stored', async () => {
    const lines = [HEADER, ',AB,2026-03-14,5', 'K1,AB,2026-03-14,5', 'K2,AB,2026-03-14,5,,,,S1'];

    const { stocks } = await planLines(new TestLab(), lines);

    expect(stocks.map(({ fields }) => fields.id)).toEqual([
      '55b59905-053a-379c-8033-a37385a726ed',
      '089344a3-6541-3d82-8008-cc82aa716b75',
      'c037cbe6-3c51-3389-81b7-fafe1a84175e',
    ]);
  });

  it('finds nothing to add, in whatever order the rows are', async () => {
    const lab = new TestLab();
    await importLines(lab, LINES);

    const plan = await planLines(lab, [HEADER, ...LINES.slice(1).reverse()]);

    expect(listImportBatches(plan)).toEqual([]);
    expect(plan.existingRows).toHaveLength(6);
  });

  it('recognizes its records after they were renamed', async () => {
    const lab = new TestLab();
    await importLines(lab, LINES);
    const { tank, contents } = getLabelledTank(lab, 'K1');
    lab.runCommand(relabelTank, { tankId: tank.id, labelCode: 'NEW' });
    lab.runCommand(editStrain, { strainId: contents.strain.id, name: 'AB wild type' });

    expect(listImportBatches(await planLines(lab, LINES))).toEqual([]);
  });

  it('adds only the rest after an interruption', async () => {
    const lab = new TestLab();
    const lines = [HEADER, ...Array(80).fill(LINES[3]), ...Array(130).fill(LINES[5])];
    const [strainBatch, stockBatch] = listImportBatches(await planLines(lab, lines));
    [strainBatch, stockBatch].forEach((batch) => lab.runCommand(importBatch, batch));

    const plan = await importLines(lab, lines);

    expect(plan.existingRows).toHaveLength(stockBatch.stocks.length);
    expect(lab.state.stock.getAll()).toHaveLength(210);
  });

  it('saves nothing for a batch that another device imported after the review', async () => {
    const lab = new TestLab();
    const batches = listImportBatches(await importLines(lab, LINES));

    expect(batches.flatMap((batch) => lab.prepareCommand(importBatch, batch).changeSets)).toEqual(
      [],
    );
  });

  it('adds only the row that was corrected', async () => {
    const lab = new TestLab();
    await importLines(lab, [HEADER, ',AB,2026-03-14,many', ',AB,2026-03-14,5']);

    await importLines(lab, [HEADER, ',AB,2026-03-14,20', ',AB,2026-03-14,5']);

    expect(lab.state.stock.getAll().map((stock) => stock.currentCount)).toEqual([5, 20]);
  });

  it('imports every tank of a stock after one of its rows was corrected', async () => {
    const lab = new TestLab();
    await importLines(lab, [HEADER, 'K1,AB,2026-03-14,5,,,,S1', 'K2,AB,2026-03-14,many,,,,S1']);

    await importLines(lab, [HEADER, 'K1,AB,2026-03-14,5,,,,S1', 'K2,AB,2026-03-14,7,,,,S1']);

    expect(lab.state.stock.getAll()).toMatchObject([{ code: 'S1', currentCount: 12 }]);
  });

  it('leaves out a whole stock if one of its tanks holds other fish', async () => {
    const lab = new TestLab();
    lab.addStockedTank({ strainName: 'casper', tank: { labelCode: 'K2' } });

    const plan = await planLines(lab, [
      HEADER,
      'K1,AB,2026-03-14,5,,,,S1',
      'K2,AB,2026-03-14,7,,,,S1',
    ]);

    expect(plan.stocks).toEqual([]);
    expect(listMessages(plan)[0]).toBe(
      '2: The rows of stock “S1” are imported together. Correct line 3 first.',
    );
  });

  it('reports a new row of a stock that is already imported', async () => {
    const lab = new TestLab();
    const lines = [HEADER, 'K1,AB,2026-03-14,5,,,,S1'];
    await importLines(lab, lines);

    const plan = await planLines(lab, [...lines, 'K2,AB,2026-03-14,7,,,,S1']);

    expect(listMessages(plan)[1]).toContain(
      '3: Stock S1 is already in the lab with 5 fish, and the file says 12.',
    );
  });

  it('imports a row again after its stock was deleted', async () => {
    const lab = new TestLab();
    await importLines(lab, LINES);
    lab.runCommand(deleteStock, { stockId: getLabelledTank(lab, 'K1').tank.stockId });

    await importLines(lab, LINES);

    expect(getLabelledTank(lab, 'K1').contents.assignment.count).toBe(5);
  });
});

describe('the Tank report', () => {
  async function exportTankReport({ state }) {
    const rows = listReportRows(
      state,
      'tank',
      { minAgeDays: null, maxAgeDays: null, ownerId: null },
      TODAY,
    );
    return renderCsv([await createReportTable(state, 'tank', rows)]);
  }

  function createSourceLab() {
    const lab = new TestLab();
    const protocol = lab.insertRecord('protocol', { title: 'AUP 25-14', kind: 'animalProtocol' });
    const nursery = lab.addRack({ name: 'Rack 1', room: { name: 'Nursery' } });
    lab.addStockedTank({
      strainName: '-3.5ubb:EGFP',
      genotype: '+/-',
      notes: 'Said "shy",\nnot bleached',
    });
    const { tank } = lab.addStockedTank({
      strainName: 'Tg(β-actin:GFP); nacre',
      protocolId: protocol.id,
      femaleCount: 6,
      maleCount: 4,
      tank: { labelCode: '007', volumeL: 8 },
    });
    const annex = lab.addRack({ name: nursery.name, room: { name: 'Annex' } });
    lab.runCommand(moveFish, {
      tankId: tank.id,
      count: 3,
      femaleCount: 3,
      target: { position: { rackId: annex.id, row: 3, col: 4 } },
    });
    lab.runCommand(setQuarantine, { tankId: tank.id, isQuarantined: true });
    return lab;
  }

  it('imports into an empty lab, whose report is then the same', async () => {
    const report = await exportTankReport(createSourceLab());
    const lab = new TestLab();

    const plan = await importLines(lab, [report]);

    expect(plan.problems).toEqual([]);
    expect((await exportTankReport(lab)).split('\r\n').sort()).toEqual(report.split('\r\n').sort());
  });

  it('adds nothing to the lab that exported it', async () => {
    const lab = createSourceLab();

    const plan = await planLines(lab, [await exportTankReport(lab)]);

    expect(listImportBatches(plan)).toEqual([]);
    expect(plan.existingRows).toHaveLength(3);
  });
});

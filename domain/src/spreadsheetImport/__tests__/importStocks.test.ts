import { listProtocolEffects, suggestOwners } from '..';
import { findDiscrepancies } from '../../attention';
import { listLiveStocks } from '../../counts';
import { getProtocolUsage } from '../../protocols';
import { retireTank } from '../../tanks';
import { TestLab } from '../../testing';
import { getLabelledTank, importLines, listMessages, planLines } from './importFixtures';

let lab;
beforeEach(() => {
  lab = new TestLab({ timeZone: 'America/New_York' });
});

const getStock = (labelCode) => getLabelledTank(lab, labelCode).contents.stock;

describe('live rows', () => {
  it('creates a tank and a stock with the values of the row', async () => {
    await importLines(lab, [
      'Tank,Strain,Born,Fish,Females,Males,Volume,Genotype,Notes,Status',
      'K1,AB,2026-03-14,12,7,4,8,het,Shy,Quarantine',
    ]);

    expect(getLabelledTank(lab, 'K1')).toMatchObject({
      tank: { volumeL: 8, state: 'quarantine', rackId: null },
      contents: {
        strain: { name: 'AB' },
        stock: { birthDate: '2026-03-14', origin: 'existing', genotype: 'het', notes: 'Shy' },
        assignment: { count: 12, femaleCount: 7, maleCount: 4 },
      },
    });
  });

  it('gives similar spellings one strain, the lab’s if it has one', async () => {
    lab.addStrain('Tübingen');

    await importLines(lab, [
      'Strain,Born,Fish',
      'tubingen,2026-03-14,1',
      'Casper,2026-03-14,1',
      'casper,2026-03-14,1',
    ]);

    expect(lab.state.strain.getAll().map(({ name }) => name)).toEqual(['Tübingen', 'Casper']);
  });

  it('gives a row without a label a new one', async () => {
    await importLines(lab, ['Strain,Born,Fish', 'AB,2026-03-14,5']);

    expect(lab.state.tank.getAll()[0].labelCode).toMatch(/^T-\w{7}$/);
  });

  it('puts the fish in the lab’s empty tank with their label', async () => {
    const tank = lab.addTank({ labelCode: 'K1' });

    await importLines(lab, ['Tank,Strain,Born,Fish,Status', 'k1,AB,2026-03-14,5,Quarantine']);

    expect(lab.getRow('tank', tank.id)).toMatchObject({
      stockId: expect.any(String),
      state: 'quarantine',
    });
  });

  it('returns a retired tank with the row’s label to service', async () => {
    const tank = lab.addTank({ labelCode: 'K1' });
    lab.runCommand(retireTank, { tankId: tank.id });

    await importLines(lab, ['Tank,Strain,Born,Fish', 'K1,AB,2026-03-14,5']);

    expect(getLabelledTank(lab, 'K1')).toMatchObject({
      tank: { id: tank.id, state: 'active' },
      contents: { assignment: { count: 5 } },
    });
  });

  it('leaves out a row whose tank holds other fish', async () => {
    lab.addStockedTank({ code: 'S-9', tank: { labelCode: 'K1' } });

    const plan = await importLines(lab, ['Tank,Strain,Born,Fish', 'K1,TU,2026-03-14,5']);

    expect(listMessages(plan)).toEqual(['2: Tank “K1” already holds other fish: stock S-9.']);
    expect(lab.state.stock.getAll()).toHaveLength(1);
  });
});

describe('stock codes', () => {
  const HEADER = 'Tank,Stock,Strain,Born,Fish,Status';

  it('groups the live and the archived rows of a code into one stock', async () => {
    await importLines(lab, [
      HEADER,
      'K1,S1,AB,2026-03-14,5',
      'K2,s1,AB,2026-03-14,7',
      'K3,S1,AB,2026-03-14,2,Shipped',
      'K4,S1,AB,2026-03-14,3,Dead',
    ]);

    expect(lab.state.stock.getAll()).toMatchObject([
      { code: 'S1', initialCount: 17, currentCount: 12, unassignedCount: 0 },
    ]);
  });

  it('keeps fish with another birth date apart, under a new code', async () => {
    await importLines(lab, [HEADER, 'K1,S1,AB,2026-03-14,5', 'K2,S1,AB,2026-05-20,7']);

    expect(getStock('K2')).toMatchObject({
      code: expect.stringMatching(/^260520-/),
      notes: 'Stock code: S1',
    });
  });

  it('imports a stock whose entries do not fit in one change set', async () => {
    await importLines(lab, [
      HEADER,
      ...Array.from({ length: 600 }, (_, index) => `K${index},S1,AB,2026-03-14,2`),
    ]);

    expect(getStock('K599')).toMatchObject({ currentCount: 1200, unassignedCount: 0 });
  });

  it('gives many stocks of one birth date distinct codes', async () => {
    const { stocks } = await planLines(lab, [HEADER, ...Array(1000).fill(',,AB,2026-03-14,2')]);

    expect(new Set(stocks.map(({ fields }) => fields.code)).size).toBe(1000);
  });
});

describe('dead rows', () => {
  const HEADER = 'Tank,Strain,Born,Fish,Status,Death date';

  it('creates an archived stock without a tank', async () => {
    await importLines(lab, [HEADER, 'K1,AB,2025-03-14,9,Euthanized,2026-02-01']);

    expect(lab.state.stock.getAll()).toMatchObject([
      { status: 'archived', initialCount: 9, notes: 'Former tank: K1' },
    ]);
    expect(findDiscrepancies(lab.state)).toEqual([]);
  });

  it('dates the death on the file’s date in the lab’s time zone', async () => {
    await importLines(lab, [HEADER, 'K1,AB,2025-03-14,9,Euthanized,2026-02-01']);

    expect(lab.state.healthEvent.getAll()).toMatchObject([
      { cause: 'euthanized', count: 9, at: '2026-02-01T05:00:00.000Z' },
    ]);
  });

  it('dates an undated death on the birth date, and marks it', async () => {
    await importLines(lab, [HEADER, 'K1,AB,2025-01-14,9,Dead']);

    expect(lab.state.healthEvent.getAll()).toMatchObject([
      { at: '2025-01-14T05:00:00.000Z', sign: 'Date not recorded' },
    ]);
  });

  it('warns that a row without a count adds no fish', async () => {
    const plan = await importLines(lab, [HEADER, 'K1,AB,2025-03-14,,Dead']);

    expect(listMessages(plan)).toEqual([
      '2: Fish count is missing, so the stock is archived with 0 fish.',
    ]);
  });

  it('records no death for fish that were shipped', async () => {
    await importLines(lab, [HEADER, 'K1,AB,2025-03-14,9,Shipped']);

    expect(listLiveStocks(lab.state)).toEqual([]);
    expect(lab.state.healthEvent.getAll()).toEqual([]);
  });
});

describe('parents', () => {
  const HEADER = 'Tank,Stock,Strain,Born,Fish,Mother,Father';

  it('links a later row by its label, and a stock of the lab by its code', async () => {
    const { stock } = lab.addStockedTank({ code: 'S-9', ageDays: 600 });

    await importLines(lab, [HEADER, 'K1,,AB,2026-03-14,5,k2,s-9', 'K2,,AB,2025-03-14,5']);

    expect(getStock('K1')).toMatchObject({
      femaleParentId: getStock('K2').id,
      maleParentId: stock.id,
    });
  });

  it('saves a parent before its offspring, however far down the file it is', async () => {
    const otherLines = Array(100).fill(',,AB,2026-01-01,5');

    await importLines(lab, [
      HEADER,
      'K1,,AB,2026-03-14,5,K2',
      ...otherLines,
      'K2,,AB,2025-03-14,5',
    ]);

    expect(getStock('K1').femaleParentId).toBe(getStock('K2').id);
  });

  it('keeps a parent that is not older in the notes', async () => {
    const plan = await importLines(lab, [HEADER, 'K1,S1,AB,2026-03-14,5,S1']);

    expect(getStock('K1')).toMatchObject({ femaleParentId: null, notes: 'Female parent: S1' });
    expect(plan.problems).toMatchObject([{ severity: 'warning', lineNumber: 2 }]);
  });
});

describe('owners', () => {
  it.each(['researcher one', 'One, Researcher', 'member@example.org', 'R. One', 'RO'])(
    'matches %s to the member',
    (spelling) => {
      expect(suggestOwners(lab.state, [spelling]).get(spelling)).toBe(lab.member.id);
    },
  );

  it('gives the fish to the importing user if the name fits several members', async () => {
    await importLines(lab, ['Tank,Strain,Born,Fish,Owner', 'K1,AB,2026-03-14,5,Researcher']);

    expect(getStock('K1')).toMatchObject({ ownerId: lab.admin.id, notes: 'Owner: Researcher' });
  });
});

describe('protocols', () => {
  const LINES = [
    'Strain,Born,Fish,Protocol,Status',
    'AB,2026-03-14,50,AUP 25/14 amendment 2',
    'AB,2026-03-14,30,aup-25-14,Dead',
  ];

  it('creates one protocol for its spellings and amendments', async () => {
    await importLines(lab, LINES);

    expect(lab.state.protocol.getAll()).toMatchObject([
      { title: 'aup-25-14', kind: 'animalProtocol' },
    ]);
  });

  it('predicts the usage that the import causes', async () => {
    const protocol = lab.insertRecord('protocol', {
      title: 'AUP 25-14',
      kind: 'animalProtocol',
      approvedFishLimit: 100,
    });
    lab.addStockedTank({ protocolId: protocol.id, count: 15 });

    const [effect] = listProtocolEffects(lab.state, await planLines(lab, LINES));
    await importLines(lab, LINES);

    expect(effect).toMatchObject({
      previousCount: 15,
      usage: { usedCount: 95, level: 'nearLimit' },
    });
    expect(getProtocolUsage(lab.state, protocol)).toEqual(effect.usage);
  });
});

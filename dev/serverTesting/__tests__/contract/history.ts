import { HISTORY_PAGE_SIZE } from '@tankside/domain/api';
import { logDeath } from '@tankside/domain/health';

import { expectError } from './ContractLab';

export function describeHistory(createLab) {
  let lab, tank, stock;

  beforeEach(() => {
    lab = createLab();
    ({ tank, stock } = lab.addStockedTank({ count: 10 }));
  });

  async function getHistoryAfter(changeSets, path, params = {}) {
    const client = await lab.connectAs(lab.manager);
    await client.pushChangeSets(changeSets);
    return (await client.http.get(`/history/${path}`, { params })).data;
  }

  it('says who changed which field, from what, to what and when', async () => {
    lab.advanceClock(10);
    const edit = lab.buildEdit('stock', stock, { genotype: 'het' });

    const { revisions } = await getHistoryAfter([edit], `stock/${stock.id}`);

    expect(revisions).toEqual([
      {
        changeSetId: edit.id,
        userId: lab.manager.id,
        at: lab.now,
        receivedAt: expect.any(String),
        action: 'edited',
        changes: [{ field: 'genotype', from: '', to: 'het' }],
      },
      expect.objectContaining({ userId: lab.admin.id, action: 'created' }),
    ]);
  });

  it("reports a stock's archiving, but not each change of its count", async () => {
    const deaths = [4, 6].map((count) => lab.buildCommand(logDeath, { tankId: tank.id, count }));

    const { revisions } = await getHistoryAfter(deaths, `stock/${stock.id}`);

    expect(revisions.map(({ changes }) => changes)).toEqual([
      [{ field: 'status', from: 'live', to: 'archived' }],
      [],
    ]);
  });

  it('reports a deletion and a restoration', async () => {
    const strain = lab.addStrain('TU');
    lab.applyChangeSet(lab.buildEdit('strain', strain, { deleted: true }));

    const { revisions } = await getHistoryAfter(
      [lab.buildEdit('strain', strain, { deleted: false })],
      `strain/${strain.id}`,
    );

    expect(revisions.map(({ action }) => action)).toEqual(['restored', 'deleted', 'created']);
  });

  it('continues on a second page', async () => {
    for (let editNumber = 1; editNumber <= HISTORY_PAGE_SIZE + 1; editNumber++)
      lab.applyChangeSet(lab.buildEdit('stock', stock, { notes: `Edit ${editNumber}` }));

    const firstPage = await getHistoryAfter([], `stock/${stock.id}`);
    const secondPage = await getHistoryAfter([], `stock/${stock.id}`, {
      before: firstPage.nextCursor,
    });

    expect(firstPage.revisions).toHaveLength(HISTORY_PAGE_SIZE);
    expect(secondPage).toMatchObject({
      revisions: [{ changes: [{ to: 'Edit 1' }] }, { action: 'created' }],
      nextCursor: null,
    });
  });

  it('refuses an unknown record type', async () => {
    const { http } = await lab.connectAs(lab.member);

    expectError(await http.get(`/history/password/${lab.admin.id}`), 400, 'invalidRequest');
  });
}

import { MAX_PUSH_CHANGE_SET_COUNT } from '@tankside/domain/api';

import { expectError } from './ContractLab';

export function describeLookup(createLab) {
  let lab, client, changeSet;

  beforeEach(async () => {
    lab = createLab();
    client = await lab.connectAs(lab.manager);
    await client.pullState();
    changeSet = lab.buildChangeSet({ records: [['strain', { name: 'casper' }]] });
    await client.pushChangeSets([changeSet]);
  });

  const lookUpIds = (changeSetIds, cursor = client.cursor) =>
    client.http.post('/sync/lookup', { changeSetIds, cursor });

  it('finds the accepted change set in the longest list of IDs', async () => {
    const unknownIds = Array.from({ length: MAX_PUSH_CHANGE_SET_COUNT - 1 }, () =>
      lab.generateId(),
    );

    const { data } = await lookUpIds([...unknownIds, changeSet.id]);

    expect(data.storedIds).toEqual([changeSet.id]);
  });

  it('returns a cursor that skips no row', async () => {
    client.cursor = (await lookUpIds([changeSet.id])).data.cursor;

    expect((await client.pullPage()).records).toMatchObject([{ data: { name: 'casper' } }]);
  });

  it('refuses an unknown cursor', async () => {
    expectError(await lookUpIds([changeSet.id], `${lab.generateId()}.1`), 410, 'unknownCursor');
  });
}

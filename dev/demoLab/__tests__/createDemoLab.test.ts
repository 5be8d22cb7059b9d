import { findDiscrepancies } from '@tankside/domain/attention';
import { listLiveStocks } from '@tankside/domain/counts';
import { isEventEntry } from '@tankside/domain/model';
import { listEntries } from '@tankside/domain/state';

import accounts from '../../accounts.json';
import { TEST_PASSWORD } from '../../labSeed';
import { createDemoLab } from '../createDemoLab';

const OPTIONS = { now: '2027-03-14T08:05:00.000Z', timeZone: 'America/Los_Angeles' };

const { state, log } = createDemoLab(OPTIONS);

function countGenerations(stock) {
  return stock ? 1 + countGenerations(state.stock.get(stock.femaleParentId)) : 0;
}

it('is the same for the same options', () => {
  expect(createDemoLab(OPTIONS).log).toEqual(log);
});

it('has the logins that accounts.json lists', () => {
  const logins = state.user
    .getAll()
    .map(({ email, role }) => ({ email, role, password: TEST_PASSWORD }));

  expect(new Set(logins)).toEqual(new Set(accounts));
});

it('has no event in the future just after local midnight', () => {
  const events = listEntries(state).filter(isEventEntry);

  expect(events.filter(({ data }) => data.at > OPTIONS.now)).toEqual([]);
});

it('has no discrepancies', () => {
  expect(findDiscrepancies(state)).toEqual([]);
});

it('has empty, stocked and quarantined tanks', () => {
  expect(state.tank.getAll().map((tank) => tank.state)).toEqual(
    expect.arrayContaining(['empty', 'active', 'quarantine']),
  );
});

it('has a pedigree that fills the genealogy tree', () => {
  expect(Math.max(...listLiveStocks(state).map(countGenerations))).toBeGreaterThan(5);
});

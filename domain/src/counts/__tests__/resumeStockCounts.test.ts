import fc from 'fast-check';

import { canResumeFold, computeStockCounts, resumeStockCounts } from '..';
import { createLabState } from '../../state';

const STOCK = { id: 'stock', initialCount: 12 };

const tankIdArbitrary = fc.constantFrom('A', 'B', 'C');

function createEventsArbitrary(kinds, maxLength) {
  const eventArbitrary = fc.record({
    id: fc.uuid(),
    kind: fc.constantFrom(...kinds),
    tankId: fc.option(tankIdArbitrary, { freq: 3 }),
    targetTankId: tankIdArbitrary,
    count: fc.integer({ min: 1, max: 12 }),
    femaleCount: fc.option(fc.nat(3)),
    maleCount: fc.option(fc.nat(3)),
    voidedAt: fc.constant(null),
  });
  return fc.array(fc.noBias(eventArbitrary), { minLength: 1, maxLength, size: 'max' });
}

function addTimes(events, date) {
  return events.map((event, index) => ({ ...event, at: `${date}T12:${10 + index}:00.000Z` }));
}

it('gives the result of the full fold whenever canResumeFold holds', () => {
  const checkResumedFold = (undatedEvents, undatedNewEvents) => {
    const events = addTimes(undatedEvents, '2027-01-01');
    const newEvents = addTimes(undatedNewEvents, '2027-01-02');
    const stored = computeStockCounts(STOCK, events);
    const state = createLabState(
      stored.assignments.map((assignment) => ({
        type: 'tankAssignment',
        data: { ...assignment, stockId: STOCK.id },
      })),
    );
    fc.pre(canResumeFold(state, { ...STOCK, ...stored }, newEvents));

    const openAssignments = stored.assignments.filter((assignment) => assignment.to === null);
    const resumed = resumeStockCounts(stored, openAssignments, newEvents);

    expect({
      ...resumed,
      assignments: stored.assignments.map(
        (assignment) => resumed.assignments.find(({ id }) => id === assignment.id) ?? assignment,
      ),
      ledger: [...stored.ledger, ...resumed.ledger],
    }).toEqual(computeStockCounts(STOCK, [...events, ...newEvents]));
  };
  fc.assert(
    fc.property(
      createEventsArbitrary(['move', 'recount', 'displace', 'death', 'export'], 12),
      createEventsArbitrary(['death', 'death', 'sickness', 'recount'], 3),
      checkResumedFold,
    ),
    { numRuns: 200 },
  );
});

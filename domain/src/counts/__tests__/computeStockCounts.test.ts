import { computeStockCounts, getDisplayCount } from '..';

const formatMinute = (minute) => new Date(Date.UTC(2027, 0, 8, 12, minute)).toISOString();
const createAssign = (targetTankId, count = null) => ({ kind: 'assign', targetTankId, count });
const createMove = (tankId, targetTankId, count = null) => ({
  kind: 'move',
  tankId,
  targetTankId,
  count,
});
const createDeath = (tankId, count) => ({ kind: 'death', tankId, count });
const createRecount = (tankId, count) => ({ kind: 'recount', tankId, count });
const createDisplacement = (tankId) => ({ kind: 'displace', tankId });

/** Folds 10 fish. Events arrive in the order given, one a minute unless they have an `at`. */
function foldEvents(...events) {
  return computeStockCounts(
    { initialCount: 10 },
    events
      .map((event, index) => ({
        id: `event${index}`,
        at: formatMinute(index),
        arrivalIndex: index,
        tankId: null,
        voidedAt: null,
        femaleCount: null,
        maleCount: null,
        ...event,
      }))
      .reverse(),
  );
}

function getTankCounts({ assignments }) {
  const openAssignments = assignments.filter((assignment) => assignment.to === null);
  return Object.fromEntries(openAssignments.map(({ tankId, count }) => [tankId, count]));
}

describe('the fold', () => {
  it('starts from initialCount, without a tank', () => {
    expect(foldEvents()).toMatchObject({ currentCount: 10, unassignedCount: 10, status: 'live' });
  });

  it('orders events by time before arrival', () => {
    const counts = foldEvents(
      createAssign('A'),
      { ...createDeath('A', 1), at: formatMinute(9) },
      createRecount('A', 8),
    );
    expect(counts.currentCount).toBe(7);
  });

  it('orders events of the same time by arrival', () => {
    const counts = foldEvents(createAssign('A'), createRecount('A', 8), {
      ...createDeath('A', 1),
      at: formatMinute(1),
    });
    expect(counts.currentCount).toBe(7);
  });

  it('keeps a voided event in the ledger without effect', () => {
    const { ledger } = foldEvents({ ...createDeath(null, 3), voidedAt: formatMinute(5) });
    expect(ledger).toMatchObject([{ countChange: 0, countAfter: 10 }]);
  });

  it('does not count sickness', () => {
    expect(foldEvents({ kind: 'sickness', count: 3 }).currentCount).toBe(10);
  });

  it.each([createDeath('A', 10), createRecount('A', 0)])(
    'archives the stock and closes its tank after a $kind to zero',
    (event) => {
      expect(foldEvents(createAssign('A'), event)).toMatchObject({
        status: 'archived',
        assignments: [{ count: 0, from: formatMinute(0), to: formatMinute(1) }],
      });
    },
  );
});

describe('a recount', () => {
  it('sets the count of one tank', () => {
    const counts = foldEvents(createAssign('A', 4), createAssign('B'), createRecount('A', 7));
    expect(getTankCounts(counts)).toEqual({ A: 7, B: 6 });
  });

  it('sets the count of the fish without a tank', () => {
    expect(foldEvents(createAssign('A', 4), createRecount(null, 1))).toMatchObject({
      currentCount: 5,
      unassignedCount: 1,
    });
  });

  it('absorbs an earlier death that arrives later', () => {
    const { ledger } = foldEvents(
      createAssign('A'),
      { ...createRecount('A', 7), at: formatMinute(9) },
      createDeath('A', 2),
    );
    expect(ledger.at(-1)).toMatchObject({ countChange: -1, countAfter: 7 });
  });

  it('holds when an earlier death is voided', () => {
    const counts = foldEvents(
      createAssign('A'),
      { ...createDeath('A', 2), voidedAt: formatMinute(9) },
      createRecount('A', 8),
    );
    expect(counts.currentCount).toBe(8);
  });

  it('replaces the negative count of a closed tank', () => {
    const counts = foldEvents(createAssign('A'), createDeath('A', 12), createRecount('A', 3));
    expect(counts).toMatchObject({
      currentCount: 3,
      assignments: [{ count: 0 }, { count: 3, to: null }],
    });
  });
});

describe('a move', () => {
  it.each([
    ['splits off its count', 4, { A: 6, B: 4 }],
    ['takes at most what is there', 15, { B: 10 }],
    ['takes all without a count', null, { B: 10 }],
  ])('%s', (_title, count, expected) => {
    expect(getTankCounts(foldEvents(createAssign('A'), createMove('A', 'B', count)))).toEqual(
      expected,
    );
  });

  it('takes nothing from a tank without fish', () => {
    expect(getTankCounts(foldEvents(createAssign('A'), createMove('B', 'C')))).toEqual({ A: 10 });
  });

  it('adds counts and sex counts when it merges', () => {
    const { assignments } = foldEvents(
      { ...createAssign('A', 4), femaleCount: 3 },
      { ...createAssign('B'), femaleCount: 2 },
      createMove('B', 'A'),
    );
    expect(assignments[0]).toMatchObject({ count: 10, femaleCount: 5, maleCount: null });
  });

  it('subtracts the moved sex counts from the source', () => {
    const { assignments } = foldEvents(
      { ...createAssign('A'), femaleCount: 6, maleCount: 4 },
      { ...createMove('A', 'B', 2), femaleCount: 2 },
    );
    expect(assignments).toMatchObject([
      { femaleCount: 4, maleCount: 4 },
      { femaleCount: 2, maleCount: null },
    ]);
  });
});

describe.each(['death', 'export', 'distribute'])('a removal of kind %s', (kind) => {
  const createRemoval = (tankId, count) => ({ kind, tankId, count });

  it('takes from its tank', () => {
    expect(
      getTankCounts(foldEvents(createAssign('A', 4), createAssign('B'), createRemoval('B', 1))),
    ).toEqual({ A: 4, B: 5 });
  });

  it('takes from the only tank if the fish have left its own', () => {
    expect(
      getTankCounts(foldEvents(createAssign('A'), createMove('A', 'B'), createRemoval('A', 1))),
    ).toEqual({ B: 9 });
  });

  it('makes its tank negative if the fish have left for several tanks', () => {
    const { assignments } = foldEvents(
      createAssign('A'),
      createMove('A', 'B', 4),
      createMove('A', 'C'),
      createRemoval('A', 1),
    );
    expect(assignments.map((assignment) => assignment.count)).toEqual([-1, 4, 6]);
  });

  it('takes from its tank when dated before the fish entered it from one of several', () => {
    const counts = foldEvents(
      createAssign('A', 4),
      createAssign('B'),
      createRemoval('C', 1),
      createMove('B', 'C'),
    );
    expect(getTankCounts(counts)).toEqual({ A: 4, C: 5 });
    expect(counts.unassignedCount).toBe(0);
  });

  it('can make the count negative, which only the display clamps', () => {
    const counts = foldEvents(createAssign('A'), createRemoval('A', 12));
    expect(counts.currentCount).toBe(-2);
    expect(getDisplayCount(counts)).toBe(0);
  });
});

describe('a displacement', () => {
  it('leaves the fish live and without a tank', () => {
    expect(foldEvents(createAssign('A'), createDisplacement('A'))).toMatchObject({
      currentCount: 10,
      unassignedCount: 10,
      status: 'live',
    });
  });

  it('lets a later recount of that tank count the displaced fish', () => {
    expect(
      foldEvents(createAssign('A'), createDisplacement('A'), createRecount('A', 8)),
    ).toMatchObject({ currentCount: 8, unassignedCount: 8 });
  });

  it.each(['A', null])('lets a later move from tankId %s take the displaced fish', (tankId) => {
    expect(
      getTankCounts(
        foldEvents(createAssign('A'), createDisplacement('A'), createMove(tankId, 'B')),
      ),
    ).toEqual({ B: 10 });
  });
});

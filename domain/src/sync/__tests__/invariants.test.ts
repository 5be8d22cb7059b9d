import fc from 'fast-check';

import { applyChangeSet } from '..';
import { findDiscrepancies } from '../../attention';
import { computeStockCounts, listOpenAssignments, listStockEvents } from '../../counts';
import { isInsideRack, isOwnAncestor, isTankPositioned } from '../../integrity';
import { listEntries, openAssignmentsByTankId } from '../../state';
import { findLocatedFish, recountFish } from '../../tanks';
import { simulateReplicas, stepsArbitrary } from './replicaSimulation';

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

function assertAfterEachPush(checkPush) {
  fc.assert(
    fc.property(stepsArbitrary, (steps) => simulateReplicas(steps, checkPush)),
    { numRuns: 25 },
  );
}

describe('after concurrent commands from offline replicas', () => {
  it('currentCount is the sum of the open assignments, unless the stock is listed', () => {
    assertAfterEachPush(({ state }) => {
      const listedStockIds = findDiscrepancies(state).map((discrepancy) => discrepancy.stockId);
      for (const stock of state.stock.getAll().filter(({ id }) => !listedStockIds.includes(id))) {
        expect(sumValues(listOpenAssignments(state, stock.id).map(({ count }) => count))).toBe(
          stock.currentCount,
        );
      }
    });
  });

  it('a recount resolves each excess removal', () => {
    assertAfterEachPush(({ state, context }) => {
      for (const removal of findDiscrepancies(state).filter(
        ({ kind }) => kind === 'excessRemoval',
      )) {
        const { count } = findLocatedFish(state, removal);
        const { changeSets } = recountFish(state, { ...removal, count }, context);
        const result = applyChangeSet(state, changeSets[0], context);
        expect(findDiscrepancies(result.state).map(({ key }) => key)).not.toContain(removal.key);
      }
    });
  });

  it('the ledger sums to currentCount', () => {
    assertAfterEachPush(({ state }) => {
      for (const stock of state.stock.getAll()) {
        const { ledger } = computeStockCounts(stock, listStockEvents(state, stock.id));
        expect(stock.initialCount + sumValues(ledger.map((line) => line.countChange))).toBe(
          stock.currentCount,
        );
      }
    });
  });

  it('a tank has one open assignment, of its stockId, or none', () => {
    assertAfterEachPush(({ state }) => {
      for (const tank of state.tank.getAllIncludingDeleted()) {
        const stockIds = state.tankAssignment
          .findBy(openAssignmentsByTankId, tank.id)
          .map(({ stockId }) => stockId);
        expect(stockIds).toEqual(tank.state === 'active' && !tank.deleted ? [tank.stockId] : []);
      }
    });
  });

  it('each tank has slots of its own, inside its rack', () => {
    assertAfterEachPush(({ state }) => {
      const tanks = state.tank.getAll().filter(isTankPositioned);
      const slots = tanks.flatMap(({ rackId, row, col, columnSpan }) =>
        Array.from({ length: columnSpan }, (_value, offset) => `${rackId}/${row}/${col + offset}`),
      );
      expect(listDuplicates(slots)).toEqual([]);
      expect(tanks.filter((tank) => !isInsideRack(state.rack.get(tank.rackId), tank))).toEqual([]);
    });
  });

  it('no two tanks share a label', () => {
    assertAfterEachPush(({ state }) => {
      expect(listDuplicates(state.tank.getAll().flatMap((tank) => tank.labelCode ?? []))).toEqual(
        [],
      );
    });
  });

  it('no active record references a deleted one', () => {
    assertAfterEachPush(({ state }) => {
      const referencedRecords = [
        ...state.rack.getAll().map((rack) => state.room.get(rack.roomId)),
        ...state.tank
          .getAll()
          .filter(isTankPositioned)
          .map((tank) => state.rack.get(tank.rackId)),
        ...state.tank.getAll().map((tank) => state.stock.get(tank.stockId)),
        ...state.stock
          .getAll()
          .flatMap((stock) => [
            state.stock.get(stock.maleParentId),
            state.stock.get(stock.sourceStockId),
            stock.status === 'live' ? state.strain.get(stock.strainId) : undefined,
          ]),
      ];
      expect(referencedRecords.filter((record) => record?.deleted)).toEqual([]);
    });
  });

  it('a distributed stock has the strain and parents of its source', () => {
    assertAfterEachPush(({ state }) => {
      for (const { sourceStockId, strainId, maleParentId } of state.stock.getAll()) {
        if (sourceStockId)
          expect(state.stock.get(sourceStockId)).toMatchObject({ strainId, maleParentId });
      }
    });
  });

  it('no stock is its own ancestor', () => {
    assertAfterEachPush(({ state }) => {
      expect(state.stock.getAll().filter((stock) => isOwnAncestor(state, stock))).toEqual([]);
    });
  });

  it('every health and count event has been accepted', () => {
    assertAfterEachPush(({ changeSet, result }) => {
      if (changeSet.events.some((event) => event.type !== 'voidEvent'))
        expect(result.code).toBeUndefined();
    });
  });

  it('the result lists every row that changed', () => {
    assertAfterEachPush(({ previousState, state, result }) => {
      const listedRows = result.entries?.map((entry) => entry.data) ?? [];
      const changedEntries = listEntries(state).filter(
        ({ type, data }) => previousState[type].get(data.id) !== data,
      );
      expect(changedEntries.filter(({ data }) => !listedRows.includes(data))).toEqual([]);
    });
  });
});

import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { findDiscrepancies } from '@tankside/domain/attention';
import { computeStockCounts, listOpenAssignments, listStockEvents } from '@tankside/domain/counts';
import type { Entry } from '@tankside/domain/model';
import {
  createLabState,
  listEntries,
  openAssignmentsByTankId,
  type LabState,
} from '@tankside/domain/state';
import { sumFishCounts } from '@tankside/domain/stocks';
import { applyChangeSet } from '@tankside/domain/sync';
import { generateTestId } from '@tankside/domain/testing';

import {
  loadEventRange,
  selectPendingChanges,
  selectRejectedChanges,
  selectReplacedChanges,
  selectSyncSummary,
  type RejectedChange,
} from '@/store';

import type { TestDevice } from '../testing/device';
import type { AuditLogEntry } from './servers';

const ALL_TIME = { start: '2000-01-01T00:00:00.000Z', end: '2200-01-01T00:00:00.000Z' };

/** Returns the changes that Sync status lists as rejected or replaced. */
export function listRefusedChanges(device: TestDevice): RejectedChange[] {
  return [...device.select(selectRejectedChanges), ...device.select(selectReplacedChanges)];
}

/** Each of `changeSetIds` is in the audit log, or in a device's Sync status. */
export function assertNothingLost(
  changeSetIds: readonly string[],
  auditLog: readonly AuditLogEntry[],
  devices: readonly TestDevice[],
): void {
  const listedChangeSets = devices
    .flatMap((device) => [...device.select(selectPendingChanges), ...listRefusedChanges(device)])
    .flatMap((change) => change.changeSets);
  const storedChangeSets = auditLog.map((entry) => entry.changeSet);
  const knownIds = new Set([...storedChangeSets, ...listedChangeSets].map(({ id }) => id));
  for (const id of changeSetIds) {
    assert(knownIds.has(id), `change set ${id} is neither applied nor in Sync status`);
  }
}

/** The audit log holds only acknowledged change sets, and applying each once gives `serverState`. */
export function assertAppliedOnce(
  serverState: LabState,
  initialEntries: readonly Entry[],
  auditLog: readonly AuditLogEntry[],
  acknowledgedIds: Iterable<string>,
): void {
  const remainingIds = new Set(acknowledgedIds);
  let state = createLabState(initialEntries);
  for (const { changeSet, userId, receivedAt: now } of auditLog) {
    const { id } = changeSet;
    assert(remainingIds.delete(id), `change set ${id} is stored twice, or its save failed`);
    const context = { userId, now, maxEventTime: now, generateId: generateTestId };
    const result = applyChangeSet(state, changeSet, context);
    assert(result.status === 200, `change set ${id} is stored, but its replay is rejected`);
    state = result.state;
  }
  assertSameRows('The server', listAuthoredEntries(serverState), listAuthoredEntries(state));
}

export function assertCountsConsistent(state: LabState): void {
  const listedStockIds = findDiscrepancies(state).flatMap((discrepancy) =>
    'stockId' in discrepancy ? discrepancy.stockId : [],
  );
  for (const stock of state.stock.getAll()) {
    const { assignments, ledger, ...counts } = computeStockCounts(
      stock,
      listStockEvents(state, stock.id),
    );
    assert.equal(ledger.length, stock.eventCount, `stock ${stock.id} has lost or gained events`);
    assertFieldsMatch(`stock ${stock.id}`, stock, counts);
    for (const assignment of assignments) {
      const { id } = assignment;
      assertFieldsMatch(`tankAssignment ${id}`, state.tankAssignment.getUndeleted(id), assignment);
    }
    if (listedStockIds.includes(stock.id)) continue;
    const assignedCount = sumFishCounts(listOpenAssignments(state, stock.id));
    assert.equal(
      assignedCount,
      stock.currentCount,
      `stock ${stock.id} differs from its assignments`,
    );
  }
}

export function assertOneStockPerTank(state: LabState): void {
  for (const { id, stockId } of state.tank.getAllIncludingDeleted()) {
    const assignments = state.tankAssignment.findBy(openAssignmentsByTankId, id);
    const stockIds = assignments.map((assignment) => assignment.stockId);
    assert(
      isDeepStrictEqual(stockIds, stockId === null ? [] : [stockId]),
      `tank ${id} has stockId ${stockId} and open assignments of [${stockIds}]`,
    );
  }
}

/** The device has nothing left to push, and shows exactly the rows of `serverState`. */
export async function assertConverged(device: TestDevice, serverState: LabState): Promise<void> {
  assert.equal(device.select(selectSyncSummary).pendingCount, 0, 'A device has pending changes');
  await device.dispatch(loadEventRange(ALL_TIME));
  assertSameRows('A device', listEntries(device.state), listEntries(serverState));
}

function assertFieldsMatch(name: string, row: object | undefined, foldedFields: object): void {
  if (isDeepStrictEqual({ ...row }, { ...row, ...foldedFields })) return;
  assert.fail(
    `${name} is ${JSON.stringify(row)}, but the events give ${JSON.stringify(foldedFields)}`,
  );
}

/** Omits displacements, whose IDs are random. Their effect is in the stocks and assignments. */
function listAuthoredEntries(state: LabState): Entry[] {
  return listEntries(state).filter(({ data }) => !('kind' in data && data.kind === 'displace'));
}

function assertSameRows(holder: string, actual: Entry[], expected: Entry[]): void {
  const indexRows = (entries: Entry[]) =>
    new Map(entries.map(({ type, data }) => [`${type} ${data.id}`, data]));
  const [actualRows, expectedRows] = [indexRows(actual), indexRows(expected)];
  for (const key of new Set([...actualRows.keys(), ...expectedRows.keys()])) {
    const [actualRow, expectedRow] = [actualRows.get(key), expectedRows.get(key)];
    if (isDeepStrictEqual(actualRow, expectedRow)) continue;
    assert.fail(
      `${holder} has ${key} as ${JSON.stringify(actualRow)}, expected ${JSON.stringify(expectedRow)}`,
    );
  }
}

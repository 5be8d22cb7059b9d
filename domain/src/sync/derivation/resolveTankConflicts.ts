import { isLabelFree, isSlotRangeFree, isTankPositioned } from '../../integrity';
import type { Tank } from '../../model';
import type { Transaction } from '../Transaction';

const POSITION_FIELDS = ['rackId', 'row', 'col', 'columnSpan'] as const;

/** Clears a newly claimed label or position that another tank already has. The tank is kept. */
export function resolveTankConflicts(transaction: Transaction): void {
  // In reverse, so that of two conflicting tanks in one change set, the first keeps its claim.
  for (const tank of transaction.listWrittenRows('tank').reverse()) {
    const { state } = transaction;
    const storedRow = transaction.getStoredRow('tank', tank.id);
    const stored = storedRow?.deleted ? undefined : storedRow;
    let resolvedTank = tank;

    if (
      !tank.deleted &&
      tank.labelCode !== null &&
      tank.labelCode !== stored?.labelCode &&
      !isLabelFree(state, tank.labelCode, tank.id)
    ) {
      resolvedTank = { ...resolvedTank, labelCode: null };
    }
    if (
      isTankPositioned(tank) &&
      isPositionNew(stored, tank) &&
      !isSlotRangeFree(state, tank, [tank.id])
    ) {
      resolvedTank = { ...resolvedTank, rackId: null, row: null, col: null };
    }
    if (resolvedTank !== tank) transaction.put('tank', resolvedTank);
  }
}

function isPositionNew(stored: Tank | undefined, tank: Tank): boolean {
  return (
    !stored ||
    !isTankPositioned(stored) ||
    POSITION_FIELDS.some((field) => stored[field] !== tank[field])
  );
}

import { compareStockEvents, listStockEvents } from '../counts';
import { isHealthEvent, type StockEvent } from '../model';
import { byStockId, type LabState } from '../state';

/** How long a tank is marked on its rack after a sickness. */
export const SICKNESS_MARK_DAYS = 7;

/** Observations, not diagnoses. A sign can also be free text. */
export const HEALTH_SIGNS = [
  'Emaciation',
  'Spinal curvature',
  'Lesion or ulcer',
  'Mass',
  'Discoloration',
  'Raised scales',
  'Bleeding',
  'Swollen abdomen',
  'Egg-bound',
  'Fin damage',
  'Bulging eye',
  'Lethargy',
  'Erratic swimming',
  'Gasping',
  'Not feeding',
] as const;

/** Returns the loaded events of `stockId` that name `tankId`, newest first. */
export function listTankEvents(state: LabState, stockId: string, tankId: string): StockEvent[] {
  return listStockEvents(state, stockId)
    .filter(
      (event) =>
        event.tankId === tankId || (!isHealthEvent(event) && event.targetTankId === tankId),
    )
    .sort((first, second) => compareStockEvents(second, first));
}

export function hasSicknessSince(
  state: LabState,
  { stockId, tankId }: { stockId: string; tankId: string },
  timestamp: string,
): boolean {
  return state.healthEvent
    .findBy(byStockId, stockId)
    .some(
      (event) =>
        event.kind === 'sickness' &&
        event.tankId === tankId &&
        event.at >= timestamp &&
        event.voidedAt === null,
    );
}

/** A death that is dated before a recount of its tank does not change that tank's count. */
export function hasRecountAfter(
  state: LabState,
  { stockId, tankId }: { stockId: string; tankId: string | null },
  timestamp: string,
): boolean {
  return state.countEvent
    .findBy(byStockId, stockId)
    .some(
      (event) =>
        event.kind === 'recount' &&
        event.tankId === tankId &&
        event.at > timestamp &&
        event.voidedAt === null,
    );
}

import type { SlotPosition } from '@tankside/domain/integrity';
import type { EntryType, RowByType } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { listStockLocations } from '@tankside/domain/stocks';
import type { TankTarget } from '@tankside/domain/tanks';

import type { SeededRandom } from '../demoLab/SeededRandom';

/** Draws the parts of a command's input from what one device can see. */
export class InputPicker {
  constructor(
    private readonly state: LabState,
    readonly random: SeededRandom,
    readonly today: string,
  ) {}

  /** Includes deleted rows, which a stale screen can still name. `type` must have a row. */
  pickRow<Type extends EntryType>(type: Type): RowByType[Type] {
    return this.random.pickItem(this.state[type].getAllIncludingDeleted());
  }

  /** Returns an unknown ID if `type` has no row. */
  pickId(type: EntryType): string {
    const hasRows = this.state[type].getAllIncludingDeleted().length > 0;
    return hasRows ? this.pickRow(type).id : this.random.generateId();
  }

  /** Draws from few values, so that devices collide. */
  pickName(): string {
    return `N-${this.random.drawInteger(1, 9)}`;
  }

  pickBoolean(): boolean {
    return this.random.drawBoolean(0.5);
  }

  pickPosition(): SlotPosition {
    const { id: rackId, rows, cols } = this.pickRow('rack');
    return { rackId, row: this.random.drawInteger(1, rows), col: this.random.drawInteger(1, cols) };
  }

  pickTarget(): TankTarget {
    return this.pickBoolean() ? { tankId: this.pickId('tank') } : { position: this.pickPosition() };
  }

  /** Returns some or all of a stock's fish in one location. */
  pickFish(): { stockId: string; tankId: string | null; count: number } {
    const stock = this.pickRow('stock');
    const locations = listStockLocations(this.state, stock).filter(({ count }) => count > 0);
    if (locations.length === 0) return { stockId: stock.id, tankId: null, count: 1 };
    const { tankId, count } = this.random.pickItem(locations);
    const isAll = this.random.drawBoolean(0.2);
    return { stockId: stock.id, tankId, count: isAll ? count : this.random.drawInteger(1, count) };
  }
}

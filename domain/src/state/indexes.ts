import { normalizeCode, type Rack, type Stock, type Tank, type TankAssignment } from '../model';
import type { TableIndex } from './Table';

/** For `healthEvent`, `countEvent` and `tankAssignment`. */
export const byStockId: TableIndex<{ stockId: string }> = (row) => row.stockId;

/** For `healthEvent`, `countEvent` and `tankAssignment`. */
export const byTankId: TableIndex<{ tankId: string | null }> = (row) => row.tankId;

/** For events. The key is a calendar date in UTC. */
export const byUtcDate = (event: { at: string }): string => event.at.slice(0, 10);

export const racksByRoomId: TableIndex<Rack> = (rack) => rack.roomId;

export const racksByWaterSystemId: TableIndex<Rack> = (rack) => rack.waterSystemId;

/** Leaves out retired tanks, which occupy no slot. */
export const tanksByRackId: TableIndex<Tank> = (tank) =>
  tank.state === 'retired' ? null : tank.rackId;

/** The key is the result of `normalizeCode`. Retired tanks keep their label. */
export const tanksByLabelCode: TableIndex<Tank> = (tank) =>
  tank.labelCode === null ? null : normalizeCode(tank.labelCode);

export const openAssignmentsByTankId: TableIndex<TankAssignment> = (assignment) =>
  assignment.to === null ? assignment.tankId : null;

export const stocksByStatus: TableIndex<Stock> = (stock) => stock.status;

/** The key is the result of `normalizeCode`. */
export const stocksByCode: TableIndex<Stock> = (stock) => normalizeCode(stock.code);

export const stocksByStrainId: TableIndex<Stock> = (stock) => stock.strainId;

export const stocksByProtocolId: TableIndex<Stock> = (stock) => stock.protocolId;

export const stocksBySourceStockId: TableIndex<Stock> = (stock) => stock.sourceStockId;

/** Most stocks have one distinct parent or none, and a single key is cheaper than a list. */
export const stocksByParentId: TableIndex<Stock> = ({ femaleParentId, maleParentId }) =>
  femaleParentId && maleParentId && femaleParentId !== maleParentId
    ? [femaleParentId, maleParentId]
    : (femaleParentId ?? maleParentId);

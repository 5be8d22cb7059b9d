import type { RoomCellPosition } from '@tankside/domain/facility';

export type FacilityRoutes = {
  /** The floor plan with a server; the single rack in solo mode. */
  Facility: undefined;
  EditLayout: undefined;
  Rack: { rackId: string; selectedTankId?: string; highlightedStockId?: string };
  RackForm: { rackId?: string; cell?: RoomCellPosition } | undefined;
};

export type FacilityRoutes = {
  /** The floor plan with a server; the single rack in solo mode. */
  Facility: undefined;
  Rack: { rackId: string; selectedTankId?: string; highlightedStockId?: string };
  RackForm: { rackId?: string; roomId?: string } | undefined;
};

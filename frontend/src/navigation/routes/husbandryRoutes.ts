export type HusbandryRoutes = {
  WaterQuality: { rackId?: string; waterSystemId?: string } | undefined;
  /** `from` and `to` are inclusive calendar dates. */
  HealthLog:
    | { stockId?: string; tankId?: string; kind?: 'death' | 'sickness'; from?: string; to?: string }
    | undefined;
  WaterRanges: undefined;
  WaterSystems: undefined;
  DailyRound: { rackId?: string } | undefined;
};

import type { WaterParam } from '@tankside/domain/model';

export type HusbandryRoutes = {
  WaterQuality: { rackId?: string; waterSystemId?: string } | undefined;
  /** `sourceId` is the ID of a rack or of a water system. */
  WaterReadings: { sourceId?: string; param?: WaterParam } | undefined;
  /** `from` and `to` are inclusive calendar dates. */
  HealthLog:
    | { stockId?: string; tankId?: string; kind?: 'death' | 'sickness'; from?: string; to?: string }
    | undefined;
  WaterRanges: undefined;
  WaterSystems: undefined;
  DailyRound: { rackId?: string } | undefined;
  RoundSheet: undefined;
};

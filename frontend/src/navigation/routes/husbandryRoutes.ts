import type { WaterParam } from '@tankside/domain/model';

export type HusbandryRoutes = {
  /** `sourceId` is the ID of a rack or of a water system. */
  WaterQuality: { sourceId: string } | undefined;
  WaterReadings: { sourceId?: string; param?: WaterParam } | undefined;
  /** `from` and `to` are inclusive calendar dates. */
  HealthLog:
    | { stockId?: string; tankId?: string; kind?: 'death' | 'sickness'; from?: string; to?: string }
    | undefined;
  WaterRanges: undefined;
  WaterSystems: undefined;
  DailyRound: undefined;
  RoundSheet: undefined;
};

import type { AccountRoutes } from './accountRoutes';
import type { AttentionRoutes } from './attentionRoutes';
import type { ComplianceRoutes } from './complianceRoutes';
import type { DataRoutes } from './dataRoutes';
import type { FacilityRoutes } from './facilityRoutes';
import type { HusbandryRoutes } from './husbandryRoutes';
import type { ReportRoutes } from './reportRoutes';
import type { ResearchRoutes } from './researchRoutes';
import type { StockRoutes } from './stockRoutes';
import type { TankRoutes } from './tankRoutes';

/** Every screen of an open lab. Features link to each other by these names, not by imports. */
export type LabRoutes = { More: undefined } & AccountRoutes &
  AttentionRoutes &
  ComplianceRoutes &
  DataRoutes &
  FacilityRoutes &
  HusbandryRoutes &
  ReportRoutes &
  ResearchRoutes &
  StockRoutes &
  TankRoutes;

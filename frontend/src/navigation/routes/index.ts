import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';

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

export type RouteName = keyof LabRoutes;

export type ScreenProps<Name extends RouteName> = StackScreenProps<LabRoutes, Name>;

export type ScreenComponents = { [Name in RouteName]: ComponentType<ScreenProps<Name>> };

/** `navigate` opens a screen above the current one. Use `push` for another of the same name. */
export function useLabNavigation(): StackNavigationProp<LabRoutes> {
  return useNavigation<StackNavigationProp<LabRoutes>>();
}

import type { Tank } from '@tankside/domain/model';
import type { FishLocation } from '@tankside/domain/tanks';

import type { IconName } from '@/components/ui';
import type { LabRoutes, RouteName } from '@/navigation/routes';
import type { ToneName } from '@/theme';

export type SheetFix =
  | { sheet: 'excessRemoval' | 'moveFish'; location: Required<FishLocation> }
  | { sheet: 'moveTank' | 'relabel'; tank: Tank };

type RouteFix = { [Name in RouteName]: { route: Name; params: LabRoutes[Name] } }[RouteName];

export interface ItemDescription {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
  fixLabel: string;
  /** What a tap on the item opens. */
  fix: SheetFix | RouteFix;
}

export function getTankLink(tankId: string): Pick<ItemDescription, 'fixLabel' | 'fix'> {
  return { fixLabel: 'Open tank', fix: { route: 'TankDetail', params: { tankId } } };
}

export function getStockLink(stockId: string): Pick<ItemDescription, 'fixLabel' | 'fix'> {
  return {
    fixLabel: 'Open stock',
    fix: { route: 'StockDetail', params: { stockId, initialTab: 'Tanks' } },
  };
}

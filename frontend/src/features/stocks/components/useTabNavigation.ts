import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import type { StockTabName } from '@/navigation/routes/stockRoutes';

/** Switches between the tabs of Stock Detail, from inside one of them. */
export function useTabNavigation() {
  return useNavigation<BottomTabNavigationProp<Record<StockTabName, undefined>>>();
}

import { findLocatedFish, type FishLocation } from '@tankside/domain/tanks';

import { formatTankName } from '@/components/lab';
import { useLabState } from '@/hooks';
import { formatFishCount, joinDetails } from '@/utils';

/** The props of a sheet that acts on the fish of one stock in one tank, or without a tank. */
export interface FishSheetProps {
  location: Required<FishLocation>;
  onClose: () => void;
}

/** Returns the current count at `location`, and a subtitle such as `Tank B4 · 18 fish`. */
export function useFishSheet(location: FishLocation) {
  const state = useLabState();
  const tank = state.tank.get(location.tankId);
  const fish = findLocatedFish(state, location);
  const fishCount = fish?.count ?? 0;
  const tankName = tank ? formatTankName(tank) : 'Without a tank';
  return {
    fishCount,
    assignment: fish?.assignment,
    tankName,
    subtitle: joinDetails(tankName, formatFishCount(fishCount)),
  };
}

import { useLab } from '@/hooks';

import { FloorPlanPage } from '../components/FloorPlanPage';
import { SoloRackPage } from '../components/SoloRackPage';

export function FacilityScreen() {
  return useLab().mode === 'solo' ? <SoloRackPage /> : <FloorPlanPage />;
}

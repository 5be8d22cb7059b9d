import { TankDetailScreen } from './screens/TankDetailScreen';

export { HealthEventSheet } from './components/HealthEventSheet';
export { MoveFishSheet } from './components/MoveFishSheet';
export { MoveTankSheet } from './components/MoveTankSheet';
export { NewTankSheet } from './components/NewTankSheet';
export { PlaceLabelSheet } from './components/PlaceLabelSheet';
export { RecountSheet } from './components/RecountSheet';
export { RelabelSheet } from './components/RelabelSheet';
export { TankPane } from './components/TankPane';

export const tankScreens = { TankDetail: TankDetailScreen };

import { CrossDetailScreen } from './screens/CrossDetailScreen';
import { CrossesScreen } from './screens/CrossesScreen';
import { NewCrossScreen } from './screens/NewCrossScreen';

export { SpawningPanel } from './components/SpawningPanel';

export const crossScreens = {
  Crosses: CrossesScreen,
  CrossDetail: CrossDetailScreen,
  NewCross: NewCrossScreen,
};

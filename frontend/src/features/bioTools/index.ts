import { BioToolDetailScreen } from './screens/BioToolDetailScreen';
import { BioToolFormScreen } from './screens/BioToolFormScreen';
import { BioToolsScreen } from './screens/BioToolsScreen';

export { LinkedToolsPanel } from './components/LinkedToolsPanel';

export const bioToolScreens = {
  BioTools: BioToolsScreen,
  BioToolDetail: BioToolDetailScreen,
  BioToolForm: BioToolFormScreen,
};

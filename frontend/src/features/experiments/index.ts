import { ExperimentDetailScreen } from './screens/ExperimentDetailScreen';
import { ExperimentFormScreen } from './screens/ExperimentFormScreen';
import { ExperimentsScreen } from './screens/ExperimentsScreen';

export { ExperimentsPanel } from './components/ExperimentsPanel';

export const experimentScreens = {
  Experiments: ExperimentsScreen,
  ExperimentDetail: ExperimentDetailScreen,
  ExperimentForm: ExperimentFormScreen,
};

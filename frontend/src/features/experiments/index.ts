export { ExperimentsPanel } from './components/ExperimentsPanel';

export const experimentScreens = {};

export { LinkedToolsPanel } from './components/LinkedToolsPanel';

export const bioToolScreens = {};

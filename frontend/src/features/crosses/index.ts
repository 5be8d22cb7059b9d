export { SpawningPanel } from './components/SpawningPanel';

export const crossScreens = {};

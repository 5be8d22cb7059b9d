import { HealthLogScreen } from './screens/HealthLogScreen';

export { HealthEventRow } from './components/HealthEventRow';
export { createHealthTable } from './services/healthExport';
export { formatHealthTotals } from './services/healthText';

export const healthLogScreens = { HealthLog: HealthLogScreen };

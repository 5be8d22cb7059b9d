import { SyncStatusScreen } from './screens/SyncStatusScreen';

export { useSyncDescription } from './services/useSyncDescription';

export const syncStatusScreens = { SyncStatus: SyncStatusScreen };

import { BackupScreen } from './screens/BackupScreen';

export { RestoreOffer } from './components/RestoreOffer';
export { StorageErrorScreen } from './screens/StorageErrorScreen';

export const backupScreens = { Backup: BackupScreen };

import { BackupScreen } from './screens/BackupScreen';

export { RestoreOffer } from './components/RestoreOffer';

export const backupScreens = { Backup: BackupScreen };

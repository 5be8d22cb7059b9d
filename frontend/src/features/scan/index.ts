import { ScanScreen } from './screens/ScanScreen';

export const scanScreens = { Scan: ScanScreen };

import { ReportsScreen } from './screens/ReportsScreen';

export const reportScreens = { Reports: ReportsScreen };

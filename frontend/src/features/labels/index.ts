import { PrintLabelsScreen } from './screens/PrintLabelsScreen';

export const labelScreens = { PrintLabels: PrintLabelsScreen };

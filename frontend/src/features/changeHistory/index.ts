import { ChangeHistoryScreen } from './screens/ChangeHistoryScreen';

export const changeHistoryScreens = { ChangeHistory: ChangeHistoryScreen };

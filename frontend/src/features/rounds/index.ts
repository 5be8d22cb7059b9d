import { DailyRoundScreen } from './screens/DailyRoundScreen';
import { RoundSheetScreen } from './screens/RoundSheetScreen';

export const roundScreens = { DailyRound: DailyRoundScreen, RoundSheet: RoundSheetScreen };

import { PlaceTanksScreen } from './screens/PlaceTanksScreen';
import { SpreadsheetImportScreen } from './screens/SpreadsheetImportScreen';

export const spreadsheetImportScreens = {
  SpreadsheetImport: SpreadsheetImportScreen,
  PlaceTanks: PlaceTanksScreen,
};

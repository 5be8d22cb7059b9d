import { AddStockScreen } from './screens/AddStockScreen';

export const stockScreens = { AddStock: AddStockScreen };

import { AddStockScreen } from './screens/AddStockScreen';
import { DistributeStockScreen } from './screens/DistributeStockScreen';
import { SpawnStockScreen } from './screens/SpawnStockScreen';
import { StockDetailScreen } from './screens/StockDetailScreen';
import { StockFormScreen } from './screens/StockFormScreen';
import { StocksScreen } from './screens/StocksScreen';

export const stockScreens = {
  Stocks: StocksScreen,
  StockDetail: StockDetailScreen,
  StockForm: StockFormScreen,
  AddStock: AddStockScreen,
  SpawnStock: SpawnStockScreen,
  DistributeStock: DistributeStockScreen,
};

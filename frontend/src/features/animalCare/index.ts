import { AnimalCareScreen } from './screens/AnimalCareScreen';
import { ProtocolEventsScreen } from './screens/ProtocolEventsScreen';
import { ProtocolStocksScreen } from './screens/ProtocolStocksScreen';

export const animalCareScreens = {
  AnimalCare: AnimalCareScreen,
  ProtocolStocks: ProtocolStocksScreen,
  ProtocolEvents: ProtocolEventsScreen,
};

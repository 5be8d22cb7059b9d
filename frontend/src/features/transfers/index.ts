import { ReceiveImportScreen } from './screens/ReceiveImportScreen';
import { ShipExportScreen } from './screens/ShipExportScreen';
import { TransferDetailScreen } from './screens/TransferDetailScreen';
import { TransferFormScreen } from './screens/TransferFormScreen';
import { TransfersScreen } from './screens/TransfersScreen';

export const transferScreens = {
  Transfers: TransfersScreen,
  TransferDetail: TransferDetailScreen,
  TransferForm: TransferFormScreen,
  ReceiveImport: ReceiveImportScreen,
  ShipExport: ShipExportScreen,
};

import { MoveToProtocolScreen } from './screens/MoveToProtocolScreen';
import { ProtocolDetailScreen } from './screens/ProtocolDetailScreen';
import { ProtocolFormScreen } from './screens/ProtocolFormScreen';
import { ProtocolPdfScreen } from './screens/ProtocolPdfScreen';
import { ProtocolsScreen } from './screens/ProtocolsScreen';

export { FigureLink } from './components/FigureLink';
export { ProtocolLimitNotice } from './components/ProtocolLimitNotice';
export { UsageCard } from './components/UsageCard';
export { getStatusPill } from './services/protocolText';

export const protocolScreens = {
  Protocols: ProtocolsScreen,
  ProtocolDetail: ProtocolDetailScreen,
  ProtocolPdf: ProtocolPdfScreen,
  ProtocolForm: ProtocolFormScreen,
  MoveToProtocol: MoveToProtocolScreen,
};

import type { DateRange } from '@tankside/domain/dates';
import type { DeathCause, Protocol, Transfer } from '@tankside/domain/model';

export type ComplianceRoutes = {
  AnimalCare: undefined;
  /** A null `protocolId` lists the live stocks without a protocol. */
  ProtocolStocks: { protocolId: string | null; scope: 'used' | 'live' };
  /** A null `protocolId` selects the stocks without a protocol, and an undefined one every stock. */
  ProtocolEvents: DateRange & {
    protocolId?: string | null;
    figure: 'deaths' | DeathCause | 'recounts';
  };
  Protocols: undefined;
  ProtocolDetail: { protocolId: string };
  ProtocolPdf: { protocolId: string };
  /** Without `protocolId`, it creates a document of `kind`. */
  ProtocolForm: { protocolId?: string; kind?: Protocol['kind'] };
  MoveToProtocol: { stockId?: string; sourceProtocolId?: string };
  Transfers: undefined;
  TransferDetail: { transferId: string };
  /** Without `transferId`, it creates a transfer. */
  TransferForm: { direction: Transfer['direction']; transferId?: string };
  ReceiveImport: { transferId: string };
  ShipExport: { transferId: string };
};

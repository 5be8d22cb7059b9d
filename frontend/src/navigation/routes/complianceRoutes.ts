export type ComplianceRoutes = {
  AnimalCare: undefined;
  Protocols: undefined;
  ProtocolDetail: { protocolId: string };
  MoveToProtocol: { stockId?: string; sourceProtocolId?: string };
  Transfers: undefined;
  TransferDetail: { transferId: string };
};

import type { Protocol, Stock } from '../model';
import { createSearch, sortByText } from '../search';
import { stocksByProtocolId, type LabState, type TableIndex } from '../state';

export function listProtocols(state: Pick<LabState, 'protocol'>): Protocol[] {
  return sortByText(state.protocol.getAll(), (protocol) => `${protocol.title}\0${protocol.id}`);
}

/** Includes a document with stocks whose kind another device changed, so that its fish stay counted. */
export function listAnimalProtocols(state: Pick<LabState, 'protocol' | 'stock'>): Protocol[] {
  return listProtocols(state).filter(
    ({ id, kind }) =>
      kind === 'animalProtocol' || state.stock.findBy(stocksByProtocolId, id).length > 0,
  );
}

export const searchProtocols = createSearch<Protocol>((protocol) => [
  protocol.title,
  protocol.fileName,
  protocol.body ?? '',
]);

const NO_PROTOCOL_KEY = 'none';

const liveStocksByProtocolId: TableIndex<Stock> = (stock) =>
  stock.status === 'live' ? (stock.protocolId ?? NO_PROTOCOL_KEY) : null;

/** A null `protocolId` lists the live stocks without a protocol. */
export function listLiveProtocolStocks(
  state: Pick<LabState, 'stock'>,
  protocolId: string | null,
): readonly Stock[] {
  return state.stock.findBy(liveStocksByProtocolId, protocolId ?? NO_PROTOCOL_KEY);
}

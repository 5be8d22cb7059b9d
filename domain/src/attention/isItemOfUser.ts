import { listRackTanks } from '../integrity';
import { stocksByProtocolId, stocksByStrainId, type LabState } from '../state';
import type { AttentionItem } from './listAttentionItems';

/** Whether `item` concerns fish that the user owns, or a cross that they set up. */
export function isItemOfUser(state: LabState, item: AttentionItem, userId: string): boolean {
  if (item.kind === 'parentsNotReturned' && item.cross.createdBy === userId) return true;
  return listAffectedStockIds(state, item).some(
    (stockId) => state.stock.get(stockId)?.ownerId === userId,
  );
}

function listAffectedStockIds(state: LabState, item: AttentionItem): (string | null | undefined)[] {
  const listLiveStockIds = (index: typeof stocksByStrainId, key: string) =>
    state.stock.findBy(index, key).flatMap((stock) => (stock.status === 'live' ? stock.id : []));

  switch (item.kind) {
    case 'excessRemoval':
    case 'fishWithoutTank':
      return [item.stockId];
    case 'tankWithoutPosition':
    case 'tankWithoutLabel':
      return [state.tank.get(item.tankId)?.stockId];
    case 'duplicateStockCode':
      return item.stockIds;
    case 'duplicateStrainName':
      return item.strainIds.flatMap((strainId) => listLiveStockIds(stocksByStrainId, strainId));
    case 'strainDueForRenewal':
      return listLiveStockIds(stocksByStrainId, item.strain.id);
    case 'protocolNearLimit':
    case 'protocolNearExpiry':
      return listLiveStockIds(stocksByProtocolId, item.protocol.id);
    case 'waterAlert':
      return item.rackIds
        .flatMap((rackId) => listRackTanks(state, rackId))
        .map((tank) => tank.stockId);
    case 'parentsNotReturned':
      return [item.cross.femaleStockId, item.cross.maleStockId];
    case 'repeatedDeaths':
    case 'overstockedTank':
    case 'stockPastRetirement':
      return [item.stock.id];
  }
}

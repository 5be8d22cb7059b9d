import { isHealthEvent, type StockEvent } from '@tankside/domain/model';

import { PropertyRow } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

import { describeStockEvent } from './describeStockEvent';
import { EventSheet } from './EventSheet';
import { formatTankLocation } from './labText';

export function StockEventSheet({ event, onClose }: { event: StockEvent; onClose: () => void }) {
  const state = useLabState();
  const navigation = useLabNavigation();

  const { stockId, tankId } = event;
  const countEvent = isHealthEvent(event) ? undefined : event;
  const targetTankId = countEvent?.targetTankId ?? null;
  const targetStock = state.stock.getUndeleted(countEvent?.targetStockId);
  const transfer = state.transfer.getUndeleted(countEvent?.transferId);
  const { title, detail } = describeStockEvent(state, event);
  const location = formatTankLocation(state, tankId);

  function renderLink(label: string, value: string, openRecord: () => void) {
    return (
      <PropertyRow
        label={label}
        value={value}
        onPress={() => {
          onClose();
          openRecord();
        }}
      />
    );
  }

  function renderTankLink(label: string, id: string | null) {
    if (id === null) return null;
    return renderLink(label, formatTankLocation(state, id), () =>
      navigation.navigate('TankDetail', { tankId: id }),
    );
  }

  return (
    <EventSheet
      eventType={countEvent ? 'countEvent' : 'healthEvent'}
      event={event}
      title={title}
      subtitle={detail}
      location={location}
      onClose={onClose}
    >
      {renderLink('Stock', state.stock.get(stockId)?.code ?? '', () =>
        navigation.navigate('StockDetail', { stockId }),
      )}
      {renderTankLink(targetTankId === null ? 'Tank' : 'From tank', tankId)}
      {renderTankLink('To tank', targetTankId)}
      {targetStock &&
        renderLink('To stock', targetStock.code, () =>
          navigation.push('StockDetail', { stockId: targetStock.id }),
        )}
      {transfer &&
        renderLink('Exported to', transfer.institution, () =>
          navigation.navigate('TransferDetail', { transferId: transfer.id }),
        )}
    </EventSheet>
  );
}

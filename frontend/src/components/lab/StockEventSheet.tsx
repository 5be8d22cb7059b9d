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
  const { title, detail } = describeStockEvent(state, event);
  const location = formatTankLocation(state, tankId);

  function openStock() {
    onClose();
    navigation.navigate('StockDetail', { stockId });
  }

  function openTank(id: string) {
    onClose();
    navigation.navigate('TankDetail', { tankId: id });
  }

  return (
    <EventSheet
      eventType={isHealthEvent(event) ? 'healthEvent' : 'countEvent'}
      event={event}
      title={title}
      subtitle={detail}
      location={location}
      onClose={onClose}
    >
      <PropertyRow label="Stock" value={state.stock.get(stockId)?.code ?? ''} onPress={openStock} />
      {tankId !== null && (
        <PropertyRow label="Tank" value={location} onPress={() => openTank(tankId)} />
      )}
    </EventSheet>
  );
}

import { isHealthEvent, type StockEvent } from '@tankside/domain/model';
import { canVoidEvent } from '@tankside/domain/permissions';
import { isEventKindVoidable } from '@tankside/domain/sync';

import { ActionButton, DividedRows, PropertyRow, Sheet } from '@/components/ui';
import { useCurrentUser, useLabCalendar, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatTimestamp, joinDetails } from '@/utils';

import { describeStockEvent } from './describeStockEvent';
import { formatTankLocation } from './labText';
import { useVoidEvents } from './useVoidEvents';

export function StockEventSheet({ event, onClose }: { event: StockEvent; onClose: () => void }) {
  const state = useLabState();
  const user = useCurrentUser();
  const calendar = useLabCalendar();
  const navigation = useLabNavigation();
  const { confirmAndVoid } = useVoidEvents();

  const { stockId, tankId, voidedAt } = event;
  const { title, detail } = describeStockEvent(state, event);
  const time = formatTimestamp(event.at, calendar);
  const location = formatTankLocation(state, tankId);
  const isVoidable = voidedAt === null && isEventKindVoidable(event) && canVoidEvent(user, event);

  async function voidEvent() {
    const eventType = isHealthEvent(event) ? 'healthEvent' : 'countEvent';
    if (
      await confirmAndVoid({ eventType, eventIds: [event.id] }, joinDetails(title, location, time))
    )
      onClose();
  }

  function openStock() {
    onClose();
    navigation.navigate('StockDetail', { stockId });
  }

  function openTank(id: string) {
    onClose();
    navigation.navigate('TankDetail', { tankId: id });
  }

  return (
    <Sheet
      title={title}
      subtitle={detail}
      onClose={onClose}
      footer={
        isVoidable && (
          <ActionButton
            variant="dangerSecondary"
            label="Void this entry"
            onPress={() => void voidEvent()}
          />
        )
      }
    >
      <DividedRows>
        <PropertyRow label="When" value={time} />
        <PropertyRow label="Recorded by" value={state.user.get(event.userId)?.displayName ?? ''} />
        <PropertyRow
          label="Stock"
          value={state.stock.get(stockId)?.code ?? ''}
          onPress={openStock}
        />
        {tankId !== null && (
          <PropertyRow label="Tank" value={location} onPress={() => openTank(tankId)} />
        )}
        {voidedAt !== null && (
          <PropertyRow
            label="Voided"
            value={joinDetails(
              state.user.get(event.voidedBy)?.displayName,
              formatTimestamp(voidedAt, calendar),
            )}
          />
        )}
      </DividedRows>
    </Sheet>
  );
}

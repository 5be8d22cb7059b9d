import type { VoidableEventType } from '@tankside/domain/model';
import { canVoidEvent } from '@tankside/domain/permissions';
import { isEventKindVoidable, type VoidableEvent } from '@tankside/domain/sync';
import type { ReactNode } from 'react';

import { ActionButton, DividedRows, PropertyRow, Sheet, type SheetProps } from '@/components/ui';
import { useCurrentUser, useLabCalendar, useLabState } from '@/hooks';
import { formatTimestamp, joinDetails } from '@/utils';

import { useVoidEvents } from './useVoidEvents';

interface EventSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  eventType: VoidableEventType;
  event: VoidableEvent;
  /** Where the event happened, for the confirmation of a void. */
  location: string;
  children?: ReactNode;
}

/** Who recorded an event and when, with the button that voids it. `children` are further rows. */
export function EventSheet({
  eventType,
  event,
  location,
  children,
  ...sheetProps
}: EventSheetProps) {
  const state = useLabState();
  const user = useCurrentUser();
  const calendar = useLabCalendar();
  const { confirmAndVoid } = useVoidEvents();

  const { voidedAt } = event;
  const time = formatTimestamp(event.at, calendar);
  const isVoidable = voidedAt === null && isEventKindVoidable(event) && canVoidEvent(user, event);

  async function voidEvent() {
    const description = joinDetails(sheetProps.title, location, time);
    if (await confirmAndVoid({ eventType, eventIds: [event.id] }, description))
      sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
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
        {children}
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

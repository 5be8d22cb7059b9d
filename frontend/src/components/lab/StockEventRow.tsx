import { getCalendarDate } from '@tankside/domain/dates';
import type { StockEvent } from '@tankside/domain/model';
import { useState, type ReactNode } from 'react';

import { Column, ListRow, Pill, Typography } from '@/components/ui';
import { useLabCalendar, useLabQuery } from '@/hooks';
import { formatRelativeDate, joinDetails } from '@/utils';

import { describeStockEvent } from './describeStockEvent';
import { StockEventSheet } from './StockEventSheet';

interface StockEventRowProps {
  event: StockEvent;
  /** Precedes the event's own detail: the tank or the strain, in a list that mixes them. */
  context?: string;
  /** Shown above the date. */
  trailing?: ReactNode;
}

/** A health or count event. It opens the event's details, where it can be voided. */
export function StockEventRow({ event, context, trailing }: StockEventRowProps) {
  const { icon, tone, title, detail } = useLabQuery(describeStockEvent, event);
  const { today, timeZone } = useLabCalendar();
  // An ID rather than a flag, since a virtualized list reuses this component for other events.
  const [openEventId, setOpenEventId] = useState<string>();
  const isVoided = event.voidedAt !== null;

  return (
    <>
      <ListRow
        icon={icon}
        tone={isVoided ? 'neutral' : tone}
        title={title}
        subtitle={joinDetails(context, detail)}
        isStruckThrough={isVoided}
        hasChevron={false}
        onPress={() => setOpenEventId(event.id)}
        trailing={
          <Column gap="none" align="flex-end">
            {isVoided ? <Pill label="Voided" /> : trailing}
            <Typography variant="detail" color="muted">
              {formatRelativeDate(getCalendarDate(event.at, timeZone), today)}
            </Typography>
          </Column>
        }
      />
      {openEventId === event.id && (
        <StockEventSheet event={event} onClose={() => setOpenEventId(undefined)} />
      )}
    </>
  );
}

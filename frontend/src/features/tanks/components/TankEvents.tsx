import { listTankEvents } from '@tankside/domain/health';
import { isHealthEvent } from '@tankside/domain/model';

import { StockEventRow } from '@/components/lab';
import { ActionButton, Column, Notice, SectionLabel, Typography } from '@/components/ui';
import { useLabQuery, useStockEvents } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';

const MAX_HEALTH_EVENT_COUNT = 5;
const MAX_COUNT_EVENT_COUNT = 3;

export function TankEvents({ tankId, stockId }: { tankId: string; stockId: string }) {
  const navigation = useLabNavigation();
  const { status, retry } = useStockEvents(stockId);
  const events = useLabQuery(listTankEvents, stockId, tankId);
  const healthEvents = events.filter(isHealthEvent);
  const countEvents = events.filter((event) => event.kind === 'move' || event.kind === 'recount');

  return (
    <Column gap="lg">
      <Column gap="xs">
        <SectionLabel>Recent health events</SectionLabel>
        {status === 'error' && (
          <Notice
            tone="error"
            message="Could not load older events."
            action={{ label: 'Try again', onPress: retry }}
          />
        )}
        {healthEvents.length === 0 && status !== 'error' && (
          <Typography color="muted">
            {status === 'loading' ? 'Loading…' : 'No deaths or sickness in this tank.'}
          </Typography>
        )}
        {healthEvents.slice(0, MAX_HEALTH_EVENT_COUNT).map((event) => (
          <StockEventRow key={event.id} event={event} />
        ))}
        {healthEvents.length > MAX_HEALTH_EVENT_COUNT && (
          <ActionButton
            variant="text"
            label="See the whole history"
            onPress={() => navigation.navigate('StockDetail', { stockId, initialTab: 'History' })}
          />
        )}
      </Column>
      {countEvents.length > 0 && (
        <Column gap="xs">
          <SectionLabel>Moves and recounts</SectionLabel>
          {countEvents.slice(0, MAX_COUNT_EVENT_COUNT).map((event) => (
            <StockEventRow key={event.id} event={event} />
          ))}
        </Column>
      )}
    </Column>
  );
}

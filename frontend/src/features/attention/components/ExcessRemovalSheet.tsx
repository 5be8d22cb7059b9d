import { compareStockEvents, listStockEvents } from '@tankside/domain/counts';
import type { FishLocation } from '@tankside/domain/tanks';
import { useState } from 'react';

import { formatTankLocation, StockEventRow } from '@/components/lab';
import {
  ActionButton,
  FailureView,
  LoadingView,
  PagedRows,
  Sheet,
  Typography,
} from '@/components/ui';
import { RecountSheet } from '@/features/tanks';
import { useLabQuery, useLabState, useStockEvents } from '@/hooks';
import { joinDetails } from '@/utils';

/** Shows a stock's entries, so that one recorded twice can be voided, and offers a recount. */
export function ExcessRemovalSheet({
  location,
  onClose,
}: {
  location: Required<FishLocation>;
  onClose: () => void;
}) {
  const { status, retry } = useStockEvents(location.stockId);
  const state = useLabState();
  const events = useLabQuery(listStockEvents, location.stockId)
    .filter((event) => event.kind !== 'sickness' && event.kind !== 'assign')
    .sort((first, second) => compareStockEvents(second, first));
  const [isRecounting, setIsRecounting] = useState(false);
  if (isRecounting) return <RecountSheet location={location} onClose={onClose} />;

  return (
    <Sheet
      title="Resolve the count"
      subtitle={formatTankLocation(state, location.tankId)}
      footer={
        <ActionButton
          label="Recount"
          icon="calculator-outline"
          onPress={() => setIsRecounting(true)}
        />
      }
      onClose={onClose}
    >
      <Typography color="secondary">
        If two people logged the same fish, tap one entry and void it. If the entries are right,
        recount the fish.
      </Typography>
      {status === 'loading' && <LoadingView />}
      {status === 'error' && <FailureView title="Could not load the entries" onRetry={retry} />}
      {status === 'ready' && (
        <PagedRows
          items={events}
          renderRow={(event) => (
            <StockEventRow
              key={event.id}
              event={event}
              context={joinDetails(
                state.user.get(event.userId)?.displayName,
                event.kind !== 'move' &&
                  event.tankId !== location.tankId &&
                  formatTankLocation(state, event.tankId),
              )}
            />
          )}
        />
      )}
    </Sheet>
  );
}

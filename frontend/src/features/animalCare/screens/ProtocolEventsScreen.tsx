import { listProtocolEvents, sumPeriodEvents } from '@tankside/domain/animalCare';
import { getTimeRange } from '@tankside/domain/dates';
import { useState } from 'react';

import { formatStockName, StockEventRow } from '@/components/lab';
import { Page } from '@/components/layout';
import { formatDateRange } from '@/components/period';
import {
  ChoiceChip,
  EmptyView,
  FailureView,
  LoadingView,
  Panel,
  RecordList,
  Row,
  Typography,
} from '@/components/ui';
import { useEventRange, useLab, useLabQuery, useLabState } from '@/hooks';
import type { LabRoutes, ScreenProps } from '@/navigation/routes';
import { formatCount, joinDetails } from '@/utils';

import {
  FIGURE_EVENT_TYPES,
  FIGURE_LABELS,
  formatFigure,
  isEventInFigure,
  NO_PROTOCOL_TITLE,
  PERIOD_FIGURES,
} from '../services/periodFigures';

export function ProtocolEventsScreen({ route: { params } }: ScreenProps<'ProtocolEvents'>) {
  const protocol = useLabState().protocol.get(params.protocolId);
  const { status, retry } = useEventRange(getTimeRange(params, useLab().timeZone), {
    eventTypes: FIGURE_EVENT_TYPES,
  });
  const subtitle =
    params.protocolId === undefined ? 'All stocks' : (protocol?.title ?? NO_PROTOCOL_TITLE);
  return (
    <Page title="Deaths and recounts" subtitle={subtitle} layout="fixed" isNarrow>
      {status === 'loading' && <LoadingView />}
      {status === 'error' && <FailureView onRetry={retry} />}
      {status === 'ready' && <EventList params={params} />}
    </Page>
  );
}

function EventList({ params }: { params: LabRoutes['ProtocolEvents'] }) {
  const state = useLabState();
  const [figure, setFigure] = useState(params.figure);
  const periodEvents = useLabQuery(listProtocolEvents, params);
  const totals = sumPeriodEvents(periodEvents);
  const events = periodEvents.filter((event) => isEventInFigure(event, figure));

  return (
    <>
      <Row role="radiogroup" aria-label="Figure" wrap>
        {PERIOD_FIGURES.map((choice) => (
          <ChoiceChip
            key={choice}
            role="radio"
            label={`${FIGURE_LABELS[choice]} ${formatFigure(totals, choice)}`}
            isSelected={choice === figure}
            onPress={() => setFigure(choice)}
          />
        ))}
      </Row>
      <Typography variant="detail" color="muted" style={{ flexShrink: 0 }}>
        {joinDetails(formatCount(events.length, 'entry', 'entries'), formatDateRange(params))}
      </Typography>
      {events.length === 0 ? (
        <EmptyView
          icon="checkmark-circle-outline"
          title="None in this period"
          message="Choose another figure above, or go back and change the period."
        />
      ) : (
        <Panel fill padding="rows">
          <RecordList
            data={events}
            separator="line"
            keyExtractor={(event) => event.id}
            renderItem={({ item: event }) => {
              const stock = state.stock.get(event.stockId);
              return (
                <StockEventRow event={event} context={stock && formatStockName(state, stock)} />
              );
            }}
          />
        </Panel>
      )}
    </>
  );
}

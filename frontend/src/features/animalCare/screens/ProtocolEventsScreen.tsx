import { listProtocolEvents, sumPeriodEvents } from '@tankside/domain/animalCare';
import { getTimeRange } from '@tankside/domain/dates';
import { useMemo, useState } from 'react';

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
import { useEventRange, useLab, useLabState } from '@/hooks';
import type { LabRoutes, ScreenProps } from '@/navigation/routes';
import { formatCount, joinDetails } from '@/utils';

import {
  FIGURE_EVENT_TYPES,
  FIGURE_LABELS,
  formatFigure,
  listFigureEvents,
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
  const { lab, stock, healthEvent, countEvent } = state;
  const periodEvents = useMemo(
    () => listProtocolEvents({ lab, stock, healthEvent, countEvent }, params),
    [lab, stock, healthEvent, countEvent, params],
  );
  const totals = useMemo(
    () => sumPeriodEvents(periodEvents.deaths.concat(periodEvents.recounts)),
    [periodEvents],
  );
  const events = useMemo(() => listFigureEvents(periodEvents, figure), [periodEvents, figure]);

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
            renderItem={({ item: event }) => (
              <StockEventRow
                event={event}
                context={formatStockName(state, stock.getOrThrow(event.stockId))}
              />
            )}
          />
        </Panel>
      )}
    </>
  );
}

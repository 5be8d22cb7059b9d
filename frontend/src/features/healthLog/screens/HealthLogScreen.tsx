import { isOfHealthKind, listHealthEvents } from '@tankside/domain/health';
import { useMemo, useState } from 'react';

import { useExport } from '@/components/export';
import { Page, SummaryList } from '@/components/layout';
import { formatDateRange, PeriodPicker, usePeriod } from '@/components/period';
import { EmptyView, FailureView, LoadingView, NoMatchesView, Panel } from '@/components/ui';
import { useEventRange, useLabState, useToday } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { HealthEventRow } from '../components/HealthEventRow';
import { HealthFilterChips } from '../components/HealthFilterChips';
import {
  HealthTotalTiles,
  MostAffectedPanel,
  WeeklyHealthPanel,
} from '../components/HealthSummary';
import { createHealthTable } from '../services/healthExport';
import {
  describeHealthFilters,
  hasHealthFilters,
  NO_FILTERS,
  type HealthFilters,
} from '../services/healthFilters';
import { formatHealthTotals } from '../services/healthText';

const SHOWN_EVENT_TYPES = ['healthEvent'] as const;

export function HealthLogScreen({ route: { params }, navigation }: ScreenProps<'HealthLog'>) {
  const state = useLabState();
  const today = useToday();
  const { isWide } = useLayout();
  const period = usePeriod(
    params?.from ? { from: params.from, to: params.to ?? today } : undefined,
  );
  const { status, retry } = useEventRange(period.timeRange, { eventTypes: SHOWN_EVENT_TYPES });
  const [filters, setFilters] = useState<HealthFilters>({
    kind: params?.kind ?? null,
    stockId: params?.stockId ?? null,
    tankId: params?.tankId ?? null,
  });

  const { kind, stockId, tankId } = filters;
  const isReady = status === 'ready';
  const { healthEvent } = state;
  const eventsOfAllKinds = useMemo(
    () => listHealthEvents({ healthEvent }, period.timeRange, stockId, tankId),
    [healthEvent, period.timeRange, stockId, tankId],
  );
  const events = useMemo(
    () => eventsOfAllKinds.filter((event) => kind === null || isOfHealthKind(event, kind)),
    [eventsOfAllKinds, kind],
  );

  const { csvAction, pdfAction } = useExport(async (checkpoint) => {
    const { kindName, stockName, tankName } = describeHealthFilters(state, filters);
    return {
      title: 'Health log',
      details: [
        { label: 'Period', value: formatDateRange(period.dateRange) },
        { label: 'Kind', value: kindName ?? 'All' },
        { label: 'Stock', value: stockName ?? 'All' },
        { label: 'Tank', value: tankName ?? 'All' },
      ],
      tables: [await createHealthTable(state, events, checkpoint)],
      isLandscape: true,
    };
  });
  const exportActions = isReady ? [csvAction, pdfAction] : [];

  function renderEmptyView() {
    if (status === 'loading') return <LoadingView />;
    if (status === 'error')
      return <FailureView title="Could not load the entries" onRetry={retry} />;
    if (hasHealthFilters(filters))
      return (
        <NoMatchesView
          message="Try a longer period, or fewer filters."
          action={{ label: 'Show all entries', onPress: () => setFilters(NO_FILTERS) }}
        />
      );
    return (
      <EmptyView
        icon="medkit-outline"
        title="No deaths or sickness"
        message="Nothing was logged in this period. Log what you find on a tank, or during the daily round."
        secondaryAction={{
          label: 'Start the daily round',
          onPress: () => navigation.navigate('DailyRound'),
        }}
      />
    );
  }

  return (
    <Page
      title="Health log"
      subtitle={(isReady && formatHealthTotals(events)) || 'Deaths and sickness'}
      actions={isWide ? exportActions : []}
      menuActions={isWide ? [] : exportActions}
      layout="bare"
    >
      <SummaryList
        title="Entries"
        caption={isReady ? formatCount(events.length, 'entry', 'entries') : ''}
        items={isReady ? events : []}
        getKey={(event) => event.id}
        renderRow={(event) => <HealthEventRow event={event} />}
        emptyView={renderEmptyView()}
      >
        <PeriodPicker period={period} />
        <HealthFilterChips filters={filters} onChange={setFilters} />
        {isWide && status === 'error' && (
          <Panel fill>
            <EmptyView
              icon="bar-chart-outline"
              tone="neutral"
              title="No totals to show"
              message="They appear once the entries have loaded."
            />
          </Panel>
        )}
        {isReady && (
          <>
            <HealthTotalTiles
              events={eventsOfAllKinds}
              kind={kind}
              onChangeKind={(pickedKind) => setFilters({ ...filters, kind: pickedKind })}
            />
            {(isWide || events.length > 0) && <WeeklyHealthPanel events={events} period={period} />}
            {isWide && (
              <MostAffectedPanel
                events={events}
                onPickStock={(pickedId) => setFilters({ ...filters, stockId: pickedId })}
              />
            )}
          </>
        )}
      </SummaryList>
    </Page>
  );
}

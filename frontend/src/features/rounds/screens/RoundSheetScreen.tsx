import { addCalendarDays, getTimeRange } from '@tankside/domain/dates';
import { getMonthRange, listRoundDays, type RoundDay } from '@tankside/domain/rounds';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useExport } from '@/components/export';
import { FilterChip } from '@/components/form';
import { listRackChoices } from '@/components/lab';
import { Page, SummaryList } from '@/components/layout';
import {
  EmptyView,
  FailureView,
  Grid,
  IconAction,
  LoadingView,
  Panel,
  Row,
  StatTile,
  Typography,
} from '@/components/ui';
import { useEventRange, useLabCalendar, useLabQuery, useLabState } from '@/hooks';
import { spacing, useLayout, type ToneName } from '@/theme';

import { RackCheckRow } from '../components/RackCheckRow';
import { RackCheckSheet } from '../components/RackCheckSheet';
import { RoundCalendar } from '../components/RoundCalendar';
import { createRoundDocument } from '../services/roundExport';
import { formatDayName, formatMonthName, formatProgress } from '../services/roundText';

const SHOWN_EVENT_TYPES = ['roundEvent', 'healthEvent'] as const;

export function RoundSheetScreen() {
  const state = useLabState();
  const { today, timeZone } = useLabCalendar();
  const { isPhone } = useLayout();
  const rackChoices = useLabQuery(listRackChoices);
  const [month, setMonth] = useState(() => getMonthRange(today));
  const [date, setDate] = useState(today);
  const [rackId, setRackId] = useState<string | null>(null);
  const [openRackId, setOpenRackId] = useState<string>();

  const monthName = formatMonthName(month.from);
  const { status, retry } = useEventRange(getTimeRange(month, timeZone), {
    eventTypes: SHOWN_EVENT_TYPES,
  });
  const isReady = status === 'ready';
  const days = useLabQuery(listRoundDays, month, today, rackId);
  const checks = (isReady && days.find((day) => day.date === date)?.checks) || [];
  const openCheck = checks.find(({ rack }) => rack.id === openRackId);
  const { csvAction, pdfAction } = useExport((checkpoint) =>
    createRoundDocument(state, days, monthName, state.rack.get(rackId), checkpoint),
  );

  function openMonthAt(targetDate: string) {
    setMonth(getMonthRange(targetDate));
    setDate(targetDate);
  }

  /** Each tap on the tile selects the next of the days that it counts. */
  function renderTile(label: string, tone: ToneName, isCounted: (day: RoundDay) => boolean) {
    const dates = days.filter(isCounted).map((day) => day.date);
    const nextDate = dates.find((countedDate) => countedDate > date) ?? dates[0];
    return (
      <StatTile
        label={label}
        value={String(dates.length)}
        caption={dates.length === 1 ? 'day' : 'days'}
        tone={nextDate ? tone : undefined}
        onPress={nextDate ? () => setDate(nextDate) : undefined}
      />
    );
  }

  function renderEmptyView() {
    if (status === 'loading') return <LoadingView />;
    if (status === 'error')
      return <FailureView title="Could not load this month" onRetry={retry} />;
    return (
      <EmptyView
        icon="calendar-outline"
        tone="neutral"
        title="No round on this day"
        message="A rack is on the sheet from the day it was first signed."
      />
    );
  }

  return (
    <Page
      title="Month’s sheet"
      subtitle="Daily rounds"
      actions={[isReady && pdfAction]}
      menuActions={[isReady && csvAction]}
      hasScanButton={false}
      layout="bare"
    >
      <SummaryList
        title={formatDayName(date)}
        caption={checks.length > 0 ? formatProgress(checks) : ''}
        items={checks}
        getKey={({ rack }) => rack.id}
        renderRow={(check) => (
          <RackCheckRow check={check} onPress={() => setOpenRackId(check.rack.id)} />
        )}
        emptyView={renderEmptyView()}
      >
        <Row justify="space-between" wrap>
          <Row gap="none">
            <IconAction
              label="Previous month"
              icon="chevron-back"
              onPress={() => openMonthAt(addCalendarDays(month.from, -1))}
            />
            <Typography variant="heading" role="heading" align="center" style={styles.monthName}>
              {monthName}
            </Typography>
            <IconAction
              label="Next month"
              icon="chevron-forward"
              isDisabled={month.to >= today}
              onPress={() => openMonthAt(addCalendarDays(month.to, 1))}
            />
          </Row>
          {rackChoices.length > 1 && (
            <FilterChip
              label="Rack"
              noFilterLabel="All racks"
              choices={rackChoices}
              value={rackId}
              onChange={setRackId}
            />
          )}
        </Row>
        {isReady && (
          <>
            <Grid columnCount={3} gap={isPhone ? 'sm' : 'md'}>
              {renderTile('Complete', 'success', (day) => day.status === 'complete')}
              {renderTile('Missed', 'error', (day) => day.status === 'missed')}
              {renderTile('Findings', 'info', (day) => day.findings.length > 0)}
            </Grid>
            <Panel style={isPhone && styles.phoneCalendar}>
              <RoundCalendar days={days} selectedDate={date} onSelect={setDate} />
            </Panel>
          </>
        )}
      </SummaryList>
      {openCheck && (
        <RackCheckSheet check={openCheck} date={date} onClose={() => setOpenRackId(undefined)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  monthName: { minWidth: 136 },
  phoneCalendar: { paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});

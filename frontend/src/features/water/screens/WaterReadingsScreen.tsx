import type { Checkpoint } from '@tankside/domain/collections';
import type { TimeRange } from '@tankside/domain/dates';
import type { WaterParam } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { isOutOfRange, listReadings } from '@tankside/domain/water';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExportButtons } from '@/components/export';
import { FilterChip, listChoices } from '@/components/form';
import { WATER_PARAM_LABELS } from '@/components/lab';
import { Page } from '@/components/layout';
import { formatDateRange, PeriodPicker, usePeriod } from '@/components/period';
import {
  ChoiceChip,
  FailureView,
  LoadingView,
  NoMatchesView,
  Panel,
  RecordList,
  Row,
} from '@/components/ui';
import { useEventRange, useLabQuery, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';
import { formatCount } from '@/utils';

import { ReadingRow } from '../components/ReadingRow';
import { createReadingsTable } from '../services/readingsExport';
import { listSourceChoices } from '../services/waterSources';

const SHOWN_EVENT_TYPES = ['waterReading'] as const;

function listShownReadings(
  state: LabState,
  timeRange: TimeRange,
  sourceId: string | null,
  param: WaterParam | null,
  isFlaggedOnly: boolean,
) {
  return listReadings(state, { timeRange, sourceId, param }).filter(
    (reading) => !isFlaggedOnly || (reading.voidedAt === null && isOutOfRange(state, reading)),
  );
}

export function WaterReadingsScreen({ route }: ScreenProps<'WaterReadings'>) {
  const state = useLabState();
  const period = usePeriod();
  const { status, retry } = useEventRange(period.timeRange, { eventTypes: SHOWN_EVENT_TYPES });
  const sourceChoices = useLabQuery(listSourceChoices);
  const [sourceId, setSourceId] = useState(route.params?.sourceId ?? null);
  const [param, setParam] = useState(route.params?.param ?? null);
  const [isFlaggedOnly, setIsFlaggedOnly] = useState(false);
  const readings = useLabQuery(listShownReadings, period.timeRange, sourceId, param, isFlaggedOnly);
  const hasReadings = status === 'ready' && readings.length > 0;

  async function createDocument(checkpoint: Checkpoint) {
    const sourceName = sourceChoices.find((choice) => choice.value === sourceId)?.label;
    return {
      title: 'Water readings',
      details: [
        { label: 'Period', value: formatDateRange(period.dateRange) },
        { label: 'Rack or system', value: sourceName ?? 'All' },
        { label: 'Parameter', value: param === null ? 'All' : WATER_PARAM_LABELS[param] },
        { label: 'Values', value: isFlaggedOnly ? 'Out of range' : 'All' },
      ],
      tables: [await createReadingsTable(state, readings, checkpoint)],
    };
  }

  return (
    <Page
      title="Water readings"
      subtitle={status === 'ready' ? formatCount(readings.length, 'reading') : undefined}
      layout="fixed"
      isNarrow
      footer={<ExportButtons fill createDocument={createDocument} isDisabled={!hasReadings} />}
    >
      <PeriodPicker period={period} />
      <Row wrap>
        <FilterChip
          label="Rack"
          noFilterLabel="All racks and systems"
          choices={sourceChoices}
          value={sourceId}
          onChange={setSourceId}
        />
        <FilterChip
          label="Parameter"
          noFilterLabel="All parameters"
          choices={listChoices(WATER_PARAM_LABELS)}
          value={param}
          onChange={setParam}
        />
        <ChoiceChip
          label="Out of range"
          isSelected={isFlaggedOnly}
          onPress={() => setIsFlaggedOnly(!isFlaggedOnly)}
        />
      </Row>
      <Panel fill padding="none">
        {status === 'loading' && <LoadingView />}
        {status === 'error' && <FailureView title="Could not load the readings" onRetry={retry} />}
        {status === 'ready' && !hasReadings && (
          <NoMatchesView message="No readings here. Try a longer period or fewer filters." />
        )}
        {hasReadings && (
          <RecordList
            data={readings}
            separator="line"
            contentContainerStyle={styles.list}
            keyExtractor={(reading) => reading.id}
            renderItem={({ item }) => <ReadingRow reading={item} />}
          />
        )}
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

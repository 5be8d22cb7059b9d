import type { WaterParam } from '@tankside/domain/model';
import { StyleSheet } from 'react-native';

import { RangeLineChart } from '@/components/charts';
import { formatWaterValue, WATER_PARAM_LABELS } from '@/components/lab';
import {
  ActionButton,
  Column,
  EmptyView,
  Panel,
  Row,
  SectionLabel,
  Typography,
} from '@/components/ui';
import { useLabCalendar, useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import { formatCount, formatTimestamp, joinDetails } from '@/utils';

import { CHART_DAY_COUNT, getReadingChart } from '../services/readingChart';

import { ReadingRow } from './ReadingRow';

const ROW_COUNT = 5;
const WIDE_ROW_COUNT = 2;

export function ReadingChartPanel({ sourceId, param }: { sourceId: string; param: WaterParam }) {
  const navigation = useLabNavigation();
  const calendar = useLabCalendar();
  const { isWide } = useLayout();
  const { readings, data } = useLabQuery(getReadingChart, sourceId, param, calendar.today);
  const flaggedCount = data.points.filter((point) => point.isFlagged).length;
  const historyAction = {
    label: 'All readings',
    onPress: () => navigation.navigate('WaterReadings', { sourceId, param }),
  };

  return (
    <Panel
      title={`${WATER_PARAM_LABELS[param]}, last ${CHART_DAY_COUNT} days`}
      accessory={
        <Typography variant="detail" color="muted">
          {joinDetails(
            formatCount(data.points.length, 'reading'),
            flaggedCount > 0 && `${flaggedCount} out of range`,
          )}
        </Typography>
      }
      fill={isWide}
      gap="sm"
      style={styles.panel}
    >
      {readings.length === 0 ? (
        <EmptyView
          icon="analytics-outline"
          title="No recent readings"
          message="Enter a new reading to start the chart."
          secondaryAction={historyAction}
        />
      ) : (
        <>
          {/* The key moves the read-out to each new reading. */}
          <RangeLineChart
            key={data.points.at(-1)?.key}
            label={`${WATER_PARAM_LABELS[param]} chart`}
            data={data}
            describePoint={({ reading }) =>
              joinDetails(formatWaterValue(reading), formatTimestamp(reading.at, calendar))
            }
          />
          <Column gap="none">
            <Row justify="space-between" style={styles.listHeader}>
              <SectionLabel>Latest readings</SectionLabel>
              <ActionButton variant="text" {...historyAction} />
            </Row>
            {readings.slice(0, isWide ? WIDE_ROW_COUNT : ROW_COUNT).map((reading) => (
              <ReadingRow key={reading.id} reading={reading} />
            ))}
          </Column>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
  // Aligns the button's label, rather than its touch target, with the rows.
  listHeader: { marginRight: -spacing.sm },
});

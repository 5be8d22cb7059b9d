import type { WaterParam } from '@tankside/domain/model';
import { StyleSheet } from 'react-native';

import { RangeLineChart } from '@/components/charts';
import { formatWaterValue, WATER_PARAM_LABELS } from '@/components/lab';
import { ActionButton, Column, Panel, Row, SectionLabel, Typography } from '@/components/ui';
import { useLabCalendar, useLabQuery } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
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
        <Row justify="space-between">
          <SectionLabel>Latest readings</SectionLabel>
          <ActionButton
            variant="text"
            label="All readings"
            onPress={() => navigation.navigate('WaterReadings', { sourceId, param })}
          />
        </Row>
        {readings.length === 0 && (
          <Typography color="muted">
            {`None in the last ${CHART_DAY_COUNT} days. Enter a new reading to start the chart.`}
          </Typography>
        )}
        {readings.slice(0, isWide ? WIDE_ROW_COUNT : ROW_COUNT).map((reading) => (
          <ReadingRow key={reading.id} reading={reading} />
        ))}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});

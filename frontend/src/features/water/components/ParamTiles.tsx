import { getCalendarDate } from '@tankside/domain/dates';
import { WATER_PARAMS, type WaterParam, type WaterReading } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { findLatestReading, getWaterLevel, isReadingStale } from '@tankside/domain/water';
import { StyleSheet } from 'react-native';

import {
  formatWaterNumber,
  formatWaterValue,
  WATER_PARAM_LABELS,
  WATER_PARAM_UNITS,
} from '@/components/lab';
import {
  Column,
  Icon,
  panelStyle,
  Row,
  Touchable,
  Typography,
  type PillProps,
} from '@/components/ui';
import { useLabCalendar, useLabState } from '@/hooks';
import { colors, spacing, tones, useLayout, type Layout } from '@/theme';
import { formatRelativeDate, type LabCalendar } from '@/utils';

import { LEVEL_APPEARANCES } from '../services/waterText';

const TILE_LABELS: Record<WaterParam, string> = { ...WATER_PARAM_LABELS, DO: 'Oxygen' };

type TileRows = readonly (readonly WaterParam[])[];

const ONE_ROW: TileRows = [WATER_PARAMS];
const TWO_ROWS: TileRows = [
  ['temp', 'pH', 'conductivity', 'DO'],
  ['ammonia', 'nitrite', 'nitrate'],
];
const THREE_ROWS: TileRows = [
  ['temp', 'pH'],
  ['conductivity', 'DO'],
  ['ammonia', 'nitrite', 'nitrate'],
];

function getTileRows({ isWide, isPortraitPhone }: Layout): TileRows {
  if (isWide) return ONE_ROW;
  return isPortraitPhone ? THREE_ROWS : TWO_ROWS;
}

interface ParamTilesProps {
  sourceId: string;
  selectedParam: WaterParam;
  onSelect: (param: WaterParam) => void;
}

/** The latest value of each parameter. A tile selects the parameter to chart. */
export function ParamTiles(props: ParamTilesProps) {
  const rows = getTileRows(useLayout());
  return (
    <Column role="radiogroup" aria-label="Parameter" gap="sm">
      {rows.map((params) => (
        <Row key={params.join()} align="stretch">
          {params.map((param) => (
            <ParamTile key={param} {...props} param={param} />
          ))}
        </Row>
      ))}
    </Column>
  );
}

/** An old in-range reading shows its date, since it does not say that the water is fine now. */
function getTileStatus(
  state: LabState,
  reading: WaterReading | undefined,
  { today, timeZone }: LabCalendar,
): Required<PillProps> {
  if (!reading) return { label: 'No reading', icon: 'ellipse-outline', tone: 'neutral' };
  const level = getWaterLevel(state, reading);
  if (level !== 'inRange' || !isReadingStale(state, reading, today))
    return LEVEL_APPEARANCES[level];
  const label = formatRelativeDate(getCalendarDate(reading.at, timeZone), today);
  return { label, icon: 'time-outline', tone: 'warning' };
}

function ParamTile({
  param,
  sourceId,
  selectedParam,
  onSelect,
}: ParamTilesProps & { param: WaterParam }) {
  const state = useLabState();
  const { isPhone } = useLayout();
  const reading = findLatestReading(state, sourceId, param);
  const status = getTileStatus(state, reading, useLabCalendar());
  const isSelected = param === selectedParam;
  const hasAlert = status.tone === 'error';
  const outlineColor = hasAlert ? tones.error.solid : colors.primary;
  const statusColor = tones[status.tone].text;
  const valueText = reading ? `${formatWaterValue(reading)}, ` : '';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${WATER_PARAM_LABELS[param]}: ${valueText}${status.label}`}
      onPress={() => onSelect(param)}
      style={[
        styles.tile,
        isPhone && styles.phoneTile,
        hasAlert && styles.alertTile,
        isSelected && { borderColor: outlineColor, boxShadow: `inset 0 0 0 1px ${outlineColor}` },
      ]}
    >
      <Typography variant="detail" color="secondary" numberOfLines={1}>
        {TILE_LABELS[param]}
      </Typography>
      <Row gap="xs" align="baseline" wrap>
        <Typography variant="figure" color={reading ? 'text' : 'muted'}>
          {reading ? formatWaterNumber(reading) : '–'}
        </Typography>
        <Typography variant="small" color="secondary">
          {WATER_PARAM_UNITS[param]}
        </Typography>
      </Row>
      <Row gap="xs" style={styles.status}>
        <Icon name={status.icon} size={14} color={statusColor} />
        <Typography variant="tag" style={{ color: statusColor }}>
          {status.label}
        </Typography>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { ...panelStyle, flex: 1, padding: spacing.md, paddingRight: spacing.xs },
  phoneTile: { paddingVertical: spacing.sm },
  status: { marginTop: 'auto' },
  alertTile: { backgroundColor: tones.error.surface, borderColor: tones.error.border },
});

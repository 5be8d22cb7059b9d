import { isRackSigned, type RackCheckStatus, type RoundDay } from '@tankside/domain/rounds';
import { getISODay, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import { Column, Grid, Icon, Legend, Row, Touchable, Typography } from '@/components/ui';
import { formatHealthTotals } from '@/features/healthLog';
import { useToday } from '@/hooks';
import { colors, radii, sizes, spacing, tones, useLayout } from '@/theme';
import { joinDetails } from '@/utils';

import { CHECK_APPEARANCES, formatDayName, formatProgress } from '../services/roundText';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** A day looks like a rack with this status. */
const CHECK_STATUSES: Record<RoundDay['status'], RackCheckStatus> = {
  complete: 'fed',
  missed: 'missed',
  pending: 'pending',
  notDue: 'notDue',
};

const LEGEND_ITEMS = [
  { label: 'Complete', color: tones.success.surface, borderColor: tones.success.border },
  { label: 'Missed', color: tones.error.surface, borderColor: tones.error.border },
  { label: 'Findings', color: tones.info.solid },
];

interface RoundCalendarProps {
  /** Every day of one month. */
  days: readonly RoundDay[];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function RoundCalendar({ days, selectedDate, onSelect }: RoundCalendarProps) {
  const today = useToday();
  const { isPhone, isWide } = useLayout();
  const blankCount = getISODay(parseISO(days[0]?.date ?? selectedDate)) - 1;

  function renderDay({ date, status, checks, findings }: RoundDay) {
    const { icon, tone } = CHECK_APPEARANCES[CHECK_STATUSES[status]];
    const { surface, border, text } = tones[tone];
    const isDue = status !== 'notDue';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={date === selectedDate}
        aria-label={joinDetails(
          formatDayName(date),
          isDue && formatProgress(checks),
          formatHealthTotals(findings),
        )}
        disabled={date > today}
        onPress={() => onSelect(date)}
        style={[
          styles.day,
          !isPhone && styles.tabletDay,
          isWide && styles.wideDay,
          isDue && { backgroundColor: surface, borderColor: border },
          date === selectedDate && styles.selectedDay,
        ]}
      >
        <Typography variant="strong" color={isDue ? 'text' : 'muted'}>
          {Number(date.slice(-2))}
        </Typography>
        {isDue && (
          <Row gap="xs">
            <Icon name={icon} size={14} color={text} />
            {!isPhone && (
              <Typography variant="tag" style={{ color: text }}>
                {`${checks.filter(isRackSigned).length}/${checks.length}`}
              </Typography>
            )}
          </Row>
        )}
        {findings.length > 0 && <View style={styles.findingsDot} />}
      </Touchable>
    );
  }

  return (
    <Column>
      <View role="radiogroup" aria-label="Day">
        <Grid columnCount={WEEKDAY_LABELS.length} gap="xs">
          {WEEKDAY_LABELS.map((label) => (
            <Typography key={label} aria-hidden variant="tag" color="muted" align="center">
              {label}
            </Typography>
          ))}
          {WEEKDAY_LABELS.slice(0, blankCount).map((label) => (
            <View key={label} />
          ))}
          {days.map(renderDay)}
        </Grid>
      </View>
      <Row justify="center">
        <Legend items={LEGEND_ITEMS} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  day: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.subtle,
  },
  tabletDay: { minHeight: 56 },
  wideDay: { minHeight: 80 },
  selectedDay: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  findingsDot: {
    position: 'absolute',
    bottom: spacing.xs,
    right: spacing.xs,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: tones.info.solid,
  },
});

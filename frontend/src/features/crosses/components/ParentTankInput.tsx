import { getTankRest, type TankRest } from '@tankside/domain/crosses';
import { getTankContents } from '@tankside/domain/tanks';
import { StyleSheet } from 'react-native';

import { InputError, useFieldViewRef, type FieldBinding } from '@/components/form';
import { formatSexCounts, formatStockAge, formatTankLocation } from '@/components/lab';
import {
  Column,
  Icon,
  IconAction,
  panelStyle,
  Pill,
  Row,
  Touchable,
  Typography,
  type PillProps,
} from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { colors, radii, spacing } from '@/theme';
import { formatCount, formatFishCount, joinDetails } from '@/utils';

export const PARENT_LABELS = { female: 'Females’ tank', male: 'Males’ tank' };

const DISC_SIZE = 40;

function describeRest(rest: TankRest | undefined): PillProps {
  if (!rest) return { label: 'Not crossed before', tone: 'neutral' };
  const { daysSinceLastCross, isRested } = rest;
  const label =
    daysSinceLastCross <= 0
      ? 'Crossed today'
      : `Crossed ${formatCount(daysSinceLastCross, 'day')} ago`;
  return isRested
    ? { label, tone: 'success' }
    : { label: joinDetails(label, 'resting'), tone: 'warning', icon: 'warning-outline' };
}

interface ParentTankInputProps extends FieldBinding<string | null> {
  sex: 'female' | 'male';
  placeholder: string;
  /** Whether the next scan fills it. */
  isScanTarget: boolean;
  /** Opens the rack, for a tank whose label cannot be scanned. */
  onPress: () => void;
}

/** One parent's tank: its fish, and when they were last crossed. */
export function ParentTankInput({
  sex,
  placeholder,
  isScanTarget,
  value,
  error,
  onChange,
  onPress,
}: ParentTankInputProps) {
  const state = useLabState();
  const today = useToday();
  const viewRef = useFieldViewRef();
  const label = PARENT_LABELS[sex];
  const tank = state.tank.get(value);
  const contents = tank && getTankContents(state, tank.id);
  const restPill = contents && describeRest(getTankRest(state, contents.assignment.tankId, today));
  const fishText =
    contents &&
    (formatSexCounts(contents.assignment) || formatFishCount(contents.assignment.count));
  const details = tank
    ? joinDetails(formatTankLocation(state, tank.id), fishText ?? 'No fish')
    : placeholder;
  const stockDetails =
    contents &&
    joinDetails(
      contents.stock.code,
      formatStockAge(contents.stock, today),
      contents.stock.genotype,
    );
  const isQuarantined = tank?.state === 'quarantine';

  return (
    <Column ref={viewRef} gap="xs" style={styles.frame}>
      <Row gap="none" style={[styles.card, isScanTarget && styles.scanTarget]}>
        <Touchable
          aria-label={`${label}: ${joinDetails(contents?.strain.name, stockDetails, details, restPill?.label, isQuarantined && 'Quarantine')}`}
          onPress={onPress}
          style={styles.button}
        >
          <Column
            align="center"
            justify="center"
            style={[styles.disc, { backgroundColor: colors[`${sex}Surface`] }]}
          >
            <Icon name={sex} color={colors[sex]} />
          </Column>
          <Column gap="none" fill>
            <Typography variant="strong" numberOfLines={1}>
              {contents?.strain.name ?? label}
            </Typography>
            {stockDetails !== undefined && (
              <Typography variant="detail" color="secondary" numberOfLines={2}>
                {stockDetails}
              </Typography>
            )}
            <Typography variant="detail" color="muted">
              {details}
            </Typography>
            {restPill && (
              <Row gap="xs" wrap style={styles.pills}>
                <Pill {...restPill} />
                {isQuarantined && <Pill label="Quarantine" tone="error" />}
              </Row>
            )}
          </Column>
          {!tank && <Icon name="grid-outline" color={colors.primary} />}
        </Touchable>
        {tank && (
          <IconAction
            label={`Clear ${label.toLowerCase()}`}
            icon="close-circle"
            color="muted"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {error !== undefined && <InputError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  card: { ...panelStyle, flexGrow: 1 },
  scanTarget: { borderColor: colors.primary, borderStyle: 'dashed' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, borderRadius: radii.pill },
  pills: { marginTop: spacing.xs },
});

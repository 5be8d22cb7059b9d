import { getOccupancy } from '@tankside/domain/facility';
import type { Rack } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { listRackPositions } from '@tankside/domain/tanks';
import { listAlertReadings } from '@tankside/domain/water';
import { StyleSheet, View } from 'react-native';

import { RackMiniature, TANK_STATE_TONES, type MiniatureCell } from '@/components/rack';
import { Icon, panelStyle, Row, Touchable, Typography } from '@/components/ui';
import { RackWaterPill } from '@/features/water';
import { useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { colors, radii, spacing, tones } from '@/theme';

const MINIATURE_HEIGHT = 76;

function listMiniatureCells(state: LabState, rack: Rack): MiniatureCell[] {
  return listRackPositions(state, rack)
    .flat()
    .map(({ position: { row, col }, tank }) => ({
      row,
      col,
      columnSpan: tank?.columnSpan ?? 1,
      color: tank?.stockId ? TANK_STATE_TONES[tank.state].solid : colors.border,
    }));
}

export function RackCard({ rack, isCheckedToday }: { rack: Rack; isCheckedToday: boolean }) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const cells = useLabQuery(listMiniatureCells, rack);
  const { usedSlotCount, slotCount } = getOccupancy(state, [rack]);
  const hasWaterAlert = listAlertReadings(state, rack.id).length > 0;

  return (
    <Touchable
      onPress={() => navigation.navigate('Rack', { rackId: rack.id })}
      style={[styles.card, hasWaterAlert && styles.alertCard]}
    >
      <Row style={styles.nameRow}>
        <Typography variant="heading" numberOfLines={2} style={styles.name}>
          {rack.name}
        </Typography>
        {isCheckedToday && (
          <View accessible role="img" aria-label="Checked today">
            <Icon name="checkmark-done-circle" color={colors.primary} />
          </View>
        )}
        {hasWaterAlert && (
          <View accessible role="img" aria-label="Water alert" style={styles.alertDot} />
        )}
      </Row>
      <RackMiniature
        rowCount={rack.rows}
        columnCount={rack.cols}
        cells={cells}
        height={MINIATURE_HEIGHT}
      />
      <Row justify="space-between" wrap>
        <Typography variant="detail" color="muted">
          <Typography variant="label">{usedSlotCount}</Typography> of {slotCount} in use
        </Typography>
        <RackWaterPill rackId={rack.id} />
      </Row>
    </Touchable>
  );
}

export function AddRackCard({ onPress }: { onPress: () => void }) {
  return (
    <Touchable aria-label="Add rack" onPress={onPress} style={[styles.card, styles.addCard]}>
      <Icon name="add" color={colors.primary} />
      <Typography variant="strong" color="primary">
        Add rack
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...panelStyle, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  alertCard: { borderColor: tones.error.border },
  nameRow: { flexGrow: 1 },
  name: { flex: 1 },
  alertDot: {
    width: 16,
    height: 16,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: tones.error.surface,
    backgroundColor: tones.error.solid,
  },
  addCard: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 120,
    borderColor: colors.disabled,
    borderStyle: 'dashed',
    backgroundColor: colors.page,
  },
});

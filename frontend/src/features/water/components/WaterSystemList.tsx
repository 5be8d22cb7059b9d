import type { WaterSystem } from '@tankside/domain/model';
import { StyleSheet, View } from 'react-native';

import { PageList, PanelSegment } from '@/components/layout';
import { ActionButton, Column, ListRow, Row, Typography } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { colors, spacing } from '@/theme';
import { formatCount } from '@/utils';

import { listWaterSystemRows, type WaterSystemRow } from '../services/waterSystemRows';
import { RackWaterPill } from './RackWaterPill';

interface WaterSystemListProps {
  explanation: string;
  /** Undefined for a role that cannot edit. */
  onEdit: ((system: WaterSystem) => void) | undefined;
}

/** A panel of racks per water system. */
export function WaterSystemList({ explanation, onEdit }: WaterSystemListProps) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const rows = useLabQuery(listWaterSystemRows);

  function renderRow(row: WaterSystemRow) {
    if (row.kind === 'rack') {
      return (
        <View style={styles.rack}>
          <ListRow
            title={row.rack.name}
            subtitle={state.room.get(row.rack.roomId)?.name}
            trailing={<RackWaterPill rackId={row.rack.id} />}
            onPress={() => navigation.push('WaterQuality', { sourceId: row.rack.id })}
          />
        </View>
      );
    }
    const { system, rackCount } = row;
    return (
      <Row style={styles.heading}>
        <Column fill gap="none">
          <Typography variant="heading" role="heading">
            {system?.name ?? 'Racks with their own water'}
          </Typography>
          <Typography variant="detail" color="muted">
            {formatCount(rackCount, 'rack')}
          </Typography>
        </Column>
        {system && onEdit && (
          <ActionButton
            variant="text"
            icon="create-outline"
            label="Edit"
            accessibilityLabel={`Edit ${system.name}`}
            onPress={() => onEdit(system)}
          />
        )}
      </Row>
    );
  }

  return (
    <PageList
      data={rows}
      separator="none"
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={<Typography color="secondary">{explanation}</Typography>}
      renderItem={({ item: row }) => (
        <PanelSegment
          isFirst={row.kind === 'heading'}
          isLast={row.isLastOfGroup}
          style={[styles.segment, row.kind === 'heading' && styles.firstSegment]}
        >
          {renderRow(row)}
        </PanelSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  segment: { paddingHorizontal: spacing.lg },
  firstSegment: { marginTop: spacing.md },
  heading: { paddingVertical: spacing.md },
  rack: { borderTopWidth: 1, borderTopColor: colors.border },
});

import { isRackSigned, type RackCheck } from '@tankside/domain/rounds';
import { StyleSheet, View } from 'react-native';

import { Column, Meter, RecordList, Typography } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { formatProgress } from '../services/roundText';
import { RackCheckRow } from './RackCheckRow';

export function RoundMeter({ checks }: { checks: readonly RackCheck[] }) {
  return (
    <Column gap="xs">
      <Typography variant="strong">{formatProgress(checks)}</Typography>
      <Meter label="Racks checked" ratio={checks.filter(isRackSigned).length / checks.length} />
    </Column>
  );
}

interface RoundRackListProps {
  checks: readonly RackCheck[];
  currentRackId: string | undefined;
  onPick: (rackId: string) => void;
}

export function RoundRackList({ checks, currentRackId, onPick }: RoundRackListProps) {
  return (
    <RecordList
      data={checks}
      separator="none"
      revealedIndex={checks.findIndex(({ rack }) => rack.id === currentRackId)}
      keyExtractor={({ rack }) => rack.id}
      renderItem={({ item: check }) => (
        <View style={[styles.row, check.rack.id === currentRackId && styles.currentRow]}>
          <RackCheckRow check={check} onPress={() => onPick(check.rack.id)} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.card,
  },
  currentRow: { borderColor: colors.primary, backgroundColor: colors.tint },
});

import { getCrossStage } from '@tankside/domain/crosses';
import type { Cross } from '@tankside/domain/model';
import { StyleSheet } from 'react-native';

import type { RecordRowProps } from '@/components/layout';
import { InitialsDisc, Panel } from '@/components/ui';
import { useLab, useLabState, useToday } from '@/hooks';
import { colors, spacing } from '@/theme';

import { CrossActions } from './CrossActions';
import { CrossRow } from './CrossRow';

interface CrossCardProps extends RecordRowProps {
  cross: Cross;
  onRecordEggs: () => void;
}

export function CrossCard({ cross, onRecordEggs, query, isSelected, onPress }: CrossCardProps) {
  const state = useLabState();
  const stage = getCrossStage(state, cross, useToday());
  const hasActions = stage === 'due' || stage === 'incubating';
  const creator = state.user.get(cross.createdBy);
  const hasMembers = useLab().mode === 'server';
  return (
    <Panel padding="rows" gap="none" style={isSelected && styles.selected}>
      <CrossRow
        cross={cross}
        query={query}
        leading={hasMembers && creator && <InitialsDisc name={creator.displayName} />}
        hasChevron={false}
        onPress={onPress}
      />
      {hasActions && (
        <CrossActions cross={cross} onRecordEggs={onRecordEggs} style={styles.actions} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  actions: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

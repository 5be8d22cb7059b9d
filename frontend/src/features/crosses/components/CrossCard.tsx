import { getCrossStage } from '@tankside/domain/crosses';
import type { Cross } from '@tankside/domain/model';
import { StyleSheet } from 'react-native';

import type { RecordRowProps } from '@/components/layout';
import { InitialsDisc, Panel } from '@/components/ui';
import { useLab, useLabState, useToday, type DoubleTapGuard } from '@/hooks';
import { colors, spacing } from '@/theme';

import { CrossButtons } from './CrossButtons';
import { CrossRow } from './CrossRow';
import { useCrossActions } from './useCrossActions';

interface CrossCardProps extends RecordRowProps {
  cross: Cross;
  /** Shared by the list, since a finished card leaves its position to the next one. */
  tapGuard: DoubleTapGuard;
  onRecordEggs: () => void;
}

export function CrossCard({
  cross,
  tapGuard,
  onRecordEggs,
  query,
  isSelected,
  onPress,
}: CrossCardProps) {
  const state = useLabState();
  const stage = getCrossStage(state, cross, useToday());
  const actions = useCrossActions(cross, onRecordEggs, tapGuard);
  const hasActions = actions.length > 0 && (stage === 'due' || stage === 'incubating');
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
      {hasActions && <CrossButtons actions={actions} style={styles.actions} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  actions: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

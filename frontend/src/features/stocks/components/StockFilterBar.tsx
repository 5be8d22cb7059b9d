import type { LabState } from '@tankside/domain/state';
import type { StockFilter } from '@tankside/domain/stocks';
import { listStrains } from '@tankside/domain/strains';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, listChoices } from '@/components/form';
import { LIFE_STAGE_LABELS, listMemberChoices } from '@/components/lab';
import { ChoiceChip } from '@/components/ui';
import { useCurrentUser, useLab, useLabQuery } from '@/hooks';
import { spacing, useLayout } from '@/theme';

const STATUS_CHOICES = listChoices({ live: 'Live', archived: 'Archived' });
const LIFE_STAGE_CHOICES = listChoices(LIFE_STAGE_LABELS);

function listStrainChoices(state: LabState) {
  return listStrains(state).map(({ id, name }) => ({ value: id, label: name }));
}

interface StockFilterBarProps {
  filter: StockFilter;
  onChange: (filter: StockFilter) => void;
}

export function StockFilterBar({ filter, onChange }: StockFilterBarProps) {
  const user = useCurrentUser();
  const hasMembers = useLab().mode === 'server';
  const { pagePadding } = useLayout();
  const strainChoices = useLabQuery(listStrainChoices);
  const memberChoices = useLabQuery(listMemberChoices);
  const isMine = filter.ownerId === user.id;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { marginHorizontal: -pagePadding }]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: pagePadding }]}
    >
      {hasMembers && (
        <ChoiceChip
          label="Mine"
          icon="person-outline"
          isSelected={isMine}
          onPress={() => onChange({ ...filter, ownerId: isMine ? null : user.id })}
        />
      )}
      <FilterChip
        label="Status"
        noFilterLabel="Live and archived"
        choices={STATUS_CHOICES}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterChip
        label="Strain"
        noFilterLabel="All strains"
        choices={strainChoices}
        value={filter.strainId}
        onChange={(strainId) => onChange({ ...filter, strainId })}
      />
      <FilterChip
        label="Life stage"
        noFilterLabel="All stages"
        choices={LIFE_STAGE_CHOICES}
        value={filter.lifeStage}
        onChange={(lifeStage) => onChange({ ...filter, lifeStage })}
      />
      {hasMembers && (
        <FilterChip
          label="Owner"
          noFilterLabel="Everyone"
          choices={memberChoices}
          value={filter.ownerId}
          onChange={(ownerId) => onChange({ ...filter, ownerId })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm },
});

import type { LabState } from '@tankside/domain/state';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordList, SectionLabel } from '@/components/ui';
import { spacing } from '@/theme';
import { formatNumber, joinDetails } from '@/utils';

import { getChangeKey } from '../services/listedChange';
import type { ChangeSection } from '../services/useChangeList';
import { ChangeRow } from './ChangeRow';

interface ChangeListProps {
  state: LabState;
  sections: readonly ChangeSection[];
  header: ReactElement;
  selectedKey: string | undefined;
  onSelect: (key: string) => void;
}

export function ChangeList({ state, sections, header, selectedKey, onSelect }: ChangeListProps) {
  return (
    <RecordList
      data={sections.flatMap((section) => [section, ...section.changes])}
      keyExtractor={(item) => ('changes' in item ? item.title : getChangeKey(item))}
      getItemType={(item) => ('changes' in item ? 'section' : 'change')}
      ListHeaderComponent={header}
      renderItem={({ item }) =>
        'changes' in item ? (
          <View style={styles.sectionLabel}>
            <SectionLabel>
              {joinDetails(item.title, formatNumber(item.changes.length))}
            </SectionLabel>
          </View>
        ) : (
          <ChangeRow
            state={state}
            change={item}
            isSelected={getChangeKey(item) === selectedKey}
            onPress={() => onSelect(getChangeKey(item))}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { paddingTop: spacing.lg },
});

import type { Strain } from '@tankside/domain/model';
import { ScrollView, StyleSheet } from 'react-native';

import { DetailPane } from '@/components/layout';
import { LinkedToolsPanel } from '@/features/bioTools';
import { spacing } from '@/theme';

import { StrainStocksPanel } from './StrainStocksPanel';
import { StrainSummary } from './StrainSummary';
import { useStrainActions } from './useStrainActions';

/** Strain Detail beside the list, on a landscape tablet. */
export function StrainPane({ strain }: { strain: Strain }) {
  const { editAction, menuActions } = useStrainActions(strain);
  return (
    <DetailPane title={strain.name} actions={[editAction]} menuActions={menuActions}>
      <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
        <StrainSummary strain={strain} />
        <StrainStocksPanel strainId={strain.id} />
        <LinkedToolsPanel strainId={strain.id} />
      </ScrollView>
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});

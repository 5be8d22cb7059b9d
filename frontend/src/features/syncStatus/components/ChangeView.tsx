import { ScrollView, StyleSheet } from 'react-native';

import { DetailPane } from '@/components/layout';
import { Sheet } from '@/components/ui';
import { useLabCalendar } from '@/hooks';
import { spacing, useLayout } from '@/theme';

import { describeChange } from '../services/describeChange';
import { formatAuthorship, isChangeRejected } from '../services/listedChange';
import { ChangeDetails, type ChangeProps } from './ChangeDetails';
import { RejectionActions } from './RejectionActions';

/** One change with its actions. It fills the detail pane of a landscape tablet, and is a sheet elsewhere. */
export function ChangeView({ state, change, onClose }: ChangeProps & { onClose: () => void }) {
  const { isWide } = useLayout();
  const { title } = describeChange(state, change);
  const subtitle = formatAuthorship(state, change, useLabCalendar());
  const details = <ChangeDetails state={state} change={change} />;
  const actions = isChangeRejected(change) && (
    <RejectionActions state={state} change={change} onResolved={onClose} />
  );

  if (!isWide) {
    return (
      <Sheet title={title} subtitle={subtitle} footer={actions} onClose={onClose}>
        {details}
      </Sheet>
    );
  }
  return (
    <DetailPane title={title} subtitle={subtitle} footer={actions}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {details}
      </ScrollView>
    </DetailPane>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

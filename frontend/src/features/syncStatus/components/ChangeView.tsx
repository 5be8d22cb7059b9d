import { ScrollView, StyleSheet } from 'react-native';

import { Column, Sheet, Typography } from '@/components/ui';
import { useLabCalendar } from '@/hooks';
import { colors, spacing, useLayout } from '@/theme';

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
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Column gap="none">
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
          <Typography variant="detail" color="muted">
            {subtitle}
          </Typography>
        </Column>
        {details}
      </ScrollView>
      {actions && <Column style={styles.actions}>{actions}</Column>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.lg },
  actions: { padding: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
});

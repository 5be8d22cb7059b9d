import { ScrollView, StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { spacing, useLayout, type ToneName } from '@/theme';

import { ActionButton, type ActionButtonProps } from './ActionButton';
import { useAnnouncement } from './announcements';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Typography } from './Typography';

interface EmptyViewProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ActionButtonProps | false;
  secondaryAction?: ActionButtonProps | false;
}

export function EmptyView({ icon, tone, title, message, action, secondaryAction }: EmptyViewProps) {
  const { isLandscapePhone } = useLayout();
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconDisc icon={icon} tone={tone} size={isLandscapePhone ? 48 : 88} />
      <Typography variant="heading" role="heading" align="center">
        {title}
      </Typography>
      <Typography color="muted" align="center" style={styles.message}>
        {message}
      </Typography>
      {action && <ActionButton {...action} />}
      {secondaryAction && <ActionButton variant="secondary" {...secondaryAction} />}
    </ScrollView>
  );
}

export function NoMatchesView({
  message = 'Check the spelling, or try fewer characters.',
  action,
}: Partial<Pick<EmptyViewProps, 'message' | 'action'>>) {
  const title = 'No matches';
  useAnnouncement(title);
  return (
    <EmptyView
      icon="search-outline"
      tone="neutral"
      title={title}
      message={message}
      secondaryAction={action}
    />
  );
}

interface FailureViewProps {
  title?: string;
  message?: string;
  onRetry: () => void;
}

export function FailureView({
  title = 'Could not load this',
  message = 'Nothing was lost. Try again.',
  onRetry,
}: FailureViewProps) {
  useAnnouncement(title);
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function LoadingView({ label = 'Loading…' }: { label?: string }) {
  return (
    <Column style={styles.container}>
      <ActivityIndicator aria-label={label} />
      <Typography color="muted">{label}</Typography>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  message: { maxWidth: 380 },
});

import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, spacing } from '@/theme';

import { ActionButton } from './ActionButton';
import { useAnnouncement } from './announcements';
import { Column, Row } from './Flex';
import { Overlay } from './Overlay';
import { Typography } from './Typography';

const MAX_WIDTH = 420;

export interface Confirmation {
  title: string;
  /** Names what the action affects. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: Confirmation & { onAnswer: (isConfirmed: boolean) => void }) {
  const { width: windowWidth } = useWindowDimensions();
  useAnnouncement(`${title} ${message}`);
  // On iOS, Paper centres and paints an outer view but applies `maxWidth` to an inner one.
  const width = Math.min(MAX_WIDTH, windowWidth - 2 * spacing.xl);
  return (
    <Overlay>
      <Dialog visible onDismiss={() => onAnswer(false)} style={[styles.dialog, { width }]}>
        <Column role="alertdialog" aria-modal aria-label={title} style={styles.content}>
          <ScrollView contentContainerStyle={styles.text} alwaysBounceVertical={false}>
            <Typography variant="title" role="heading">
              {title}
            </Typography>
            <Typography color="secondary">{message}</Typography>
          </ScrollView>
          <Row wrap style={styles.buttons}>
            <ActionButton
              fill
              variant="secondary"
              label={cancelLabel}
              onPress={() => onAnswer(false)}
            />
            <ActionButton
              fill
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </Column>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    flexShrink: 1,
    maxHeight: '100%',
    marginHorizontal: 0,
    borderRadius: radii.sheet,
  },
  content: { flexShrink: 1, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
  text: { gap: spacing.md },
  buttons: { marginTop: spacing.sm },
});

import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, tones, type ToneName } from '@/theme';

import type { Action } from './ActionButton';
import { useAnnouncement } from './announcements';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TONE_ICONS: Record<ToneName, IconName> = {
  success: 'checkmark-circle-outline',
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface NoticeProps {
  tone: ToneName;
  /** A bold sentence before `message`. */
  title?: string;
  message: string;
  icon?: IconName;
  action?: Action;
}

/** An inline alert. A screen reader announces it, unless it is `neutral` help text. */
export function Notice({ tone, title, message, icon = TONE_ICONS[tone], action }: NoticeProps) {
  const { text, surface } = tones[tone];
  useAnnouncement(tone === 'neutral' ? undefined : `${title ?? ''} ${message}`.trim());
  return (
    <Row gap="none" justify="flex-end" wrap style={[styles.notice, { backgroundColor: surface }]}>
      <Row gap="md" accessible role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
        <Icon name={icon} color={text} />
        <Typography color="secondary" style={title === undefined && { color: text }}>
          {title !== undefined && (
            <Typography variant="strong" style={{ color: text }}>
              {title}{' '}
            </Typography>
          )}
          {message}
        </Typography>
      </Row>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Typography variant="strong" style={{ color: text }}>
            {action.label}
          </Typography>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.card, paddingHorizontal: spacing.lg },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 220, paddingVertical: spacing.md },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.lg },
});

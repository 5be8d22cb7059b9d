import { StyleSheet } from 'react-native';

import { badgeTones, radii, spacing, type ToneName } from '@/theme';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

export interface PillProps {
  label: string;
  tone?: ToneName;
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const { text, surface } = badgeTones[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: surface }]}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <Typography variant="tag" style={{ color: text }}>
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: radii.pill,
    minHeight: 24,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
  },
});

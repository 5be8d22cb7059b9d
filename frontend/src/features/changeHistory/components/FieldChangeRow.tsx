import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton, Column, Icon, Row, Typography } from '@/components/ui';
import { radii, spacing, tones, useLayout, type Tone } from '@/theme';

import type { FieldChangeText } from '../services/describeFieldChanges';

const MAX_COLLAPSED_LENGTH = 200;

function ValueBox({ text, tone, isExpanded }: { text: string; tone: Tone; isExpanded: boolean }) {
  const isTruncated = !isExpanded && text.length > MAX_COLLAPSED_LENGTH;
  return (
    <View style={[styles.value, { backgroundColor: tone.surface }]}>
      <Typography numberOfLines={isTruncated ? 3 : undefined} style={{ color: tone.text }}>
        {text}
      </Typography>
    </View>
  );
}

export function FieldChangeRow({ label, fromText, toText }: FieldChangeText) {
  const { isPhone } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = Math.max(fromText.length, toText.length) > MAX_COLLAPSED_LENGTH;

  return (
    <Column gap="none">
      <Row
        accessible
        role="group"
        aria-label={`${label}: from ${fromText} to ${toText}`}
        align="flex-start"
      >
        <Typography color="muted" style={[styles.label, isPhone && styles.phoneLabel]}>
          {label}
        </Typography>
        <Row fill wrap gap="xs">
          <ValueBox text={fromText} tone={tones.neutral} isExpanded={isExpanded} />
          <Row gap="xs" style={styles.newValue}>
            <Icon name="arrow-forward" size={16} />
            <ValueBox text={toText} tone={tones.success} isExpanded={isExpanded} />
          </Row>
        </Row>
      </Row>
      {isLong && (
        <ActionButton
          variant="text"
          label={isExpanded ? 'Show less' : 'Show the full text'}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { width: 160, paddingVertical: spacing.xs },
  phoneLabel: { width: '28%' },
  newValue: { maxWidth: '100%' },
  value: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
  },
});

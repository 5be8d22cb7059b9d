import type { LabelDesign, TankLabel } from '@tankside/domain/labels';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconAction, Panel, Row, Typography } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { LabelDrawing } from './LabelDrawing';

const MAX_ROLL_PREVIEW_COUNT = 4;

interface LabelPreviewProps {
  labels: readonly TankLabel[];
  design: LabelDesign;
}

/** One label at a time, enlarged. */
export function LabelPreview({ labels, design }: LabelPreviewProps) {
  const [selectedIndex, setSelectedIndex] = useState(0);
  // Another design can skip labels.
  const index = Math.min(selectedIndex, labels.length - 1);
  const label = labels[index];
  if (!label) return null;

  const pager = labels.length > 1 && (
    <Row gap="none">
      <IconAction
        label="Previous label"
        icon="chevron-back"
        isDisabled={index === 0}
        onPress={() => setSelectedIndex(index - 1)}
      />
      <Typography variant="label" color="secondary">
        {index + 1} of {labels.length}
      </Typography>
      <IconAction
        label="Next label"
        icon="chevron-forward"
        isDisabled={index === labels.length - 1}
        onPress={() => setSelectedIndex(index + 1)}
      />
    </Row>
  );
  return (
    <Panel title="Preview" button={pager}>
      <Column align="center" style={styles.backing}>
        <LabelDrawing label={label} design={design} maxScale={5} />
      </Column>
    </Panel>
  );
}

/** The first labels in the order in which they leave a roll printer. */
export function RollPreview({ labels, design }: LabelPreviewProps) {
  const hiddenCount = labels.length - MAX_ROLL_PREVIEW_COUNT;
  return (
    <Panel title="On the roll">
      <Typography variant="detail" color="muted">
        In the print dialog, choose {design.format.name} as the paper.
      </Typography>
      <Column gap="sm" align="center" style={styles.backing}>
        {labels.slice(0, MAX_ROLL_PREVIEW_COUNT).map((label) => (
          <LabelDrawing key={label.tankId} label={label} design={design} maxScale={3.2} />
        ))}
        {hiddenCount > 0 && (
          <Typography variant="label" color="secondary">
            and {hiddenCount} more
          </Typography>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  backing: { padding: spacing.lg, borderRadius: radii.input, backgroundColor: colors.track },
});

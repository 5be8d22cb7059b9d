import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconDisc, Panel, Row, Typography, type IconName } from '@/components/ui';

interface TaskPanelProps {
  icon: IconName;
  title: string;
  description: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** Fills its cell of a `Grid`, so that the panels of a row and their buttons line up. */
export function TaskPanel({ icon, title, description, accessory, children }: TaskPanelProps) {
  return (
    <Panel style={styles.grow}>
      <Row gap="md">
        <IconDisc icon={icon} />
        <Column fill>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
        </Column>
        {accessory}
      </Row>
      <Typography color="secondary" style={styles.grow}>
        {description}
      </Typography>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});

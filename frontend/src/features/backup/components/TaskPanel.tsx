import type { ReactNode } from 'react';

import { Column, IconDisc, Panel, Row, Typography, type IconName } from '@/components/ui';

interface TaskPanelProps {
  icon: IconName;
  title: string;
  description: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function TaskPanel({ icon, title, description, accessory, children }: TaskPanelProps) {
  return (
    <Panel>
      <Row gap="md">
        <IconDisc icon={icon} />
        <Column fill>
          <Typography variant="heading" role="heading">
            {title}
          </Typography>
        </Column>
        {accessory}
      </Row>
      <Typography color="secondary">{description}</Typography>
      {children}
    </Panel>
  );
}

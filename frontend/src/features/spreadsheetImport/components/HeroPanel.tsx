import type { ReactNode } from 'react';

import {
  Column,
  IconDisc,
  Panel,
  Typography,
  useAnnouncement,
  type IconName,
} from '@/components/ui';
import { useLayout, type ToneName } from '@/theme';

interface HeroPanelProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  message: string;
  children: ReactNode;
}

/** Opens a step with an icon, a title and one sentence. */
export function HeroPanel({ icon, tone, title, message, children }: HeroPanelProps) {
  const { isLandscapePhone } = useLayout();
  useAnnouncement(title);
  return (
    <Panel gap="lg">
      <Column align="center" gap="sm">
        {!isLandscapePhone && <IconDisc icon={icon} tone={tone} size={64} />}
        <Typography variant="title" role="heading" align="center">
          {title}
        </Typography>
        <Typography color="muted" align="center">
          {message}
        </Typography>
      </Column>
      {children}
    </Panel>
  );
}

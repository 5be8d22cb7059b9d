import type { ReactNode } from 'react';

import { Column, DividedRows, Panel, SectionLabel, Typography } from '@/components/ui';

interface SettingsGroupProps {
  title: string;
  footnote?: string | false;
  children: ReactNode;
}

export function SettingsGroup({ title, footnote, children }: SettingsGroupProps) {
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Panel padding="rows">
        <DividedRows>{children}</DividedRows>
      </Panel>
      {footnote ? (
        <Typography variant="detail" color="muted">
          {footnote}
        </Typography>
      ) : null}
    </Column>
  );
}

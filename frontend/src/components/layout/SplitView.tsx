import type { ReactNode } from 'react';

import { Column, Panel, Row } from '@/components/ui';
import { sizes, useLayout } from '@/theme';

interface SplitViewProps {
  /** Shown in a panel beside `children` on a landscape tablet, and not at all elsewhere. */
  pane: ReactNode;
  paneWidth?: number;
  children: ReactNode;
}

export function SplitView({ pane, paneWidth = sizes.detailPane, children }: SplitViewProps) {
  const { isWide } = useLayout();
  return (
    <Row fill gap="lg" align="stretch">
      <Column fill>{children}</Column>
      {isWide && (
        <Panel padding="none" gap="none" style={{ width: paneWidth }}>
          {pane}
        </Panel>
      )}
    </Row>
  );
}

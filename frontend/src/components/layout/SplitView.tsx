import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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
  // After a rotation the pane is hidden rather than unmounted, which keeps its open sheets.
  const [hasPane, setHasPane] = useState(isWide);
  if (isWide && !hasPane) setHasPane(true);

  return (
    <Row fill gap="lg" align="stretch">
      <Column fill>{children}</Column>
      {hasPane && (
        <Panel padding="none" gap="none" style={[{ width: paneWidth }, !isWide && styles.hidden]}>
          {pane}
        </Panel>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});

import type { Stock } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import { StyleSheet } from 'react-native';

import { usePageInsets } from '@/components/layout';
import { ActionButton, Column, Grid, Notice, Row } from '@/components/ui';
import { SpawningPanel } from '@/features/crosses';
import { ExperimentsPanel } from '@/features/experiments';
import { useCurrentUser } from '@/hooks';
import { colors, spacing, useLayout } from '@/theme';

import { DistributedStocksPanel } from './DistributedStocksPanel';
import { StockNotices } from './StockNotices';
import { StockProperties } from './StockProperties';
import { TabFrame } from './TabFrame';
import { useBreedingActions } from './useStockActions';

export function OverviewTab({ stock }: { stock: Stock }) {
  const { isWide, isLandscapePhone } = useLayout();
  const { horizontalPadding } = usePageInsets();
  const canEdit = canEditStock(useCurrentUser(), stock);
  const actions = useBreedingActions(stock);

  return (
    <>
      <TabFrame stock={stock} hasTilesOnPhone>
        <StockNotices stock={stock} />
        <Grid columnCount={isWide ? 2 : 1}>
          <Column>
            <StockProperties stock={stock} />
            {!canEdit && (
              <Notice
                tone="neutral"
                icon="lock-closed-outline"
                message="Only its owner or a manager can edit or distribute this stock."
              />
            )}
          </Column>
          <Column>
            <DistributedStocksPanel sourceStockId={stock.id} />
            <SpawningPanel stockId={stock.id} />
            <ExperimentsPanel stockId={stock.id} />
          </Column>
        </Grid>
      </TabFrame>
      {!isWide && !isLandscapePhone && actions.length > 0 && (
        <Row wrap style={[styles.footer, horizontalPadding]}>
          {actions.map((action) => (
            <ActionButton
              key={action.label}
              {...action}
              fill
              variant={action === actions.at(-1) ? 'primary' : 'secondary'}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});

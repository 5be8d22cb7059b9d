import type { Stock } from '@tankside/domain/model';
import { useState } from 'react';
import { View } from 'react-native';

import { MissingRecordPage, Page, usePageInsets } from '@/components/layout';
import { Notice } from '@/components/ui';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import { formatCount, formatDate, joinDetails } from '@/utils';

import { HandOverSheet } from '../components/HandOverSheet';
import { StockTabs } from '../components/StockTabs';
import { useBreedingActions, useStockMenuActions } from '../components/useStockActions';

export function StockDetailScreen(props: ScreenProps<'StockDetail'>) {
  const stock = useLabState().stock.getUndeleted(props.route.params.stockId);
  if (!stock) return <MissingRecordPage recordName="Stock" />;
  return <StockPage key={stock.id} {...props} stock={stock} />;
}

function StockPage({ stock, route, navigation }: ScreenProps<'StockDetail'> & { stock: Stock }) {
  const state = useLabState();
  const strain = state.strain.get(stock.strainId);
  // Undo empties the tanks again.
  const filledTankIds = (route.params.filledTankIds ?? []).filter(
    (id) => state.tank.get(id)?.stockId,
  );
  const { isWide, isLandscapePhone, isLargeTextPhone } = useLayout();
  const { horizontalPadding } = usePageInsets();
  const [isHandOverOpen, setIsHandOverOpen] = useState(false);
  const breedingActions = useBreedingActions(stock);
  const menuActions = useStockMenuActions(stock, () => setIsHandOverOpen(true));

  function printLabels() {
    navigation.setParams({ filledTankIds: undefined });
    navigation.navigate('PrintLabels', { tankIds: filledTankIds });
  }

  // `Page` stays outside the tabs, since it reads the stack's route for its Back button and insets.
  return (
    <Page
      title={strain?.name ?? 'Stock'}
      subtitle={joinDetails(
        `Stock ${stock.code}`,
        !isLargeTextPhone && `born ${formatDate(stock.birthDate)}`,
      )}
      actions={isWide || isLandscapePhone ? breedingActions : []}
      menuActions={menuActions}
      layout="bare"
    >
      {filledTankIds.length > 0 && (
        <View style={[horizontalPadding, { paddingTop: spacing.lg }]}>
          <Notice
            tone="info"
            icon="pricetag-outline"
            message={`You just filled ${formatCount(filledTankIds.length, 'tank')}.`}
            action={{
              label: filledTankIds.length === 1 ? 'Print label' : 'Print labels',
              onPress: printLabels,
            }}
          />
        </View>
      )}
      <StockTabs stock={stock} initialTab={route.params.initialTab ?? 'Overview'} />
      {isHandOverOpen && <HandOverSheet stock={stock} onClose={() => setIsHandOverOpen(false)} />}
    </Page>
  );
}

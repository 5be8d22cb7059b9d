import type { Tank } from '@tankside/domain/model';
import { findPreviousStock } from '@tankside/domain/tanks';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, EmptyView, ListRow, Panel } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { sizes, spacing, useLayout } from '@/theme';
import { joinDetails } from '@/utils';

import { PlaceLabelSheet } from './PlaceLabelSheet';
import { TankEvents } from './TankEvents';

/** Tank Detail without fish. It lists the previous stock's events, so that they can be voided. */
export function EmptyTankView({ tank }: { tank: Tank }) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const { isWide, pagePadding } = useLayout();
  const stock = findPreviousStock(state, tank.id, useToday());
  const statusView =
    tank.state === 'retired' ? <RetiredTankView tank={tank} /> : <AvailableTankView tank={tank} />;
  if (!stock) return statusView;

  return (
    <ScrollView key={tank.id}>
      {statusView}
      <Column style={[styles.previousStock, !isWide && { paddingHorizontal: pagePadding }]}>
        <Panel gap="sm" style={styles.panel}>
          <ListRow
            title={state.strain.getOrThrow(stock.strainId).name}
            subtitle={joinDetails('Last stock here', stock.code)}
            onPress={() => navigation.navigate('StockDetail', { stockId: stock.id })}
          />
          <TankEvents tankId={tank.id} stockId={stock.id} />
        </Panel>
      </Column>
    </ScrollView>
  );
}

function AvailableTankView({ tank }: { tank: Tank }) {
  const navigation = useLabNavigation();
  const isQuarantined = tank.state === 'quarantine';
  return (
    <EmptyView
      icon={isQuarantined ? 'warning-outline' : 'fish-outline'}
      tone={isQuarantined ? 'warning' : 'success'}
      title={isQuarantined ? 'Empty, in quarantine' : 'This tank is empty'}
      message="Add the fish that live here, or move fish in from another tank."
      action={{
        label: 'Add a stock',
        icon: 'add',
        onPress: () => navigation.navigate('AddStock', { tankId: tank.id }),
      }}
    />
  );
}

function RetiredTankView({ tank: { id, labelCode } }: { tank: Tank }) {
  const navigation = useLabNavigation();
  const [isPlacing, setIsPlacing] = useState(false);
  return (
    <>
      <EmptyView
        icon="archive-outline"
        tone="neutral"
        title="This tank is retired"
        message="It is no longer on a rack. Its history is kept."
        action={
          labelCode !== null && { label: 'Reuse this tank', onPress: () => setIsPlacing(true) }
        }
        secondaryAction={{
          label: 'Change history',
          onPress: () => navigation.navigate('ChangeHistory', { recordType: 'tank', recordId: id }),
        }}
      />
      {isPlacing && labelCode !== null && (
        <PlaceLabelSheet labelCode={labelCode} onClose={() => setIsPlacing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  previousStock: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.readableWidth,
    paddingTop: spacing.xs,
  },
});

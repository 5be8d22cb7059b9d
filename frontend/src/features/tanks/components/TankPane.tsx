import type { TankDetail } from '@tankside/domain/tanks';
import { ScrollView, StyleSheet } from 'react-native';

import { formatTankName } from '@/components/lab';
import { Column, Typography } from '@/components/ui';
import { spacing } from '@/theme';
import { formatVolume, joinDetails } from '@/utils';

import { EmptyTankView } from './EmptyTankView';
import { TankActions } from './TankActions';
import { TankEvents } from './TankEvents';
import { TankPager } from './TankPager';
import { TankSummary } from './TankSummary';

/** Tank Detail beside a rack. */
export function TankPane({
  detail: { tank, contents },
  onSelectTank,
}: {
  detail: TankDetail;
  onSelectTank: (tankId: string) => void;
}) {
  const heading = (
    <Column gap="none" align="center" style={styles.heading}>
      <Typography variant="heading" role="heading">
        {formatTankName(tank)}
      </Typography>
      <Typography variant="detail" color="muted" align="center">
        {joinDetails(tank.labelCode ?? 'No label', formatVolume(tank.volumeL))}
      </Typography>
    </Column>
  );
  return (
    <>
      <TankPager
        tankId={tank.id}
        heading={heading}
        horizontalPadding={styles.padding}
        onSelectTank={onSelectTank}
      >
        {contents ? (
          <ScrollView key={tank.id} contentContainerStyle={[styles.content, styles.padding]}>
            <TankSummary tank={tank} contents={contents} />
            <TankEvents tankId={tank.id} stockId={contents.stock.id} />
          </ScrollView>
        ) : (
          <EmptyTankView tank={tank} />
        )}
      </TankPager>
      <Column style={styles.actions}>
        <TankActions key={tank.id} tank={tank} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.sm },
  padding: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.md },
  actions: { padding: spacing.lg },
});

import { getQualifiedRackName } from '@tankside/domain/facility';
import { getAdjacentTanks, getTankDetail } from '@tankside/domain/tanks';
import { ScrollView, StyleSheet } from 'react-native';

import { formatTankName } from '@/components/lab';
import { MissingRecordPage, Page, usePageInsets } from '@/components/layout';
import { Grid, Panel, Typography } from '@/components/ui';
import { useLabQuery, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { spacing, useLayout } from '@/theme';
import { formatVolume, joinDetails } from '@/utils';

import { EmptyTankView } from '../components/EmptyTankView';
import { TankActions } from '../components/TankActions';
import { TankEvents } from '../components/TankEvents';
import { TankPager } from '../components/TankPager';
import { TankSummary } from '../components/TankSummary';

export function TankDetailScreen({ route, navigation }: ScreenProps<'TankDetail'>) {
  const { tankId } = route.params;
  const state = useLabState();
  const detail = useLabQuery(getTankDetail, tankId);
  const { previous, next } = useLabQuery(getAdjacentTanks, tankId);
  const { isWide, isLandscapePhone } = useLayout();
  const { horizontalPadding } = usePageInsets();
  if (!detail) return <MissingRecordPage recordName="Tank" />;

  const { tank, rack, contents } = detail;
  const swipeHint = (previous ?? next) && (
    <Typography variant="detail" color="muted">
      Swipe for the next tank
    </Typography>
  );
  return (
    <Page
      title={formatTankName(tank)}
      subtitle={joinDetails(
        rack ? getQualifiedRackName(state, rack) : 'Not on a rack',
        tank.labelCode ?? 'No label',
        formatVolume(tank.volumeL),
      )}
      actions={[
        rack !== undefined && {
          label: 'Show on rack',
          icon: 'grid-outline',
          onPress: () =>
            navigation.navigate('Rack', { rackId: rack.id, selectedTankId: tankId }, { pop: true }),
        },
      ]}
      layout="bare"
      footer={tank.state !== 'retired' && <TankActions key={tankId} tank={tank} />}
    >
      <TankPager
        tankId={tankId}
        heading={swipeHint}
        horizontalPadding={horizontalPadding}
        onSelectTank={(id) => navigation.setParams({ tankId: id })}
      >
        {contents ? (
          <ScrollView key={tankId} contentContainerStyle={[styles.content, horizontalPadding]}>
            <Grid columnCount={isWide || isLandscapePhone ? 2 : 1}>
              <Panel style={[styles.panel, styles.summary]}>
                <TankSummary tank={tank} contents={contents} />
              </Panel>
              <Panel style={styles.panel}>
                <TankEvents tankId={tankId} stockId={contents.stock.id} />
              </Panel>
            </Grid>
          </ScrollView>
        ) : (
          <EmptyTankView tank={tank} />
        )}
      </TankPager>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  panel: { flexGrow: 1 },
  summary: { paddingBottom: spacing.xs },
});

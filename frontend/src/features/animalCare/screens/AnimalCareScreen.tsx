import { countLiveFish } from '@tankside/domain/animalCare';
import { canManageFacility } from '@tankside/domain/permissions';
import { listAnimalProtocols } from '@tankside/domain/protocols';
import { useState } from 'react';

import { Page } from '@/components/layout';
import { PeriodPicker, usePeriod } from '@/components/period';
import { EmptyView, FailureView, Grid, LoadingView, Notice } from '@/components/ui';
import { useCurrentUser, useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount, formatFishCount } from '@/utils';

import { OfflineNotice } from '../components/OfflineNotice';
import { ReportSheet } from '../components/ReportSheet';
import { StatsOverview } from '../components/StatsOverview';
import { useProtocolStats } from '../components/useProtocolStats';

export function AnimalCareScreen({ navigation }: ScreenProps<'AnimalCare'>) {
  const state = useLabState();
  const canCreate = canManageFacility(useCurrentUser());
  const period = usePeriod('twelveMonths');
  const { stats, eventLoad } = useProtocolStats(period);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const { isWide } = useLayout();
  const noProtocolCount = countLiveFish(state, null);
  const protocolCount = listAnimalProtocols(state).length;

  const setupMessage = canCreate
    ? 'Add an approved protocol with its fish limit, and every stock on it is counted here.'
    : 'Once a facility manager adds an approved protocol, every stock on it is counted here.';
  const createAction = canCreate
    ? {
        label: 'Add animal protocol',
        onPress: () => navigation.navigate('ProtocolForm', { kind: 'animalProtocol' }),
      }
    : undefined;

  if (protocolCount === 0 && state.stock.getAll().length === 0) {
    return (
      <Page title="Animal care" layout="fixed">
        <EmptyView
          icon="shield-checkmark-outline"
          title="No animal protocols yet"
          message={setupMessage}
          action={createAction}
        />
      </Page>
    );
  }

  return (
    <Page
      title="Animal care"
      subtitle={formatCount(protocolCount, 'animal protocol')}
      actions={[
        { label: 'Export report', icon: 'share-outline', onPress: () => setIsReportOpen(true) },
      ]}
    >
      <Grid columnCount={isWide && noProtocolCount > 0 ? 2 : 1}>
        <PeriodPicker period={period} />
        {noProtocolCount > 0 && (
          <Notice
            tone="warning"
            message={`${formatFishCount(noProtocolCount)} without a protocol`}
            action={{
              label: 'See stocks',
              onPress: () =>
                navigation.navigate('ProtocolStocks', { protocolId: null, scope: 'live' }),
            }}
          />
        )}
      </Grid>
      <OfflineNotice />
      {protocolCount === 0 && <Notice tone="info" message={setupMessage} action={createAction} />}
      {stats && <StatsOverview stats={stats} />}
      {!stats &&
        (eventLoad.status === 'error' ? (
          <FailureView onRetry={eventLoad.retry} />
        ) : (
          <LoadingView />
        ))}
      {stats && isReportOpen && (
        <ReportSheet stats={stats} onClose={() => setIsReportOpen(false)} />
      )}
    </Page>
  );
}

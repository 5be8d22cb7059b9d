import { findWaterSource } from '@tankside/domain/water';
import { useState } from 'react';

import { NoRacksView } from '@/components/lab';
import { Page } from '@/components/layout';
import { EmptyView } from '@/components/ui';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { WaterSourcePage } from '../components/WaterSourcePage';
import { findDefaultSourceId } from '../services/waterSources';

export function WaterQualityScreen({ route }: ScreenProps<'WaterQuality'>) {
  const state = useLabState();
  const [sourceId, setSourceId] = useState(route.params?.sourceId);
  const source = findWaterSource(state, sourceId);
  if (source && !source.deleted)
    return <WaterSourcePage source={source} onChangeSource={setSourceId} />;

  // Switching to another source unasked could save a reading to the wrong rack.
  if (source) {
    return (
      <Page title="Water quality" layout="fixed">
        <EmptyView
          icon="trash-outline"
          tone="neutral"
          title={`${source.name} was deleted`}
          message="Its readings stay in the history."
          action={{ label: 'Show other racks', onPress: () => setSourceId(undefined) }}
        />
      </Page>
    );
  }

  // The default is kept in state, so that the screen stays on a source whose alert has cleared.
  const defaultSourceId = findDefaultSourceId(state);
  if (defaultSourceId !== sourceId) setSourceId(defaultSourceId);
  return (
    <Page title="Water quality" layout="fixed">
      <NoRacksView icon="water-outline" message="Water readings are kept for each rack." />
    </Page>
  );
}

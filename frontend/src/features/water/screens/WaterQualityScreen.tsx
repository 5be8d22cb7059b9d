import { findWaterSource } from '@tankside/domain/water';
import { useState } from 'react';

import { NoRacksView } from '@/components/lab';
import { Page } from '@/components/layout';
import { useLabState } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { WaterSourcePage } from '../components/WaterSourcePage';
import { findDefaultSourceId } from '../services/waterSources';

export function WaterQualityScreen({ route }: ScreenProps<'WaterQuality'>) {
  const state = useLabState();
  const [sourceId, setSourceId] = useState(route.params?.rackId ?? route.params?.waterSystemId);
  const source = findWaterSource(state, sourceId);
  if (source && !source.deleted)
    return <WaterSourcePage source={source} onChangeSource={setSourceId} />;

  // The default is kept in state, so that the screen stays on a source whose alert has cleared.
  const defaultSourceId = findDefaultSourceId(state);
  if (defaultSourceId !== sourceId) setSourceId(defaultSourceId);
  return (
    <Page title="Water quality" layout="fixed">
      <NoRacksView icon="water-outline" message="Water readings are kept for each rack." />
    </Page>
  );
}

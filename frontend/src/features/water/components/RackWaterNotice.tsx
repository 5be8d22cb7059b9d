import { hasRackFish } from '@tankside/domain/facility';
import { getRackWaterStatus } from '@tankside/domain/water';

import { formatMeasurement } from '@/components/lab';
import { Notice } from '@/components/ui';
import { useLabCalendar, useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { joinDetails } from '@/utils';

import { describeWaterAlert, STALE_WATER_MESSAGE } from '../services/waterText';

/** Says in one notice that a rack has water alerts, or that it needs a reading. */
export function RackWaterNotice({ rackId }: { rackId: string }) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const calendar = useLabCalendar();
  const { kind, alertReadings } = useLabQuery(getRackWaterStatus, rackId, calendar.today);
  const [reading] = alertReadings;
  const action = {
    label: 'Enter new reading',
    onPress: () => navigation.navigate('WaterQuality', { sourceId: rackId }),
  };

  if (reading) {
    const isOnlyAlert = alertReadings.length === 1;
    const title = joinDetails(...alertReadings.map(formatMeasurement));
    const detail = isOnlyAlert
      ? describeWaterAlert(state, reading, calendar).detail
      : 'Out of range';
    return <Notice tone="error" title={`${title}.`} message={`${detail}.`} action={action} />;
  }
  // A rack that was never measured needs a reading once it holds fish.
  if (kind === 'stale' || (kind === 'noReadings' && hasRackFish(state, rackId)))
    return <Notice tone="warning" message={STALE_WATER_MESSAGE} action={action} />;
  return null;
}

import { hasRackFish } from '@tankside/domain/facility';
import type { LabState } from '@tankside/domain/state';
import { getRackWaterStatus, listWaterAlerts } from '@tankside/domain/water';

import { Notice } from '@/components/ui';
import { useLabCalendar, useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation, type LabRoutes } from '@/navigation/routes';
import { formatCount } from '@/utils';

import { describeWaterAlert, STALE_WATER_MESSAGE } from '../services/waterText';

/** More notices would push the racks off the screen. */
const MAX_NOTICE_COUNT = 2;

/** A rack that was never measured needs a reading once it holds fish. */
function isReadingDue(state: LabState, rackId: string, today: string): boolean {
  const { kind } = getRackWaterStatus(state, rackId, today);
  return kind === 'stale' || (kind === 'noReadings' && hasRackFish(state, rackId));
}

/** The lab's water alerts. With `rackId`, that rack's, or that it has no recent reading. */
export function WaterAlertNotices({ rackId }: { rackId?: string }) {
  const navigation = useLabNavigation();
  const state = useLabState();
  const calendar = useLabCalendar();
  const alerts = useLabQuery(listWaterAlerts).filter(
    (alert) => rackId === undefined || alert.rackIds.includes(rackId),
  );
  const hiddenCount = alerts.length - MAX_NOTICE_COUNT;

  function createAction(params: LabRoutes['WaterQuality']) {
    return {
      label: 'Enter new reading',
      onPress: () => navigation.navigate('WaterQuality', params),
    };
  }

  if (rackId !== undefined && isReadingDue(state, rackId, calendar.today)) {
    return (
      <Notice tone="warning" message={STALE_WATER_MESSAGE} action={createAction({ rackId })} />
    );
  }

  return alerts.slice(0, MAX_NOTICE_COUNT).map(({ reading }, index) => {
    const { title, detail } = describeWaterAlert(state, reading, calendar);
    const hasOverflow = hiddenCount > 0 && index === MAX_NOTICE_COUNT - 1;
    const overflowText = hasOverflow ? ` And ${formatCount(hiddenCount, 'more water alert')}.` : '';
    return (
      <Notice
        key={reading.id}
        tone="error"
        title={`${title}.`}
        message={`${detail}.${overflowText}`}
        action={createAction({
          rackId: reading.rackId ?? undefined,
          waterSystemId: reading.waterSystemId ?? undefined,
        })}
      />
    );
  });
}

import { getReadingSourceId, listWaterAlerts } from '@tankside/domain/water';

import { Notice } from '@/components/ui';
import { useLabCalendar, useLabQuery, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { useLayout } from '@/theme';
import { formatCount } from '@/utils';

import { describeWaterAlert } from '../services/waterText';

/** The lab's first water alerts, and a link to the rest. */
export function WaterAlertNotices() {
  const navigation = useLabNavigation();
  const state = useLabState();
  const calendar = useLabCalendar();
  const alerts = useLabQuery(listWaterAlerts);
  // More notices would push the racks off the screen.
  const maxNoticeCount = useLayout().isPhone ? 1 : 2;
  const hiddenCount = alerts.length - maxNoticeCount;

  const notices = alerts.slice(0, maxNoticeCount).map(({ reading }) => {
    const { title, detail } = describeWaterAlert(state, reading, calendar);
    return (
      <Notice
        key={reading.id}
        tone="error"
        title={`${title}.`}
        message={`${detail}.`}
        action={{
          label: 'Enter new reading',
          onPress: () =>
            navigation.navigate('WaterQuality', { sourceId: getReadingSourceId(reading) }),
        }}
      />
    );
  });
  return (
    <>
      {notices}
      {hiddenCount > 0 && (
        <Notice
          tone="error"
          message={formatCount(hiddenCount, 'more water alert')}
          action={{ label: 'See all', onPress: () => navigation.navigate('NeedsAttention') }}
        />
      )}
    </>
  );
}

import { hasRecountAfter } from '@tankside/domain/health';

import { Notice } from '@/components/ui';
import { useLabQuery, useStockEvents } from '@/hooks';
import { formatFishCount } from '@/utils';

import { useFishSheet, type FishSheetProps } from './useFishSheet';

interface LaterRecountNoticeProps extends Pick<FishSheetProps, 'location'> {
  /** The time of the death. */
  at: string;
  onUseCurrentTime: () => void;
}

/** Says when a death is dated before a recount, and therefore will not lower the count. */
export function LaterRecountNotice({ location, at, onUseCurrentTime }: LaterRecountNoticeProps) {
  useStockEvents(location.stockId);
  const { fishCount } = useFishSheet(location);
  const hasLaterRecount = useLabQuery(hasRecountAfter, location, at);
  if (!hasLaterRecount) return null;
  return (
    <Notice
      tone="warning"
      message={`The tank was recounted after that time, so it stays at ${formatFishCount(fishCount)}.`}
      action={{ label: 'Subtract now instead', onPress: onUseCurrentTime }}
    />
  );
}

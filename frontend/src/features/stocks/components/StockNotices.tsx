import { countDaysBetween } from '@tankside/domain/dates';
import type { Stock } from '@tankside/domain/model';
import { isPastRetirementAge } from '@tankside/domain/stocks';

import { Notice } from '@/components/ui';
import { useLab, useToday } from '@/hooks';
import { formatCount, formatFishCount } from '@/utils';

import { useTabNavigation } from './useTabNavigation';

export function StockNotices({ stock }: { stock: Stock }) {
  const tabNavigation = useTabNavigation();
  const lab = useLab();
  const ageDays = countDaysBetween(stock.birthDate, useToday());
  const historyAction = { label: 'See history', onPress: () => tabNavigation.jumpTo('History') };

  return (
    <>
      {stock.status === 'archived' && (
        <Notice
          tone="info"
          icon="archive-outline"
          title="Archived."
          message="This stock has no live fish."
          action={historyAction}
        />
      )}
      {stock.currentCount < 0 && (
        <Notice
          tone="error"
          message={`Its entries remove ${formatFishCount(-stock.currentCount)} more than it had. Void the entry that is wrong.`}
          action={historyAction}
        />
      )}
      {stock.unassignedCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatFishCount(stock.unassignedCount)} without a tank.`}
          action={{ label: 'See tanks', onPress: () => tabNavigation.jumpTo('Tanks') }}
        />
      )}
      {stock.status === 'live' && isPastRetirementAge(lab, ageDays) && (
        <Notice
          tone="warning"
          icon="time-outline"
          message={`Past the lab’s retirement age of ${formatCount(lab.stockRetirementAgeDays, 'day')}.`}
        />
      )}
    </>
  );
}

import { REPEATED_DEATH_WINDOW_DAYS, type AttentionItem } from '@tankside/domain/attention';
import type { User } from '@tankside/domain/model';
import { canEditStock } from '@tankside/domain/permissions';
import type { LabState } from '@tankside/domain/state';
import { getReadingSourceId } from '@tankside/domain/water';

import { formatStockName, formatTankLocation } from '@/components/lab';
import { describeWaterAlert } from '@/features/water';
import {
  formatCount,
  formatFishCount,
  formatNumber,
  formatVolume,
  joinDetails,
  type LabCalendar,
} from '@/utils';

import { describeDiscrepancy } from './describeDiscrepancy';
import { getStockLink, getTankLink, type ItemDescription } from './itemDescription';

function describeExpiry(remainingDays: number): string {
  if (remainingDays < 0) return 'Expired, with live fish';
  return remainingDays === 0 ? 'Expires today' : `Expires in ${formatCount(remainingDays, 'day')}`;
}

function getProtocolLink(protocolId: string): Pick<ItemDescription, 'fixLabel' | 'fix'> {
  return { fixLabel: 'Review', fix: { route: 'ProtocolDetail', params: { protocolId } } };
}

export function describeItem(
  state: LabState,
  item: AttentionItem,
  user: User,
  calendar: LabCalendar,
): ItemDescription {
  switch (item.kind) {
    case 'waterAlert':
      return {
        icon: 'water-outline',
        tone: 'error',
        ...describeWaterAlert(state, item.reading, calendar),
        fixLabel: 'New reading',
        fix: { route: 'WaterQuality', params: { sourceId: getReadingSourceId(item.reading) } },
      };
    case 'repeatedDeaths':
      return {
        icon: 'pulse-outline',
        tone: 'error',
        title: `Deaths on ${item.dayCount} of the last ${REPEATED_DEATH_WINDOW_DAYS} days`,
        detail: joinDetails(
          formatTankLocation(state, item.tank.id),
          formatStockName(state, item.stock),
        ),
        ...getTankLink(item.tank.id),
      };
    case 'protocolNearLimit':
      return {
        icon: 'shield-checkmark-outline',
        tone: item.usage.level === 'limitReached' ? 'error' : 'warning',
        title: item.protocol.title,
        detail: `${item.usage.usedPercentage}% of its fish limit used`,
        ...getProtocolLink(item.protocol.id),
      };
    case 'protocolNearExpiry':
      return {
        icon: 'calendar-outline',
        tone: item.remainingDays < 0 ? 'error' : 'warning',
        title: item.protocol.title,
        detail: describeExpiry(item.remainingDays),
        ...getProtocolLink(item.protocol.id),
      };
    case 'parentsNotReturned':
      return {
        icon: 'male-female-outline',
        tone: 'info',
        title: 'Parents not yet returned',
        detail: joinDetails(
          formatTankLocation(state, item.cross.femaleTankId),
          `Set up ${formatCount(item.dayCount, 'day')} ago`,
        ),
        fixLabel: 'Open cross',
        fix: { route: 'CrossDetail', params: { crossId: item.cross.id } },
      };
    case 'overstockedTank':
      return {
        icon: 'contract-outline',
        tone: 'warning',
        title: `${formatFishCount(item.fishCount)} in ${formatVolume(item.tank.volumeL)}`,
        detail: joinDetails(
          formatTankLocation(state, item.tank.id),
          formatStockName(state, item.stock),
        ),
        ...(canEditStock(user, item.stock)
          ? {
              fixLabel: 'Split',
              fix: {
                sheet: 'moveFish',
                location: { stockId: item.stock.id, tankId: item.tank.id },
              },
            }
          : getTankLink(item.tank.id)),
      };
    case 'strainDueForRenewal':
      return {
        icon: 'time-outline',
        tone: 'warning',
        title: item.strain.name,
        detail: `Its youngest stock is ${formatNumber(item.ageDays)} days old`,
        fixLabel: 'New spawn',
        fix: {
          route: 'SpawnStock',
          params: { femaleParentId: item.stock.id, maleParentId: item.stock.id },
        },
      };
    case 'stockPastRetirement':
      return {
        icon: 'hourglass-outline',
        tone: 'neutral',
        title: formatStockName(state, item.stock),
        detail: joinDetails(
          `${formatNumber(item.ageDays)} days old`,
          state.user.get(item.stock.ownerId)?.displayName,
        ),
        ...getStockLink(item.stock.id),
      };
    default:
      return describeDiscrepancy(state, item, user);
  }
}

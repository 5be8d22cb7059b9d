import {
  isHealthEvent,
  type CountEvent,
  type HealthEvent,
  type StockEvent,
} from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';

import type { IconName } from '@/components/ui';
import type { ToneName } from '@/theme';
import {
  formatCount,
  formatFishCount,
  formatNumber,
  formatSignedNumber,
  joinDetails,
} from '@/utils';

import { DEATH_CAUSE_LABELS, formatTankLocation } from './labText';

export interface EventDescription {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
}

export function describeStockEvent(state: LabState, event: StockEvent): EventDescription {
  return isHealthEvent(event) ? describeHealthEvent(event) : describeCountEvent(state, event);
}

function describeHealthEvent({ kind, count, cause, sign }: HealthEvent): EventDescription {
  if (kind === 'sickness')
    return {
      icon: 'medkit-outline',
      tone: 'warning',
      title: `${formatNumber(count)} sick`,
      detail: sign,
    };
  return {
    icon: 'remove-circle-outline',
    tone: 'error',
    title: formatCount(count, 'death'),
    detail: joinDetails(DEATH_CAUSE_LABELS[cause ?? 'foundDead'], sign),
  };
}

function describeCountEvent(state: LabState, event: CountEvent): EventDescription {
  const fish = event.count === null ? 'all fish' : formatFishCount(event.count);
  const source = formatTankLocation(state, event.tankId);
  const target = formatTankLocation(state, event.targetTankId);
  switch (event.kind) {
    case 'assign':
      return { icon: 'enter-outline', tone: 'success', title: 'Put in tank', detail: target };
    case 'move':
      return {
        icon: 'swap-horizontal',
        tone: 'info',
        title: `Moved ${fish}`,
        detail: event.tankId === null ? `To ${target}` : `${source} to ${target}`,
      };
    case 'recount':
      return {
        icon: 'calculator-outline',
        tone: 'info',
        title: `Recounted ${fish}`,
        detail:
          event.recountDifference === 0
            ? 'No difference'
            : `Difference ${formatSignedNumber(event.recountDifference)}`,
      };
    case 'distribute':
      return {
        icon: 'git-network-outline',
        tone: 'info',
        title: `Distributed ${fish}`,
        detail: `To stock ${state.stock.get(event.targetStockId)?.code ?? ''}`,
      };
    case 'export':
      return {
        icon: 'airplane-outline',
        tone: 'info',
        title: `Exported ${fish}`,
        detail: state.transfer.get(event.transferId)?.institution ?? '',
      };
    case 'displace':
      return {
        icon: 'warning-outline',
        tone: 'warning',
        title: 'Left without a tank',
        detail: `${source} holds another stock`,
      };
  }
}

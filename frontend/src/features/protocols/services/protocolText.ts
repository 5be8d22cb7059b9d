import type { Protocol } from '@tankside/domain/model';
import {
  isProtocolExpired,
  type ProtocolErrorCode,
  type ProtocolUsage,
  type UsageLevel,
} from '@tankside/domain/protocols';

import type { ErrorMessages } from '@/components/form';
import type { IconName, PillProps } from '@/components/ui';
import type { ToneName } from '@/theme';
import { formatDate } from '@/utils';

export const KIND_APPEARANCES: Record<Protocol['kind'], { icon: IconName; tone: ToneName }> = {
  animalProtocol: { icon: 'shield-checkmark-outline', tone: 'success' },
  procedure: { icon: 'flask-outline', tone: 'neutral' },
  SOP: { icon: 'clipboard-outline', tone: 'info' },
};

export const PROTOCOL_ERROR_MESSAGES: ErrorMessages<ProtocolErrorCode> = {
  protocolNotFound: { message: 'This document was deleted.' },
  protocolInUse: {
    field: 'kind',
    message: 'Stocks, experiments or imports use this animal protocol, so it has to stay.',
  },
};

const LEVEL_PILLS: Record<UsageLevel, Required<PillProps>> = {
  withinLimit: { label: 'Within limit', tone: 'success', icon: 'checkmark-circle' },
  nearLimit: { label: 'Near limit', tone: 'warning', icon: 'warning' },
  limitReached: { label: 'Limit reached · spawns blocked', tone: 'error', icon: 'lock-closed' },
};

export function getStatusPill(
  protocol: Protocol,
  usage: ProtocolUsage,
  today: string,
): Required<PillProps> {
  if (isProtocolExpired(protocol, today))
    return { label: 'Expired · spawns blocked', tone: 'error', icon: 'lock-closed' };
  if (usage.approvedFishLimit === null)
    return { label: 'No limit set', tone: 'neutral', icon: 'infinite' };
  return LEVEL_PILLS[usage.level];
}

export function formatValidity(protocol: Protocol, today: string): string {
  if (protocol.validUntil === null) return 'No expiry date';
  const date = formatDate(protocol.validUntil);
  return isProtocolExpired(protocol, today) ? `Expired after ${date}` : `Valid until ${date}`;
}

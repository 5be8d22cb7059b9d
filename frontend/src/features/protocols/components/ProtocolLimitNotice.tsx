import { getExcessCount, getProtocolUsage, isProtocolExpired } from '@tankside/domain/protocols';

import { Notice } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { formatFishCount } from '@/utils';

interface ProtocolLimitNoticeProps {
  protocolId: string | null;
  addedCount: number;
}

/** Warns if the protocol has expired, or if `addedCount` more fish would exceed its limit. */
export function ProtocolLimitNotice({ protocolId, addedCount }: ProtocolLimitNoticeProps) {
  const state = useLabState();
  const today = useToday();
  const protocol = state.protocol.get(protocolId);
  if (!protocol) return null;

  if (isProtocolExpired(protocol, today))
    return (
      <Notice
        tone="warning"
        title="Expired protocol."
        message={`${protocol.title} is no longer valid.`}
      />
    );

  const excessCount = getExcessCount(getProtocolUsage(state, protocol), addedCount);
  if (excessCount === 0) return null;
  return (
    <Notice
      tone="warning"
      title="Over the limit."
      message={`${protocol.title} would be ${formatFishCount(excessCount)} above its approved number.`}
    />
  );
}

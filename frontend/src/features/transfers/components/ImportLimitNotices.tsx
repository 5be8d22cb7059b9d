import { groupBy } from '@tankside/domain/collections';
import type { Transfer } from '@tankside/domain/model';
import { sumFishCounts } from '@tankside/domain/stocks';

import { ProtocolLimitNotice } from '@/features/protocols';

/** Warns for each protocol that cannot take its part of `lines`. */
export function ImportLimitNotices({ lines }: { lines: Transfer['lines'] }) {
  return [...groupBy(lines, (line) => line.protocolId ?? '')].map(([protocolId, protocolLines]) => (
    <ProtocolLimitNotice
      key={protocolId}
      protocolId={protocolId}
      addedCount={sumFishCounts(protocolLines)}
    />
  ));
}

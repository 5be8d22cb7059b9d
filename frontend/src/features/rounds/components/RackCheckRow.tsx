import { getQualifiedRackName } from '@tankside/domain/facility';
import type { RackCheck } from '@tankside/domain/rounds';

import { Column, ListRow, Pill } from '@/components/ui';
import { formatHealthTotals } from '@/features/healthLog';
import { useLabState } from '@/hooks';

import { CHECK_APPEARANCES, formatSignature } from '../services/roundText';

/** One rack on one day: who signed it and what was found. */
export function RackCheckRow({ check, onPress }: { check: RackCheck; onPress: () => void }) {
  const state = useLabState();
  const { rack, status, signatures, findings } = check;
  const { label, icon, tone } = CHECK_APPEARANCES[status];
  const signedBy = signatures.map((signature) => formatSignature(state, signature)).join(', ');
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getQualifiedRackName(state, rack)}
      subtitle={signedBy || label}
      hasChevron={false}
      onPress={onPress}
      trailing={
        <Column gap="xs" align="flex-end">
          {findings.length > 0 && <Pill tone="info" label={formatHealthTotals(findings)} />}
          {status === 'notFed' && <Pill tone="warning" label="Not fed" />}
        </Column>
      }
    />
  );
}

import { findTankByLabel, isTankPositioned } from '@tankside/domain/integrity';
import type { Tank } from '@tankside/domain/model';
import { useState } from 'react';

import { InputError } from '@/components/form';
import { formatSlotLocation } from '@/components/lab';
import { LabelScanner } from '@/components/scanner';
import { Sheet } from '@/components/ui';
import { useLabState } from '@/hooks';

interface ScanTankSheetProps {
  /** The tanks that can be picked. */
  tanks: readonly Tank[];
  onPick: (tank: Tank) => void;
  onClose: () => void;
}

export function ScanTankSheet({ tanks, onPick, onClose }: ScanTankSheetProps) {
  const state = useLabState();
  const [refusal, setRefusal] = useState<string>();

  function describeRefusal(tank: Tank | undefined): string {
    if (!tank) return 'Label not in this lab';
    if (tank.state === 'retired') return 'This tank is retired';
    if (isTankPositioned(tank)) return `This tank is already at ${formatSlotLocation(state, tank)}`;
    return 'Only its owner or a manager can place this tank';
  }

  function pickLabel(labelCode: string): boolean {
    const tank = findTankByLabel(state, labelCode);
    const isAccepted = tank !== undefined && tanks.includes(tank);
    if (isAccepted) onPick(tank);
    else setRefusal(describeRefusal(tank));
    return isAccepted;
  }

  return (
    <Sheet
      title="Scan the next tank"
      subtitle="Then tap its slot on the rack"
      size="large"
      onClose={onClose}
    >
      <LabelScanner isActive submitLabel="Use tank" onLabel={pickLabel} />
      {refusal !== undefined && <InputError message={refusal} />}
    </Sheet>
  );
}

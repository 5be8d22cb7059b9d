import type { SlotPosition } from '@tankside/domain/integrity';
import { useState } from 'react';

import { TankPickerSheet } from '@/components/lab';

import { NewTankSheet } from './NewTankSheet';

interface PlaceLabelSheetProps {
  /** An unknown label, or that of a retired tank. */
  labelCode: string;
  onCreated?: (tankId: string) => void;
  onClose: () => void;
}

/** Asks for an empty slot, then creates a tank with `labelCode` in it. */
export function PlaceLabelSheet(props: PlaceLabelSheetProps) {
  const [position, setPosition] = useState<SlotPosition>();
  if (position) return <NewTankSheet {...props} position={position} />;
  return (
    <TankPickerSheet
      title="Choose an empty slot"
      subtitle={`For the tank labelled ${props.labelCode}`}
      isScannable={false}
      getRefusal={(tank) => (tank ? 'This slot already has a tank' : undefined)}
      onPick={(target) => setPosition('position' in target ? target.position : undefined)}
      onClose={props.onClose}
    />
  );
}

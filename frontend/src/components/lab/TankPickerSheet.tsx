import { listRacks } from '@tankside/domain/facility';
import { findTankByLabel } from '@tankside/domain/integrity';
import type { Tank } from '@tankside/domain/model';
import {
  getTankTargetKey,
  listRackShelves,
  type RackSlot,
  type TankTarget,
} from '@tankside/domain/tanks';
import { useState } from 'react';

import { InputError } from '@/components/form';
import { getCellAppearance, RackGrid } from '@/components/rack';
import { LabelScanner } from '@/components/scanner';
import { EmptyView, Row, SegmentPicker, Sheet, type SheetProps } from '@/components/ui';
import { useLabQuery, useLabState, useToday } from '@/hooks';

import { RackChip } from './RackChip';

const MODES = [
  { value: 'rack', label: 'On the rack' },
  { value: 'scan', label: 'Scan' },
] as const;

interface TankPickerSheetProps extends Pick<
  SheetProps,
  'title' | 'subtitle' | 'footer' | 'onClose'
> {
  initialRackId?: string | null;
  initialMode?: 'rack' | 'scan';
  /** Set it to false where only a free slot can be picked. */
  isScannable?: boolean;
  selectedTargets?: readonly TankTarget[];
  /** Returns why `tank`, or a free slot if it is undefined, cannot be picked. */
  getRefusal: (tank: Tank | undefined) => string | undefined;
  /** Why the last pick failed. */
  error?: string;
  /** The sheet stays open, so that several targets can be picked. */
  onPick: (target: TankTarget, tank: Tank | undefined, mode: 'rack' | 'scan') => void;
}

function getSlotTarget({ tank, position }: RackSlot): TankTarget {
  return tank ? { tankId: tank.id } : { position };
}

/** Picks a tank or a free slot, on the rack or by its label. */
export function TankPickerSheet({
  initialRackId,
  initialMode = 'rack',
  isScannable = true,
  selectedTargets = [],
  getRefusal,
  error,
  onPick,
  ...sheetProps
}: TankPickerSheetProps) {
  const state = useLabState();
  const today = useToday();
  const [firstRack] = useLabQuery(listRacks);
  const [mode, setMode] = useState(initialMode);
  const [rackId, setRackId] = useState(initialRackId);
  const [refusal, setRefusal] = useState<string>();
  const rack = state.rack.getUndeleted(rackId) ?? firstRack;
  const selectedKeys = new Set(selectedTargets.map(getTankTargetKey));
  const message = refusal ?? error;

  function tryPick(target: TankTarget, tank: Tank | undefined): boolean {
    const reason = tank?.state === 'retired' ? 'This tank is retired' : getRefusal(tank);
    setRefusal(reason);
    if (reason === undefined) onPick(target, tank, mode);
    return reason === undefined;
  }

  function tryPickLabel(labelCode: string): boolean {
    const tank = findTankByLabel(state, labelCode);
    if (tank) return tryPick({ tankId: tank.id }, tank);
    setRefusal('Label not in this lab');
    return false;
  }

  return (
    <Sheet {...sheetProps} size="large">
      <Row justify="space-between" wrap>
        {isScannable && (
          <SegmentPicker label="How to pick" choices={MODES} value={mode} onChange={setMode} />
        )}
        {mode === 'rack' && rack && <RackChip rack={rack} onChange={setRackId} />}
      </Row>
      {mode === 'scan' && <LabelScanner isActive submitLabel="Use tank" onLabel={tryPickLabel} />}
      {mode === 'rack' && !rack && (
        <EmptyView
          icon="grid-outline"
          title="No racks yet"
          message="Set up a rack under Facility first."
        />
      )}
      {mode === 'rack' && rack && (
        <RackGrid
          key={rack.id}
          shelves={listRackShelves(state, rack)}
          columnCount={rack.cols}
          getAppearance={(slot) => ({
            ...getCellAppearance(slot, today),
            isSelected: selectedKeys.has(getTankTargetKey(getSlotTarget(slot))),
            isDimmed: getRefusal(slot.tank) !== undefined,
            isAvailable: !slot.contents && getRefusal(slot.tank) === undefined,
          })}
          onPressSlot={(slot) => tryPick(getSlotTarget(slot), slot.tank)}
        />
      )}
      {message !== undefined && <InputError message={message} />}
    </Sheet>
  );
}

import type { Tank } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import type { TankTarget, TankTargetErrorCode } from '@tankside/domain/tanks';
import { z } from 'zod';

import {
  createRequiredSchema,
  PickerInput,
  type ErrorMessages,
  type InputProps,
} from '@/components/form';
import { useLabState } from '@/hooks';

import { formatTankTarget } from './labText';
import { TankPickerSheet } from './TankPickerSheet';

const OCCUPIED_MESSAGE = 'That tank holds another stock';

export const requiredTankTargetSchema = createRequiredSchema(z.custom<TankTarget>());

/** For a form whose `TankTargetInput` is named `target`. */
export const TANK_TARGET_ERROR_MESSAGES: ErrorMessages<TankTargetErrorCode> = {
  targetNotFound: { field: 'target', message: 'That tank is no longer in use' },
  targetOccupied: { field: 'target', message: OCCUPIED_MESSAGE },
};

/** For `TankPickerSheet`: refuses a tank that holds any stock but `mergeStockId`. */
export function getOccupiedTankRefusal(
  tank: Tank | undefined,
  mergeStockId?: string,
): string | undefined {
  return tank?.stockId && tank.stockId !== mergeStockId ? OCCUPIED_MESSAGE : undefined;
}

function getTargetRackId(state: LabState, target: TankTarget) {
  return 'tankId' in target ? state.tank.get(target.tankId)?.rackId : target.position.rackId;
}

interface TankTargetInputProps extends InputProps<TankTarget | null> {
  /** The tank that the fish come from. The picker opens on its rack. */
  sourceTankId?: string | null;
  /** The stock whose tanks can be picked although they are occupied. */
  mergeStockId?: string;
}

/** Picks where fish go: an empty tank, or a free slot for a new tank. */
export function TankTargetInput({
  value,
  onChange,
  sourceTankId,
  mergeStockId,
  ...inputProps
}: TankTargetInputProps) {
  const state = useLabState();
  return (
    <PickerInput
      {...inputProps}
      icon="grid-outline"
      valueText={value ? formatTankTarget(state, value) : undefined}
      renderPicker={(closePicker) => (
        <TankPickerSheet
          title={inputProps.label}
          subtitle="Choose a tank, or an empty slot for a new tank"
          initialRackId={
            value ? getTargetRackId(state, value) : state.tank.get(sourceTankId)?.rackId
          }
          selectedTargets={value ? [value] : []}
          getRefusal={(tank) =>
            tank && tank.id === sourceTankId
              ? 'The fish are already in this tank'
              : getOccupiedTankRefusal(tank, mergeStockId)
          }
          onPick={(target) => {
            closePicker();
            onChange(target);
          }}
          onClose={closePicker}
        />
      )}
    />
  );
}

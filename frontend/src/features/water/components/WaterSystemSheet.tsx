import { listRoomRacks, listRooms } from '@tankside/domain/facility';
import { idListSchema, nameSchema, type Rack, type WaterSystem } from '@tankside/domain/model';
import { deleteWaterSystem, listWaterSystemRacks, saveWaterSystem } from '@tankside/domain/water';
import { useState } from 'react';
import { z } from 'zod';

import {
  Field,
  FormSheet,
  InputFrame,
  pickChangedValues,
  TextEntry,
  useCommandAction,
  useSaveForm,
  type FieldBinding,
} from '@/components/form';
import { ActionButton, ChoiceChip, Notice, Row, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';

import { WATER_SYSTEM_ERROR_MESSAGES } from '../services/errorMessages';

const schema = z.object({ name: nameSchema, rackIds: idListSchema });

interface WaterSystemSheetProps {
  /** Undefined creates a system. */
  system: WaterSystem | undefined;
  onClose: () => void;
}

export function WaterSystemSheet({ system, onClose }: WaterSystemSheetProps) {
  const state = useLabState();
  const runCommand = useRunCommand();
  const runAction = useCommandAction();
  const { showSnackbar } = useFeedback();
  const [initialValues] = useState(() => ({
    name: system?.name ?? '',
    rackIds: system ? listWaterSystemRacks(state, system.id).map((rack) => rack.id) : [],
  }));

  const form = useSaveForm({
    schema,
    defaultValues: initialValues,
    save: (values) =>
      runCommand(saveWaterSystem, {
        waterSystemId: system?.id,
        ...pickChangedValues(initialValues, values),
      }),
    errorMessages: WATER_SYSTEM_ERROR_MESSAGES,
    onSaved: (_value, { name }) => {
      onClose();
      showSnackbar(`${name} saved`);
    },
  });

  async function deleteSystem({ id, name }: WaterSystem) {
    const isDeleted = await runAction(
      deleteWaterSystem,
      { waterSystemId: id },
      {
        confirmation: {
          title: `Delete ${name}?`,
          message: 'Its readings stay in the history, but no longer count for its racks.',
          confirmLabel: 'Delete',
          isDestructive: true,
        },
        errorMessages: WATER_SYSTEM_ERROR_MESSAGES,
        successMessage: `${name} deleted`,
      },
    );
    if (isDeleted) onClose();
  }

  return (
    <FormSheet
      form={form}
      title={system ? 'Edit water system' : 'New water system'}
      onClose={onClose}
    >
      <Field control={form.control} name="name">
        {(field) => <TextEntry {...field} label="System name" />}
      </Field>
      <Field control={form.control} name="rackIds">
        {(field) => <RackChips {...field} waterSystemId={system?.id} />}
      </Field>
      {system && (
        <ActionButton
          variant="dangerSecondary"
          label="Delete water system"
          onPress={() => void deleteSystem(system)}
        />
      )}
    </FormSheet>
  );
}

function RackChips({
  value: rackIds,
  onChange,
  waterSystemId,
}: FieldBinding<string[]> & { waterSystemId: string | undefined }) {
  const state = useLabState();
  const rooms = listRooms(state)
    .map((room) => ({ room, racks: listRoomRacks(state, room.id) }))
    .filter(({ racks }) => racks.length > 0);
  const movedRackNames = rackIds
    .flatMap((rackId) => state.rack.get(rackId) ?? [])
    .filter((rack) => rack.waterSystemId !== null && rack.waterSystemId !== waterSystemId)
    .map((rack) => rack.name);

  function renderChip({ id, name }: Rack) {
    const isSelected = rackIds.includes(id);
    const nextIds = isSelected ? rackIds.filter((rackId) => rackId !== id) : [...rackIds, id];
    return (
      <ChoiceChip key={id} label={name} isSelected={isSelected} onPress={() => onChange(nextIds)} />
    );
  }

  return (
    <>
      {rooms.map(({ room, racks }) => (
        <InputFrame key={room.id} label={`Racks in ${room.name}`}>
          <Row wrap>{racks.map(renderChip)}</Row>
        </InputFrame>
      ))}
      {movedRackNames.length > 0 && (
        <Notice
          tone="info"
          message={`${movedRackNames.join(', ')} will move here from another system.`}
        />
      )}
    </>
  );
}

import {
  addRack,
  editRack,
  getRackPresetName,
  listRooms,
  RACK_PRESETS,
  suggestRackName,
  type RackLayout,
  type RackPresetName,
} from '@tankside/domain/facility';
import {
  columnSchema,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  nameSchema,
  rowSchema,
  volumeSchema,
} from '@tankside/domain/model';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  CountStepper,
  createNumberTextSchema,
  Field,
  FormPage,
  NumberEntry,
  pickChangedValues,
  TextEntry,
  useSaveForm,
} from '@/components/form';
import { Grid, Panel, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { RackPresetInput } from '../components/RackPresetInput';
import { RackPreview } from '../components/RackPreview';
import { RoomInput } from '../components/RoomInput';
import { RACK_ERROR_MESSAGES } from '../services/errorMessages';

const schema = z.object({
  name: nameSchema,
  room: nameSchema,
  preset: z.custom<RackPresetName>(),
  rows: createNumberTextSchema(rowSchema),
  cols: createNumberTextSchema(columnSchema),
  defaultVolumeL: createNumberTextSchema(volumeSchema),
});

function getLayoutValues(layout: RackLayout) {
  return {
    preset: getRackPresetName(layout),
    rows: String(layout.rows),
    cols: String(layout.cols),
    defaultVolumeL: String(layout.defaultVolumeL),
  };
}

export function RackFormScreen({ route, navigation }: ScreenProps<'RackForm'>) {
  const state = useLabState();
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const { isPhone, isWide } = useLayout();
  const fieldColumnCount = isPhone || isWide ? 1 : 2;
  // Fixed while the form is open, since it decides what the `room` field holds.
  const [rooms] = useState(() => listRooms(state));
  const { rackId, cell } = route.params ?? {};
  const [rack] = useState(() => state.rack.get(rackId));

  const form = useSaveForm({
    schema,
    defaultValues: {
      name: rack?.name ?? suggestRackName(state),
      room: rack?.roomId ?? cell?.roomId ?? rooms[0]?.id ?? 'Fish room',
      ...getLayoutValues(rack ?? RACK_PRESETS.generic),
    },
    save: ({ preset, room, ...values }) => {
      const input = {
        ...values,
        template: RACK_PRESETS[preset].template,
        room: rooms.length === 0 ? { name: room } : { id: room },
      };
      if (!rack) return runCommand(addRack, { ...input, preferredCell: cell });
      const changes = pickChangedValues({ ...rack, room: { id: rack.roomId } }, input);
      return runCommand(editRack, { rackId: rack.id, ...changes });
    },
    errorMessages: RACK_ERROR_MESSAGES,
    onSaved: (_value, { name }) => {
      navigation.goBack();
      showSnackbar(`${name} ${rack ? 'saved' : 'added'}`);
    },
  });
  const [rowsText, colsText] = useWatch({ control: form.control, name: ['rows', 'cols'] });

  function applyPreset(preset: RackPresetName) {
    if (preset === form.getValues('preset')) return;
    form.reset(
      { ...form.getValues(), ...getLayoutValues(RACK_PRESETS[preset]) },
      { keepDefaultValues: true },
    );
  }

  return (
    <FormPage
      form={form}
      title={rack ? 'Edit rack' : 'New rack'}
      subtitle={rack?.name}
      submitLabel={rack ? 'Save' : 'Create rack'}
      isNarrow={!isWide}
    >
      <Grid columnCount={isWide ? 2 : 1}>
        <Panel gap="lg" style={styles.panel}>
          <Grid columnCount={fieldColumnCount} gap="lg">
            <Field control={form.control} name="name">
              {(field) => <TextEntry {...field} label="Rack name" />}
            </Field>
            <Field control={form.control} name="room">
              {(field) => <RoomInput {...field} rooms={rooms} />}
            </Field>
          </Grid>
          <Field control={form.control} name="preset">
            {(field) => <RackPresetInput {...field} onChange={applyPreset} />}
          </Field>
        </Panel>
        <Panel gap="lg" style={styles.panel}>
          <RackPreview rowsText={rowsText} colsText={colsText} />
          <Grid columnCount={fieldColumnCount} gap="lg">
            <Field control={form.control} name="rows">
              {(field) => <CountStepper {...field} label="Shelves" max={MAX_ROW_COUNT} />}
            </Field>
            <Field control={form.control} name="cols">
              {(field) => (
                <CountStepper {...field} label="Slots per shelf" max={MAX_COLUMN_COUNT} />
              )}
            </Field>
          </Grid>
          <Field control={form.control} name="defaultVolumeL">
            {(field) => <NumberEntry {...field} label="Usual tank volume" unit="L" />}
          </Field>
        </Panel>
      </Grid>
    </FormPage>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1 },
});

import { addRoom, renameRoom } from '@tankside/domain/facility';
import { nameSchema, type Room } from '@tankside/domain/model';
import { z } from 'zod';

import { Field, FormSheet, TextEntry, useSaveForm } from '@/components/form';
import { useFeedback } from '@/components/ui';
import { useRunCommand } from '@/hooks';

import { ROOM_ERROR_MESSAGES } from '../services/errorMessages';

const schema = z.object({ name: nameSchema });

/** Renames `room`, or adds a room. */
export function RoomSheet({ room, onClose }: { room?: Room; onClose: () => void }) {
  const runCommand = useRunCommand();
  const { showSnackbar } = useFeedback();
  const form = useSaveForm({
    schema,
    defaultValues: { name: room?.name ?? '' },
    save: ({ name }) =>
      room ? runCommand(renameRoom, { roomId: room.id, name }) : runCommand(addRoom, { name }),
    errorMessages: ROOM_ERROR_MESSAGES,
    onSaved: (_value, { name }) => {
      onClose();
      showSnackbar(`${name} ${room ? 'saved' : 'added'}`);
    },
  });

  return (
    <FormSheet form={form} title={room ? 'Rename room' : 'New room'} onClose={onClose}>
      <Field control={form.control} name="name">
        {(field) => <TextEntry {...field} label="Room name" onSubmitEditing={form.submit} />}
      </Field>
    </FormSheet>
  );
}

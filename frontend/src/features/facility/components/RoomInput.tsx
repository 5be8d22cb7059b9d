import type { Room } from '@tankside/domain/model';

import { SelectInput, TextEntry, type FieldBinding } from '@/components/form';

/** Its value is the ID of one of `rooms` or, while the lab has none, the name of the first room. */
export function RoomInput({
  rooms,
  onChange,
  ...binding
}: FieldBinding<string> & { rooms: readonly Room[] }) {
  if (rooms.length === 0) return <TextEntry {...binding} label="Room" onChange={onChange} />;
  const choices = rooms.map((room) => ({ value: room.id, label: room.name }));
  return (
    <SelectInput
      {...binding}
      label="Room"
      choices={choices}
      onChange={(roomId) => onChange(roomId ?? '')}
    />
  );
}

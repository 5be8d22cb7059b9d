import { deleteRoom, listRooms, reorderRoom } from '@tankside/domain/facility';
import { isRoomInUse } from '@tankside/domain/integrity';
import type { Room } from '@tankside/domain/model';
import { useState } from 'react';

import { useCommandAction } from '@/components/form';
import { IconAction, MenuSheet, type MenuAction } from '@/components/ui';
import { useLabQuery } from '@/hooks';

import { ROOM_ERROR_MESSAGES as errorMessages } from '../services/errorMessages';
import { RoomSheet } from './RoomSheet';

export function RoomMenu({ room }: { room: Room }) {
  const rooms = useLabQuery(listRooms);
  const hasRacks = useLabQuery(isRoomInUse, room.id);
  const runAction = useCommandAction();
  const [sheetName, setSheetName] = useState<'menu' | 'rename'>();
  const closeSheet = () => setSheetName(undefined);

  function moveRoom(step: -1 | 1) {
    void runAction(
      reorderRoom,
      { roomId: room.id, step },
      { errorMessages, successMessage: `${room.name} moved` },
    );
  }

  function confirmDeletion() {
    const confirmation = {
      title: `Delete ${room.name}?`,
      message: 'It has no racks, and will leave the floor plan.',
      confirmLabel: 'Delete room',
      isDestructive: true,
    };
    // With racks the command refuses and says why, so there is nothing to confirm.
    void runAction(
      deleteRoom,
      { roomId: room.id },
      {
        confirmation: hasRacks ? undefined : confirmation,
        errorMessages,
        successMessage: `${room.name} deleted`,
      },
    );
  }

  const actions: (MenuAction | false)[] = [
    { label: 'Rename room', icon: 'create-outline', onPress: () => setSheetName('rename') },
    rooms.at(0)?.id !== room.id && {
      label: 'Move up',
      icon: 'arrow-up',
      onPress: () => moveRoom(-1),
    },
    rooms.at(-1)?.id !== room.id && {
      label: 'Move down',
      icon: 'arrow-down',
      onPress: () => moveRoom(1),
    },
    { label: 'Delete room', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <>
      <IconAction
        label={`Edit ${room.name}`}
        icon="ellipsis-horizontal"
        color="primary"
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <MenuSheet title={room.name} actions={actions} onClose={closeSheet} />
      )}
      {sheetName === 'rename' && <RoomSheet room={room} onClose={closeSheet} />}
    </>
  );
}

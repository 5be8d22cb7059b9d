import {
  listRooms,
  moveRack,
  type RoomCell,
  type RoomCellPosition,
} from '@tankside/domain/facility';
import type { Rack } from '@tankside/domain/model';
import { useState } from 'react';

import { useCommandAction } from '@/components/form';
import { useUndoAction } from '@/components/lab';
import { Page } from '@/components/layout';
import { ActionButton, EmptyView, Notice, Typography } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';

import { RackMenuSheet } from '../components/RackMenuSheet';
import { RoomEditor } from '../components/RoomEditor';
import { RoomSheet } from '../components/RoomSheet';
import { RACK_ERROR_MESSAGES as errorMessages } from '../services/errorMessages';

export function EditLayoutScreen({ navigation }: ScreenProps<'EditLayout'>) {
  const rooms = useLabQuery(listRooms);
  const runAction = useCommandAction();
  const createUndoAction = useUndoAction();
  const [isAddingRoom, setIsAddingRoom] = useState(false);
  const [menuRack, setMenuRack] = useState<Rack>();
  const [movingRack, setMovingRack] = useState<Rack>();

  function saveMove({ id: rackId, name }: Rack, target: RoomCellPosition) {
    void runAction(
      moveRack,
      { rackId, target },
      {
        errorMessages,
        successMessage: `${name} moved`,
        createUndo: ({ previousCell }) =>
          createUndoAction(moveRack, { rackId, target: previousCell }, errorMessages),
      },
    );
  }

  function handleCellPress({ rack, position }: RoomCell) {
    if (movingRack) {
      setMovingRack(undefined);
      if (rack?.id !== movingRack.id) saveMove(movingRack, position);
    } else if (rack) {
      setMenuRack(rack);
    } else {
      navigation.navigate('RackForm', { cell: position });
    }
  }

  const footer = movingRack ? (
    <Notice
      tone="info"
      icon="move-outline"
      message={`Tap the new place for ${movingRack.name}.`}
      action={{ label: 'Cancel', onPress: () => setMovingRack(undefined) }}
    />
  ) : (
    <ActionButton label="Add room" icon="add" onPress={() => setIsAddingRoom(true)} />
  );

  return (
    <Page title="Edit layout" subtitle="Rooms and racks" isNarrow footer={footer}>
      {rooms.length === 0 ? (
        <EmptyView
          icon="business-outline"
          title="No rooms yet"
          message="Add a room, then put its racks where they stand."
        />
      ) : (
        <Typography color="muted">
          {movingRack
            ? 'Tap a free place to move the rack there.'
            : 'Tap a rack to move, resize or delete it. Tap a free place to add one.'}
        </Typography>
      )}
      {rooms.map((room) => (
        <RoomEditor
          key={room.id}
          room={room}
          movingRackId={movingRack?.id}
          onPressCell={handleCellPress}
        />
      ))}
      {isAddingRoom && <RoomSheet onClose={() => setIsAddingRoom(false)} />}
      {menuRack && (
        <RackMenuSheet
          rack={menuRack}
          onStartMove={() => setMovingRack(menuRack)}
          onClose={() => setMenuRack(undefined)}
        />
      )}
    </Page>
  );
}

import { listRoomRows, ROOM_COLUMN_COUNT, type RoomCell } from '@tankside/domain/facility';
import type { Room } from '@tankside/domain/model';
import { StyleSheet } from 'react-native';

import { Grid, Icon, Panel, Touchable, Typography } from '@/components/ui';
import { useLabQuery } from '@/hooks';
import { categoryTones, colors, radii, spacing, useLayout } from '@/theme';

import { RoomMenu } from './RoomMenu';

interface RoomEditorProps {
  room: Room;
  movingRackId: string | undefined;
  onPressCell: (cell: RoomCell) => void;
}

export function RoomEditor({ room, movingRackId, onPressCell }: RoomEditorProps) {
  const { isPhone } = useLayout();
  const cells = useLabQuery(listRoomRows, room.id).flat();

  function renderCell(cell: RoomCell, index: number) {
    const { rack, position } = cell;
    if (!rack) {
      const label = `Free place in ${room.name}, row ${position.posY + 1}, column ${position.posX + 1}`;
      return (
        <Touchable
          key={index}
          aria-label={label}
          onPress={() => onPressCell(cell)}
          style={[styles.cell, styles.freeCell]}
        >
          <Icon
            name={movingRackId ? 'arrow-down' : 'add'}
            color={movingRackId ? colors.primary : colors.muted}
          />
        </Touchable>
      );
    }
    const isMoving = rack.id === movingRackId;
    const color = isMoving ? 'onPrimary' : 'primaryDark';
    return (
      <Touchable
        key={index}
        aria-label={rack.name}
        onPress={() => onPressCell(cell)}
        style={[styles.cell, styles.rackCell, isMoving && styles.movingCell]}
      >
        <Typography
          variant={isPhone ? 'tag' : 'label'}
          color={color}
          align="center"
          numberOfLines={2}
        >
          {rack.name}
        </Typography>
        <Typography variant="small" color={color}>
          {rack.rows} × {rack.cols}
        </Typography>
      </Touchable>
    );
  }

  return (
    <Panel title={room.name} button={<RoomMenu room={room} />} gap="sm">
      <Grid columnCount={ROOM_COLUMN_COUNT} gap="sm">
        {cells.map(renderCell)}
      </Grid>
    </Panel>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  freeCell: { borderColor: colors.inputBorder, borderStyle: 'dashed' },
  rackCell: {
    borderColor: categoryTones.green.border,
    backgroundColor: categoryTones.green.surface,
  },
  movingCell: { borderColor: colors.primary, backgroundColor: colors.primary },
});

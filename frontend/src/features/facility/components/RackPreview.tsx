import { formatPosition } from '@tankside/domain/facility';
import { columnSchema, rowSchema } from '@tankside/domain/model';
import { StyleSheet, View } from 'react-native';

import { parseNumberText } from '@/components/form';
import { RackMiniature } from '@/components/rack';
import { Column, Row, Typography } from '@/components/ui';
import { categoryTones, colors, radii, spacing, useLayout } from '@/theme';
import { formatCount } from '@/utils';

const MAX_SLOT_WIDTH = 44;
const MAX_SHELF_HEIGHT = 32;

/**
 * Shows the rack that the typed shelf and slot counts describe. Its height is fixed, so that the
 * steppers below it do not move while they are tapped.
 */
export function RackPreview({ rowsText, colsText }: { rowsText: string; colsText: string }) {
  const maxHeight = useLayout().isPhone ? 88 : 176;
  const { data: rows } = rowSchema.safeParse(parseNumberText(rowsText));
  const { data: cols } = columnSchema.safeParse(parseNumberText(colsText));
  const isValid = rows !== undefined && cols !== undefined;

  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Typography variant="label">Preview</Typography>
        {isValid && (
          <Typography variant="detail" color="muted">
            {`${formatCount(rows * cols, 'slot')}, A1 to ${formatPosition({ row: rows, col: cols })}`}
          </Typography>
        )}
      </Row>
      <View style={[styles.frame, { height: maxHeight + 2 * spacing.md }]}>
        {isValid ? (
          <EmptyRack rows={rows} cols={cols} maxHeight={maxHeight} />
        ) : (
          <Typography color="muted" align="center">
            Enter the shelves and slots to see the rack.
          </Typography>
        )}
      </View>
    </Column>
  );
}

function EmptyRack({ rows, cols, maxHeight }: { rows: number; cols: number; maxHeight: number }) {
  const cells = Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols) + 1,
    col: (index % cols) + 1,
    columnSpan: 1,
    color: categoryTones.green.border,
  }));
  return (
    <View style={{ width: '100%', maxWidth: cols * MAX_SLOT_WIDTH }}>
      <RackMiniature
        rowCount={rows}
        columnCount={cols}
        cells={cells}
        height={Math.min(rows * MAX_SHELF_HEIGHT, maxHeight)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
});

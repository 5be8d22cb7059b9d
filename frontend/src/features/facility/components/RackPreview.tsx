import { formatPosition } from '@tankside/domain/facility';
import { columnSchema, rowSchema } from '@tankside/domain/model';

import { parseNumberText } from '@/components/form';
import { RackMiniature } from '@/components/rack';
import { Panel, Typography } from '@/components/ui';
import { categoryTones } from '@/theme';
import { formatCount } from '@/utils';

const SHELF_HEIGHT = 32;
const MAX_HEIGHT = 240;

/** Shows the rack that the typed shelf and slot counts describe. */
export function RackPreview({ rowsText, colsText }: { rowsText: string; colsText: string }) {
  const { data: rows } = rowSchema.safeParse(parseNumberText(rowsText));
  const { data: cols } = columnSchema.safeParse(parseNumberText(colsText));
  if (rows === undefined || cols === undefined) {
    return (
      <Panel title="Preview">
        <Typography color="muted">Enter the shelves and slots to see the rack.</Typography>
      </Panel>
    );
  }

  const cells = Array.from({ length: rows * cols }, (_, index) => ({
    row: Math.floor(index / cols) + 1,
    col: (index % cols) + 1,
    columnSpan: 1,
    color: categoryTones.green.border,
  }));
  const summary = `${formatCount(cells.length, 'slot')}, A1 to ${formatPosition({ row: rows, col: cols })}`;
  return (
    <Panel
      title="Preview"
      accessory={
        <Typography variant="detail" color="muted">
          {summary}
        </Typography>
      }
    >
      <RackMiniature
        rowCount={rows}
        columnCount={cols}
        cells={cells}
        height={Math.min(rows * SHELF_HEIGHT, MAX_HEIGHT)}
      />
    </Panel>
  );
}

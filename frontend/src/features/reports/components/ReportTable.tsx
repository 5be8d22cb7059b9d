import { getReportColumn, type ReportRow } from '@tankside/domain/reports';
import { StyleSheet } from 'react-native';

import { Icon, RecordList, Row, Touchable, Typography } from '@/components/ui';
import { useLabState } from '@/hooks';
import { colors, sizes, spacing, useLayout } from '@/theme';

import { formatCell } from '../services/reportText';
import { REPORT_VIEWS, type ColumnView } from '../services/reportViews';
import { useOpenRow } from './useOpenRow';
import type { ReportControls } from './useReport';

export function ReportTable({ controls, rows }: { controls: ReportControls; rows: ReportRow[] }) {
  const { type, sort } = controls;
  const state = useLabState();
  const { isWide } = useLayout();
  const openRow = useOpenRow(type.value);
  const columns = REPORT_VIEWS[type.value].columns.filter((column) => isWide || !column.isWideOnly);

  return (
    <>
      <Row gap="md" style={styles.header}>
        {columns.map((column) => (
          <ColumnHeader key={column.columnId} column={column} controls={controls} />
        ))}
      </Row>
      <RecordList
        // A new order starts at the top.
        key={`${type.value} ${sort.columnId} ${sort.isDescending}`}
        data={rows}
        separator="line"
        keyboardDismissMode="on-drag"
        keyExtractor={(row) => row.id}
        renderItem={({ item: row }) => (
          <Touchable onPress={() => openRow(row)} style={styles.row}>
            {columns.map((column, index) => (
              <Cell
                key={column.columnId}
                column={column}
                text={formatCell(state, row, column.columnId)}
                isFirst={index === 0}
              />
            ))}
          </Touchable>
        )}
      />
    </>
  );
}

function ColumnHeader({
  column: { columnId, flex },
  controls: { sort, toggleSort },
}: {
  column: ColumnView;
  controls: ReportControls;
}) {
  const { header, type } = getReportColumn(columnId);
  const isSorted = sort.columnId === columnId;
  const order = sort.isDescending ? 'descending' : 'ascending';
  return (
    <Touchable
      aria-label={isSorted ? `${header}, sorted ${order}` : `Sort by ${header}`}
      onPress={() => toggleSort(columnId)}
      style={[styles.headerCell, { flex }, type === 'number' && styles.numberCell]}
    >
      <Typography
        variant="label"
        color={isSorted ? 'primary' : 'muted'}
        align={type === 'number' ? 'right' : 'left'}
      >
        {header}
      </Typography>
      {isSorted && (
        <Icon
          name={sort.isDescending ? 'arrow-down' : 'arrow-up'}
          size={14}
          color={colors.primary}
        />
      )}
    </Touchable>
  );
}

function Cell({
  column: { columnId, flex },
  text,
  isFirst,
}: {
  column: ColumnView;
  text: string;
  isFirst: boolean;
}) {
  const { type } = getReportColumn(columnId);
  return (
    <Typography
      variant={isFirst || type === 'name' ? 'strong' : 'body'}
      color={isFirst ? 'primary' : 'text'}
      align={type === 'number' ? 'right' : 'left'}
      numberOfLines={type === 'name' ? undefined : 2}
      style={[styles.cell, { flex }, type === 'number' && styles.numberCell]}
    >
      {text || '—'}
    </Typography>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  headerCell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  cell: { minWidth: sizes.touchTarget, fontSize: 14, lineHeight: 19 },
  // The margin separates a right-aligned column from a left-aligned one after it.
  numberCell: { justifyContent: 'flex-end', marginRight: spacing.sm },
});

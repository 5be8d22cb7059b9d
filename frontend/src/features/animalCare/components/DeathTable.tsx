import type { ProtocolStats } from '@tankside/domain/api';
import type { DateRange } from '@tankside/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, DividedRows, PagedRows, Panel, Row, Touchable, Typography } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { sizes, spacing, useLayout } from '@/theme';

import {
  FIGURE_LABELS,
  formatFigure,
  getFigureValue,
  listPeriodRows,
  PERIOD_FIGURES,
  type PeriodFigure,
  type PeriodRow,
} from '../services/periodFigures';

/** In proportion to the headers, which fill a phone's width. */
const COLUMN_WEIGHTS: Record<PeriodFigure, number> = {
  foundDead: 4,
  euthanized: 6,
  missing: 5,
  deaths: 4,
  recounts: 5,
};

/** Deaths per protocol and cause, most first, beside the net recount difference. */
export function DeathTable({ stats }: { stats: ProtocolStats }) {
  const rows = listPeriodRows(useLabState(), stats).sort(
    (first, second) => second.totals.deathCount - first.totals.deathCount,
  );
  const { isPhone, isWide } = useLayout();
  if (rows.length === 0) return null;

  return (
    <Panel title="Deaths by cause" gap="xs">
      <DividedRows>
        <TableRow>
          {PERIOD_FIGURES.map((figure) => (
            <View key={figure} style={[styles.cell, { flex: COLUMN_WEIGHTS[figure] }]}>
              <Typography variant={isPhone ? 'small' : 'label'} color="muted" align="right">
                {isWide ? FIGURE_LABELS[figure] : FIGURE_LABELS[figure].replace(' ', '\n')}
              </Typography>
            </View>
          ))}
        </TableRow>
        <Column gap="none">
          <PagedRows
            items={rows}
            renderRow={(row) => <FigureRow key={row.protocolId} row={row} range={stats} />}
          />
        </Column>
        {rows.length > 1 && (
          <FigureRow row={{ title: 'Total', totals: stats.total }} range={stats} />
        )}
      </DividedRows>
    </Panel>
  );
}

function FigureRow({ row, range: { from, to } }: { row: PeriodRow; range: DateRange }) {
  const navigation = useLabNavigation();
  const { protocolId, title, totals } = row;
  return (
    <TableRow
      heading={
        <Typography variant={protocolId === undefined ? 'strong' : 'body'}>{title}</Typography>
      }
    >
      {PERIOD_FIGURES.map((figure) => (
        <Touchable
          key={figure}
          role="link"
          aria-label={`${title}, ${FIGURE_LABELS[figure]}: ${formatFigure(totals, figure)}`}
          onPress={() => navigation.navigate('ProtocolEvents', { protocolId, from, to, figure })}
          style={[styles.cell, { flex: COLUMN_WEIGHTS[figure] }]}
        >
          <Typography
            variant="strong"
            color={getFigureValue(totals, figure) === 0 ? 'muted' : 'primary'}
          >
            {formatFigure(totals, figure)}
          </Typography>
        </Touchable>
      ))}
    </TableRow>
  );
}

/** On a phone, the heading is above the cells. */
function TableRow({ heading, children }: { heading?: ReactNode; children: ReactNode }) {
  const { isPhone } = useLayout();
  return (
    <Row gap="none" wrap={isPhone}>
      <View style={isPhone ? styles.phoneHeading : styles.heading}>{heading}</View>
      <Row gap="none" style={isPhone ? styles.phoneCells : styles.cells}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 2, paddingVertical: spacing.sm },
  cells: { flex: 3 },
  phoneHeading: { width: '100%', paddingTop: spacing.sm },
  phoneCells: { width: '100%' },
  cell: { minHeight: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
});

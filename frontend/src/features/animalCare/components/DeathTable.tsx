import type { ProtocolStats } from '@tankside/domain/api';
import type { DateRange } from '@tankside/domain/dates';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, DividedRows, PagedRows, Panel, Row, Touchable, Typography } from '@/components/ui';
import { FigureLink } from '@/features/protocols';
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
  foundDead: 8,
  euthanized: 12,
  missing: 9,
  deaths: 9,
  recounts: 10,
};

/** Deaths per protocol and cause, most first, beside the net recount difference. */
export function DeathTable({ stats }: { stats: ProtocolStats }) {
  const rows = listPeriodRows(useLabState(), stats).sort(
    (first, second) => second.totals.deathCount - first.totals.deathCount,
  );
  const { isLargeTextPhone } = useLayout();
  if (rows.length === 0) return null;

  return (
    <Panel title="Deaths by cause" gap="xs">
      <DividedRows>
        {!isLargeTextPhone && <HeaderRow />}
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

function HeaderRow() {
  const { isPortraitPhone, isWide } = useLayout();
  return (
    <TableRow>
      {PERIOD_FIGURES.map((figure) => (
        <View key={figure} style={[styles.cell, { flex: COLUMN_WEIGHTS[figure] }]}>
          <Typography variant={isPortraitPhone ? 'small' : 'label'} color="muted" align="right">
            {isWide ? FIGURE_LABELS[figure] : FIGURE_LABELS[figure].replace(' ', '\n')}
          </Typography>
        </View>
      ))}
    </TableRow>
  );
}

/** With large text, five columns do not fit on a phone, so each figure has its own label. */
function FigureRow({ row, range: { from, to } }: { row: PeriodRow; range: DateRange }) {
  const navigation = useLabNavigation();
  const { isLargeTextPhone } = useLayout();
  const { protocolId, title, totals } = row;
  const heading = (
    <Typography variant={protocolId === undefined ? 'strong' : 'body'}>{title}</Typography>
  );
  const getLinkProps = (figure: PeriodFigure) => ({
    'aria-label': `${title}, ${FIGURE_LABELS[figure]}: ${formatFigure(totals, figure)}`,
    onPress: () => navigation.navigate('ProtocolEvents', { protocolId, from, to, figure }),
  });

  if (isLargeTextPhone) {
    return (
      <Column gap="sm" style={styles.labelledRow}>
        {heading}
        <Row wrap>
          {PERIOD_FIGURES.map((figure) => (
            <FigureLink
              key={figure}
              value={formatFigure(totals, figure)}
              label={FIGURE_LABELS[figure].toLowerCase()}
              {...getLinkProps(figure)}
            />
          ))}
        </Row>
      </Column>
    );
  }
  return (
    <TableRow heading={heading}>
      {PERIOD_FIGURES.map((figure) => (
        <Touchable
          key={figure}
          role="link"
          {...getLinkProps(figure)}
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

/** On a portrait phone, the heading is above the cells. */
function TableRow({ heading, children }: { heading?: ReactNode; children: ReactNode }) {
  const { isPortraitPhone } = useLayout();
  return (
    <Row gap="none" wrap={isPortraitPhone}>
      <View style={isPortraitPhone ? styles.phoneHeading : styles.heading}>{heading}</View>
      <Row gap="none" style={isPortraitPhone ? styles.phoneCells : styles.cells}>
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
  labelledRow: { paddingVertical: spacing.md },
  cell: { minHeight: sizes.touchTarget, alignItems: 'flex-end', justifyContent: 'center' },
});

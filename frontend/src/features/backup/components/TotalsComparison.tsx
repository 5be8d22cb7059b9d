import type { LabState } from '@tankside/domain/state';
import { StyleSheet } from 'react-native';

import { DividedRows, Panel, Row, Typography } from '@/components/ui';
import { spacing } from '@/theme';
import { formatNumber } from '@/utils';

import { LAB_TOTALS } from '../services/labTotals';

interface TotalsComparisonProps {
  labs: readonly { title: string; state: LabState }[];
}

/** A table with one column of totals per lab. */
export function TotalsComparison({ labs }: TotalsComparisonProps) {
  return (
    <Panel padding="rows">
      <DividedRows>
        <Row aria-hidden justify="flex-end" style={styles.row}>
          {labs.map(({ title }) => (
            <Typography key={title} variant="label" color="muted" align="right" style={styles.cell}>
              {title}
            </Typography>
          ))}
        </Row>
        {LAB_TOTALS.map(({ label, getCount }) => {
          const cells = labs.map(({ title, state }) => ({
            title,
            text: formatNumber(getCount(state)),
          }));
          const description = cells.map(({ title, text }) => `${title}: ${text}`).join(', ');
          return (
            <Row
              key={label}
              accessible
              role="group"
              aria-label={`${label}. ${description}`}
              style={styles.row}
            >
              <Typography color="secondary" style={styles.label}>
                {label}
              </Typography>
              {cells.map(({ title, text }) => (
                <Typography key={title} variant="strong" align="right" style={styles.cell}>
                  {text}
                </Typography>
              ))}
            </Row>
          );
        })}
      </DividedRows>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  label: { flex: 1 },
  cell: { width: '24%' },
});

import { StyleSheet } from 'react-native';

import { DividedRows, Panel, Row, Typography } from '@/components/ui';
import { colors, spacing, useLayout } from '@/theme';

const HEADERS = ['Tank', 'Strain', 'Born', 'Fish', 'Position', 'Status'];
const ROWS = [
  ['T-101', 'AB', '14 Mar 26', '18', 'A1', 'Adult'],
  ['T-102', 'casper', '2 Oct 26', '32', 'A2', 'Juvenile'],
];
const COLUMN_WEIGHTS = [3, 3, 4, 2, 3, 3];
const PHONE_COLUMN_COUNT = 4;

/** An illustration of a file that can be imported. */
export function ExampleTable() {
  const { isPortraitPhone } = useLayout();
  return (
    <Panel aria-hidden padding="none" gap="none">
      <DividedRows>
        {[HEADERS, ...ROWS].map((cells) => (
          <Row key={cells[0]} gap="xs" style={[styles.row, cells === HEADERS && styles.header]}>
            {cells.slice(0, isPortraitPhone ? PHONE_COLUMN_COUNT : undefined).map((cell, index) => (
              <Typography
                key={cell}
                variant={cells === HEADERS ? 'tag' : 'small'}
                color={cells === HEADERS ? 'primary' : 'secondary'}
                numberOfLines={1}
                style={{ flex: COLUMN_WEIGHTS[index] }}
              >
                {cell}
              </Typography>
            ))}
          </Row>
        ))}
      </DividedRows>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md, paddingVertical: spacing.sm },
  header: { backgroundColor: colors.tint },
});

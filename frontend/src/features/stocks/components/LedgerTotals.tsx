import { getDisplayCount } from '@tankside/domain/counts';
import { LEDGER_KINDS, type LedgerKind, type StockLedger } from '@tankside/domain/stocks';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, DividedRows, PropertyRow, Row, SectionLabel, Typography } from '@/components/ui';
import { spacing } from '@/theme';
import { formatNumber, formatSignedNumber } from '@/utils';

import { LEDGER_KIND_LABELS } from '../services/stockText';

interface LedgerTotalsProps {
  ledger: StockLedger;
  /** Shows the entries behind a total. */
  onSelectKind: (kind: LedgerKind) => void;
}

/** The sum that leads from a stock's starting count to its live fish. */
export function LedgerTotals({ ledger, onSelectKind }: LedgerTotalsProps) {
  const { initialCount, countChanges, currentCount, lines } = ledger;
  const recordedKinds = new Set(lines.map((line) => line.event.kind));
  const liveCountText = formatNumber(getDisplayCount(ledger));

  return (
    <Column gap="sm" style={styles.totals}>
      <SectionLabel>Totals</SectionLabel>
      <DividedRows>
        <TotalRow label="Starting count" value={formatNumber(initialCount)} />
        {LEDGER_KINDS.map((kind) => (
          <TotalRow
            key={kind}
            label={LEDGER_KIND_LABELS[kind]}
            value={formatSignedNumber(countChanges[kind])}
            onPress={recordedKinds.has(kind) ? () => onSelectKind(kind) : undefined}
          />
        ))}
        {currentCount < 0 && (
          <TotalRow label="Recorded beyond its fish" value={formatSignedNumber(-currentCount)} />
        )}
        <Row
          accessible
          role="group"
          aria-label={`Live now: ${liveCountText}`}
          justify="space-between"
          style={[styles.result, styles.withoutChevron]}
        >
          <Typography variant="strong">Live now</Typography>
          <Typography variant="figure">{liveCountText}</Typography>
        </Row>
      </DividedRows>
    </Column>
  );
}

/** Indents a value that has no chevron, so that the digits of the sum line up. */
function TotalRow(props: ComponentProps<typeof PropertyRow>) {
  return (
    <View style={!props.onPress && styles.withoutChevron}>
      <PropertyRow {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { paddingTop: spacing.lg },
  result: { paddingVertical: spacing.md },
  withoutChevron: { paddingRight: 20 },
});

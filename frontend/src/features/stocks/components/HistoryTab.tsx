import type { LedgerLine } from '@tankside/domain/counts';
import { isHealthEvent, type Stock } from '@tankside/domain/model';
import { getStockLedger, type LedgerKind } from '@tankside/domain/stocks';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { formatTankLocation, StockEventRow } from '@/components/lab';
import { SplitView } from '@/components/layout';
import {
  ActionButton,
  Column,
  FailureView,
  ListRow,
  LoadingView,
  Panel,
  RecordList,
  Row,
  SectionLabel,
  Typography,
} from '@/components/ui';
import { useLabQuery, useStockEvents } from '@/hooks';
import { sizes, spacing, useLayout } from '@/theme';
import { formatFishCount, formatNumber } from '@/utils';

import { LEDGER_KIND_LABELS, ORIGIN_LABELS } from '../services/stockText';
import { LedgerTotals } from './LedgerTotals';
import { TabFrame } from './TabFrame';

export function HistoryTab({ stock }: { stock: Stock }) {
  const { status, retry } = useStockEvents(stock.id);
  return (
    <TabFrame stock={stock} layout="fixed">
      {status === 'loading' && <LoadingView label="Loading the history…" />}
      {status === 'error' && <FailureView title="Could not load the history" onRetry={retry} />}
      {status === 'ready' && <Ledger stock={stock} />}
    </TabFrame>
  );
}

function Ledger({ stock }: { stock: Stock }) {
  const { isWide } = useLayout();
  const ledger = useLabQuery(getStockLedger, stock);
  const [kind, setKind] = useState<LedgerKind>();
  const lines = kind ? ledger.lines.filter((line) => line.event.kind === kind) : ledger.lines;
  const totals = <LedgerTotals ledger={ledger} onSelectKind={setKind} />;

  const header = (
    <Column gap="none">
      {!isWide && totals}
      <Row justify="space-between" style={styles.listHeading}>
        <SectionLabel>{kind ? LEDGER_KIND_LABELS[kind] : 'All entries'}</SectionLabel>
        {kind && (
          <ActionButton variant="text" label="Show all" onPress={() => setKind(undefined)} />
        )}
      </Row>
    </Column>
  );
  const originRow = (
    <>
      <Divider bold />
      <ListRow
        icon="flag-outline"
        title={`Started with ${formatFishCount(stock.initialCount)}`}
        subtitle={ORIGIN_LABELS[stock.origin]}
      />
    </>
  );

  return (
    <SplitView pane={<ScrollView contentContainerStyle={styles.content}>{totals}</ScrollView>}>
      <Panel fill padding="none">
        <RecordList
          data={lines}
          separator="line"
          scrollResetKey={kind}
          contentContainerStyle={styles.content}
          keyExtractor={(line) => line.event.id}
          renderItem={({ item }) => <LedgerRow line={item} />}
          ListHeaderComponent={header}
          ListFooterComponent={kind ? null : originRow}
        />
      </Panel>
    </SplitView>
  );
}

function LedgerRow({ line: { event, countChange, countAfter } }: { line: LedgerLine }) {
  const location = useLabQuery(formatTankLocation, event.tankId);
  return (
    <StockEventRow
      event={event}
      context={isHealthEvent(event) || event.kind === 'recount' ? location : undefined}
      trailing={
        countChange !== 0 && (
          <Typography variant="strong">{formatNumber(countAfter)} left</Typography>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  listHeading: { minHeight: sizes.control },
});

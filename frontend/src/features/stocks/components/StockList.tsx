import { getDisplayCount } from '@tankside/domain/counts';
import { countDaysBetween } from '@tankside/domain/dates';
import type { Stock } from '@tankside/domain/model';
import { getLifeStage } from '@tankside/domain/stocks';
import { StyleSheet, View } from 'react-native';

import { formatStockLocations, LIFE_STAGE_LABELS, StockRow } from '@/components/lab';
import { PageList } from '@/components/layout';
import {
  Icon,
  MatchText,
  Panel,
  Pill,
  RecordList,
  Row,
  Touchable,
  Typography,
} from '@/components/ui';
import { useLabState, useToday } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { colors, spacing, useLayout } from '@/theme';
import { formatCount, formatDate, formatNumber, joinDetails } from '@/utils';

const CHEVRON_SIZE = 18;

const COLUMNS = {
  stock: { title: 'Stock', style: { flex: 5 } },
  tanks: { title: 'Tanks', style: { flex: 3 } },
  owner: { title: 'Owner', style: { flex: 3 } },
  age: { title: 'Age', style: { flex: 2 } },
  fish: { title: 'Fish', style: { flex: 1, textAlign: 'right' } },
} as const;

interface StockListProps {
  stocks: readonly Stock[];
  query: string;
  scrollResetKey: string;
}

/** A table on a landscape tablet, and cards elsewhere. */
export function StockList({ stocks, query, scrollResetKey }: StockListProps) {
  const { isWide } = useLayout();
  const listProps = { data: stocks, scrollResetKey, keyExtractor: (stock: Stock) => stock.id };
  if (!isWide) {
    return (
      <PageList
        {...listProps}
        renderItem={({ item }) => <StockRow stock={item} query={query} variant="card" />}
      />
    );
  }
  return (
    <Panel fill padding="none" gap="none">
      <View aria-hidden style={[styles.row, styles.header]}>
        {Object.values(COLUMNS).map(({ title, style }) => (
          <Typography key={title} variant="label" color="muted" style={style}>
            {title}
          </Typography>
        ))}
      </View>
      <RecordList
        {...listProps}
        separator="line"
        renderItem={({ item }) => <StockTableRow stock={item} query={query} />}
      />
    </Panel>
  );
}

function StockTableRow({ stock, query }: { stock: Stock; query: string }) {
  const state = useLabState();
  const navigation = useLabNavigation();
  const ageDays = countDaysBetween(stock.birthDate, useToday());
  const isLive = stock.status === 'live';

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('StockDetail', { stockId: stock.id })}
    >
      <View style={COLUMNS.stock.style}>
        <MatchText
          text={state.strain.get(stock.strainId)?.name ?? ''}
          query={query}
          variant="strong"
          numberOfLines={2}
        />
        <MatchText
          text={joinDetails(stock.code, stock.genotype, stock.notes)}
          query={query}
          variant="detail"
          color="muted"
          numberOfLines={1}
        />
      </View>
      <Row style={COLUMNS.tanks.style}>
        {isLive ? (
          <Typography color="secondary">{formatStockLocations(state, stock)}</Typography>
        ) : (
          <Pill label="Archived" />
        )}
      </Row>
      <Typography color="secondary" numberOfLines={2} style={COLUMNS.owner.style}>
        {state.user.get(stock.ownerId)?.displayName}
      </Typography>
      <View style={COLUMNS.age.style}>
        {isLive && <Typography>{formatCount(ageDays, 'day')}</Typography>}
        <Typography variant="detail" color="muted">
          {isLive
            ? LIFE_STAGE_LABELS[getLifeStage(ageDays)]
            : `Born ${formatDate(stock.birthDate)}`}
        </Typography>
      </View>
      <Typography variant="strong" style={COLUMNS.fish.style}>
        {formatNumber(getDisplayCount(stock))}
      </Typography>
      <Icon name="chevron-forward" size={CHEVRON_SIZE} color={colors.disabled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: {
    paddingVertical: spacing.md,
    paddingRight: spacing.lg + CHEVRON_SIZE + spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.page,
  },
});

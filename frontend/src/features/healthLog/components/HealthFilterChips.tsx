import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { FilterChip, listChoices } from '@/components/form';
import { StockSheet, TankPickerSheet } from '@/components/lab';
import { ActionButton, ChoiceChip, IconAction, Row } from '@/components/ui';
import { useLabState } from '@/hooks';
import { useLayout } from '@/theme';

import {
  describeHealthFilters,
  hasHealthFilters,
  NO_FILTERS,
  type HealthFilters,
} from '../services/healthFilters';
import { HEALTH_KIND_LABELS } from '../services/healthText';

interface HealthFilterChipsProps {
  filters: HealthFilters;
  onChange: (filters: HealthFilters) => void;
}

export function HealthFilterChips({ filters, onChange }: HealthFilterChipsProps) {
  const { stockName, tankName } = describeHealthFilters(useLabState(), filters);
  const { isPhone } = useLayout();
  const [openSheet, setOpenSheet] = useState<'stock' | 'tank'>();
  const closeSheet = () => setOpenSheet(undefined);
  const clearAction = { label: 'Clear filters', onPress: () => onChange(NO_FILTERS) };
  const clearButton = isPhone ? (
    <IconAction {...clearAction} icon="close-circle" color="primary" />
  ) : (
    <ActionButton {...clearAction} variant="text" />
  );

  // One scrolling line, so that a filter does not move the tile that was tapped to set it.
  return (
    <Row gap="none">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.chips}
      >
        <Row>
          <FilterChip
            label="Kind"
            noFilterLabel="Deaths and sickness"
            choices={listChoices(HEALTH_KIND_LABELS)}
            value={filters.kind}
            onChange={(kind) => onChange({ ...filters, kind })}
          />
          <ChoiceChip
            role="button"
            label={stockName ?? 'Stock'}
            isSelected={stockName !== undefined}
            onPress={() => setOpenSheet('stock')}
          />
          <ChoiceChip
            role="button"
            label={tankName ?? 'Tank'}
            isSelected={tankName !== undefined}
            onPress={() => setOpenSheet('tank')}
          />
        </Row>
      </ScrollView>
      {hasHealthFilters(filters) && clearButton}
      {openSheet === 'stock' && (
        <StockSheet
          title="Stock"
          includesArchived
          selectedId={filters.stockId}
          onPick={(stockId) => onChange({ ...filters, stockId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'tank' && (
        <TankPickerSheet
          title="Tank"
          getRefusal={(tank) => (tank ? undefined : 'There is no tank here')}
          onPick={(_target, tank) => {
            closeSheet();
            onChange({ ...filters, tankId: tank?.id ?? null });
          }}
          onClose={closeSheet}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0 },
});

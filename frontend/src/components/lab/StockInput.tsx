import type { Stock } from '@tankside/domain/model';
import { findStocks } from '@tankside/domain/stocks';
import { useState } from 'react';

import { PickerInput, type SelectProps } from '@/components/form';
import { ListRow, NoMatchesView, OptionSheet } from '@/components/ui';
import { useLabState, useToday } from '@/hooks';

import { describeStock, formatStockName } from './stockText';
import type { RecordSheetProps } from './StrainInput';
import { TankPickerSheet } from './TankPickerSheet';

interface StockScope {
  includesArchived?: boolean;
  /** Narrows the stocks that are offered. */
  isOffered?: (stock: Stock) => boolean;
}

/** Picks a stock by search, or by scanning or tapping its tank. */
export function StockInput({
  value,
  onChange,
  isOptional,
  includesArchived,
  isOffered,
  ...inputProps
}: SelectProps & StockScope) {
  const state = useLabState();
  const stock = state.stock.get(value);
  return (
    <PickerInput
      {...inputProps}
      valueText={stock && formatStockName(state, stock)}
      onClear={isOptional ? () => onChange(null) : undefined}
      renderPicker={(closePicker) => (
        <StockSheet
          title={inputProps.label}
          selectedId={value}
          includesArchived={includesArchived}
          isOffered={isOffered}
          onPick={onChange}
          onClose={closePicker}
        />
      )}
    />
  );
}

export function StockSheet({
  title,
  selectedId,
  includesArchived = false,
  isOffered = () => true,
  onPick,
  onClose,
}: RecordSheetProps & StockScope) {
  const state = useLabState();
  const today = useToday();
  const status = includesArchived ? null : 'live';
  const [isScanning, setIsScanning] = useState(false);

  function pickStock(stockId: string | null | undefined) {
    onClose();
    if (stockId) onPick(stockId);
  }

  if (isScanning) {
    return (
      <TankPickerSheet
        title={title}
        initialMode="scan"
        getRefusal={(tank) => {
          const stock = state.stock.get(tank?.stockId);
          if (!stock) return 'There are no fish here';
          return isOffered(stock) ? undefined : 'This stock cannot be used here';
        }}
        onPick={(_target, tank) => pickStock(tank?.stockId)}
        onClose={() => setIsScanning(false)}
      />
    );
  }
  return (
    <OptionSheet
      title={title}
      searchLabel="Search stocks"
      listOptions={(query) => findStocks(state, status, query).filter(isOffered)}
      describeOption={(stock) => describeStock(state, stock, today)}
      selectedKey={selectedId}
      renderHeader={() => (
        <ListRow icon="scan-outline" title="Scan its tank" onPress={() => setIsScanning(true)} />
      )}
      renderEmpty={() => (
        <NoMatchesView message="No stock to choose here. Search by strain, stock code or tank label." />
      )}
      onPick={(stock) => pickStock(stock.id)}
      onClose={onClose}
    />
  );
}

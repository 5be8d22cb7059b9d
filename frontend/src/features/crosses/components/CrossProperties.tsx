import type { Cross } from '@tankside/domain/model';

import { formatStockName, formatTankLocation } from '@/components/lab';
import { DividedRows, PropertyRow } from '@/components/ui';
import { useLabCalendar, useLabState } from '@/hooks';
import { useLabNavigation } from '@/navigation/routes';
import { formatDate, formatNumber, formatTimestamp, joinDetails } from '@/utils';

export function CrossProperties({ cross }: { cross: Cross }) {
  const state = useLabState();
  const calendar = useLabCalendar();
  const navigation = useLabNavigation();
  const { fertilizationDate, eggCount, viableEmbryoCount, parentsReturnedAt } = cross;
  const isIncross = cross.femaleStockId === cross.maleStockId;
  const isSingleTank = cross.femaleTankId === cross.maleTankId;

  function renderStockRow(label: string, stockId: string) {
    const stock = state.stock.getUndeleted(stockId);
    return (
      stock && (
        <PropertyRow
          label={label}
          value={formatStockName(state, stock)}
          onPress={() => navigation.navigate('StockDetail', { stockId })}
        />
      )
    );
  }

  function renderTankRow(label: string, tankId: string) {
    return (
      <PropertyRow
        label={label}
        value={formatTankLocation(state, tankId)}
        onPress={() => navigation.navigate('TankDetail', { tankId })}
      />
    );
  }

  return (
    <DividedRows>
      {renderStockRow(isIncross ? 'Parents' : 'Females', cross.femaleStockId)}
      {!isIncross && renderStockRow('Males', cross.maleStockId)}
      {renderTankRow(isSingleTank ? 'Tank' : 'Females’ tank', cross.femaleTankId)}
      {!isSingleTank && renderTankRow('Males’ tank', cross.maleTankId)}
      <PropertyRow
        label="Set up"
        value={joinDetails(
          formatDate(cross.setupDate),
          state.user.get(cross.createdBy)?.displayName,
        )}
      />
      {fertilizationDate !== null && (
        <PropertyRow label="Fertilized" value={formatDate(fertilizationDate)} />
      )}
      {eggCount !== null && <PropertyRow label="Eggs" value={formatNumber(eggCount)} />}
      {viableEmbryoCount !== null && (
        <PropertyRow label="Viable embryos" value={formatNumber(viableEmbryoCount)} />
      )}
      <PropertyRow
        label="Parents returned"
        value={
          parentsReturnedAt === null ? 'Not yet' : formatTimestamp(parentsReturnedAt, calendar)
        }
      />
      {renderStockRow('Raised as', cross.offspringStockId)}
    </DividedRows>
  );
}

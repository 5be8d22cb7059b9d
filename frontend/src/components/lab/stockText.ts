import { getDisplayCount } from '@tankside/domain/counts';
import { countDaysBetween } from '@tankside/domain/dates';
import { formatPosition } from '@tankside/domain/facility';
import { isTankPositioned } from '@tankside/domain/integrity';
import type { Stock } from '@tankside/domain/model';
import type { LabState } from '@tankside/domain/state';
import { listStockLocations } from '@tankside/domain/stocks';
import { getShortStrainName } from '@tankside/domain/strains';

import type { OptionDescription } from '@/components/ui';
import { formatCount, formatFishCount, joinDetails } from '@/utils';

import { formatTankLocation } from './labText';

const MAX_LISTED_LOCATION_COUNT = 2;
const MAX_STRAIN_NAME_LENGTH = 22;
const NO_BREAK_SPACE = '\u00a0';

/** Returns `AB · 260608-K7M`. A long strain name is shortened, so that one line has room for the code. */
export function formatStockName(state: LabState, stock: Stock): string {
  const name = state.strain.get(stock.strainId)?.name ?? '';
  return joinDetails(
    name.length > MAX_STRAIN_NAME_LENGTH ? getShortStrainName(name) : name,
    stock.code,
  );
}

/** Returns `12 fish` or `Archived`. */
export function formatStockStatus(stock: Stock): string {
  return stock.status === 'live' ? formatFishCount(getDisplayCount(stock)) : 'Archived';
}

/** Returns `214 days`. */
export function formatStockAge(stock: Stock, today: string): string {
  return formatCount(countDaysBetween(stock.birthDate, today), 'day');
}

/** Returns `Rack A · B4, B5 and 2 more`; '' for an archived stock. A location wraps as a whole. */
export function formatStockLocations(state: LabState, stock: Stock): string {
  const locations = listStockLocations(state, stock);
  const text = locations
    .slice(0, MAX_LISTED_LOCATION_COUNT)
    .map(({ tankId }, index) => {
      const tank = state.tank.get(tankId);
      const previousRackId = state.tank.get(locations[index - 1]?.tankId)?.rackId;
      const isRackRepeated = tank && isTankPositioned(tank) && tank.rackId === previousRackId;
      return isRackRepeated ? formatPosition(tank) : formatTankLocation(state, tankId);
    })
    .map((location) => location.replaceAll(' ', NO_BREAK_SPACE))
    .join(', ');
  const omittedCount = locations.length - MAX_LISTED_LOCATION_COUNT;
  return omittedCount > 0 ? `${text} and ${omittedCount} more` : text;
}

/** Returns the row of a stock in a picker. */
export function describeStock(state: LabState, stock: Stock, today: string): OptionDescription {
  return {
    key: stock.id,
    title: state.strain.get(stock.strainId)?.name ?? stock.code,
    subtitle: joinDetails(
      stock.code,
      stock.genotype,
      formatStockStatus(stock),
      stock.status === 'live' && formatStockAge(stock, today),
      formatStockLocations(state, stock),
    ),
  };
}

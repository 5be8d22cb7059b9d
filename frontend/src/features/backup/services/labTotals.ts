import { listLiveStocks, sumDisplayCounts } from '@tankside/domain/counts';
import type { LabState } from '@tankside/domain/state';

/** The totals by which a user recognizes a lab. They need no older events. */
export const LAB_TOTALS: { label: string; getCount: (state: LabState) => number }[] = [
  { label: 'Live fish', getCount: (state) => sumDisplayCounts(listLiveStocks(state)) },
  { label: 'Tanks', getCount: (state) => state.tank.getAll().length },
  { label: 'Stocks', getCount: (state) => state.stock.getAll().length },
  { label: 'Strains', getCount: (state) => state.strain.getAll().length },
  { label: 'Protocols and SOPs', getCount: (state) => state.protocol.getAll().length },
];

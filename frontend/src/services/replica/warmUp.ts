import { searchBioTools } from '@tankside/domain/bioTools';
import type { Checkpoint } from '@tankside/domain/collections';
import { findOpenAssignment, listOpenAssignments } from '@tankside/domain/counts';
import { listStockCrosses } from '@tankside/domain/crosses';
import { listHealthEvents } from '@tankside/domain/health';
import { findTankByLabel } from '@tankside/domain/integrity';
import {
  byStockId,
  byTankId,
  byUtcDate,
  stocksByParentId,
  stocksBySourceStockId,
  stocksByStrainId,
  type LabState,
} from '@tankside/domain/state';
import { findStocks } from '@tankside/domain/stocks';
import { listStrains, searchStrains } from '@tankside/domain/strains';

import type { LabReplica } from './LabReplica';

const ANY_KEY = 'any';
const EMPTY_TIME_RANGE = { start: '', end: '' };

/** The first call of each builds an index or a sorted list of a large table. The rack's come first. */
const WARM_UP_QUERIES: ((state: LabState) => unknown)[] = [
  (state) => findTankByLabel(state, ANY_KEY),
  (state) => findOpenAssignment(state, ANY_KEY),
  (state) => listOpenAssignments(state, ANY_KEY),
  (state) => state.healthEvent.findBy(byStockId, ANY_KEY),
  (state) => state.countEvent.findBy(byStockId, ANY_KEY),
  (state) => state.healthEvent.findBy(byUtcDate, ANY_KEY),
  (state) => state.healthEvent.findBy(byTankId, ANY_KEY),
  (state) => state.countEvent.findBy(byTankId, ANY_KEY),
  (state) => state.stock.findBy(stocksByParentId, ANY_KEY),
  (state) => state.stock.findBy(stocksBySourceStockId, ANY_KEY),
  (state) => state.stock.findBy(stocksByStrainId, ANY_KEY),
  (state) => findStocks(state, 'archived', ''),
  (state) => listStockCrosses(state, ANY_KEY),
  (state) => listHealthEvents(state, EMPTY_TIME_RANGE),
  (state) => listStrains(state),
  (state) => searchStrains(state, ANY_KEY),
  (state) => searchBioTools(state, ANY_KEY),
  (state) => findStocks(state, 'archived', ANY_KEY),
];

/** Does ahead of time what the first tap of each kind would do. No result depends on it. */
export async function warmUpReplica(replica: LabReplica, checkpoint: Checkpoint): Promise<void> {
  // First, since a write of this size drops the indexes of the event tables.
  await replica.loadLiveStockEvents(checkpoint);
  for (const runQuery of WARM_UP_QUERIES) {
    await checkpoint();
    runQuery(replica.visibleState);
  }
}

import type { Experiment } from '../model';
import { compareStrings, createSearch } from '../search';
import type { LabState, TableIndex } from '../state';

const experimentsByReferenceId: TableIndex<Experiment> = (experiment) => [
  experiment.protocolId,
  ...experiment.stockIds,
];

/** Returns the experiments, latest start first: all, or those of one stock or protocol. */
export function listExperiments(
  state: Pick<LabState, 'experiment'>,
  stockOrProtocolId?: string,
): Experiment[] {
  const experiments =
    stockOrProtocolId === undefined
      ? state.experiment.getAll()
      : state.experiment.findBy(experimentsByReferenceId, stockOrProtocolId);
  return [...experiments].sort(
    (first, second) =>
      compareStrings(second.start, first.start) || compareStrings(first.title, second.title),
  );
}

function listSearchTerms(
  state: LabState,
  { title, notes, protocolId, stockIds }: Experiment,
): string[] {
  const stockTerms = stockIds.flatMap((stockId) => {
    const stock = state.stock.get(stockId);
    return [stock?.code, state.strain.get(stock?.strainId)?.name];
  });
  return [title, notes, state.protocol.get(protocolId)?.title, ...stockTerms].filter(
    (term) => term !== undefined,
  );
}

/** Returns a search of the experiments by title, notes, protocol, stock code and strain. */
export function createExperimentSearch(state: LabState): (query: string) => Experiment[] {
  const experiments = listExperiments(state);
  // The terms come from other tables too, so they are cached per state, not at module level.
  const search = createSearch<Experiment>((experiment) => listSearchTerms(state, experiment));
  return (query) => search(experiments, query);
}

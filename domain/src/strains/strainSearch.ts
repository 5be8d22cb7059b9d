import type { Strain } from '../model';
import { createSearch, normalizeSearchText, sortByText } from '../search';
import { memoizeByObject, type LabState, type Table } from '../state';

export const MIN_STRAIN_QUERY_LENGTH = 2;
export const MAX_STRAIN_RESULT_COUNT = 100;

/** Normalized once per strain, since the search text of each of its stocks repeats them. */
export const listStrainSearchTerms = memoizeByObject(({ name, alleles, aliases }: Strain) =>
  [name].concat(alleles, aliases).map(normalizeSearchText),
);

const findMatchingStrains = createSearch(listStrainSearchTerms);

const sortStrains = memoizeByObject((strains: Table<Strain>) =>
  sortByText(strains.getAll(), (strain) => strain.name),
);

/** Returns every strain, by name. */
export function listStrains(state: Pick<LabState, 'strain'>): readonly Strain[] {
  return sortStrains(state.strain);
}

export function isStrainQueryLongEnough(query: string): boolean {
  return query.trim().length >= MIN_STRAIN_QUERY_LENGTH;
}

/** Matches `query` against names, alleles and aliases. A query that is too short matches nothing. */
export function searchStrains(state: Pick<LabState, 'strain'>, query: string): Strain[] {
  if (!isStrainQueryLongEnough(query)) return [];
  return findMatchingStrains(listStrains(state), query).slice(0, MAX_STRAIN_RESULT_COUNT);
}

/** For the search of records that refer to strains. It has no minimum length and no limit. */
export function findMatchingStrainIds(state: Pick<LabState, 'strain'>, query: string): Set<string> {
  return new Set(findMatchingStrains(listStrains(state), query).map((strain) => strain.id));
}

import type { Strain } from '../model';
import { normalizeSearchText } from '../search';
import type { LabState, TableIndex } from '../state';

/** Spacing and superscript marks, which people type inconsistently. */
const IGNORED_CHARACTER_PATTERN = /[\s^]/g;

function getComparisonKey(name: string): string {
  return normalizeSearchText(name).replace(IGNORED_CHARACTER_PATTERN, '');
}

const strainsByAlias: TableIndex<Strain> = (strain) => strain.aliases.map(getComparisonKey);

const strainsByName: TableIndex<Strain> = (strain) => getComparisonKey(strain.name);

/** Returns each set of strains whose names differ only in case, accents, dashes or spacing. */
export function findDuplicateStrains(state: Pick<LabState, 'strain'>): (readonly Strain[])[] {
  return state.strain.findDuplicates(strainsByName);
}

/** Finds a strain whose name or alias differs from `name` only in case, accents, dashes or spacing. */
export function findSimilarStrain(
  state: LabState,
  name: string,
  ignoredStrainId?: string,
): Strain | undefined {
  const key = getComparisonKey(name);
  // The strain that has the name precedes one that has it as an alias.
  return [strainsByName, strainsByAlias]
    .flatMap((index) => state.strain.findBy(index, key))
    .find((strain) => strain.id !== ignoredStrainId);
}

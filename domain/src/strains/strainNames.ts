import type { Strain } from '../model';
import { normalizeSearchText } from '../search';
import type { LabState, TableIndex } from '../state';

/** Spacing and superscript marks, which people type inconsistently. */
const IGNORED_CHARACTER_PATTERN = /[\s^]/g;

/** A transgene such as `Tg(fli1:EGFP)y1`; the group is the construct, with one level of nesting. */
const CONSTRUCT_PATTERN = /^(?:Tg|TgBAC|Tg\d|Et|Gt)?\s*\(((?:[^()]|\([^()]*\))+)\)(.*)$/i;

function getComparisonKey(name: string): string {
  return normalizeSearchText(name).replace(IGNORED_CHARACTER_PATTERN, '');
}

const strainsByComparisonKey: TableIndex<Strain> = (strain) =>
  [strain.name, ...strain.aliases].map(getComparisonKey);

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
  return state.strain
    .findBy(strainsByComparisonKey, getComparisonKey(name))
    .find((strain) => strain.id !== ignoredStrainId);
}

/** Returns `fli1:EGFP` for `Tg(fli1:EGFP)y1`. A trailing `+` stands for further constructs or alleles. */
export function getShortStrainName(name: string): string {
  const [, construct, remainder = ''] = CONSTRUCT_PATTERN.exec(name) ?? [];
  if (!construct) return name;
  return /[;/(]/.test(remainder) ? `${construct} +` : construct;
}

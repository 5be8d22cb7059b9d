import { memoizeByText } from '../../collections';
import { strainSchema, type Strain } from '../../model';
import { putRows, type LabState } from '../../state';
import { findSimilarStrain } from '../../strains';
import { deriveId } from './deriveId';

/** Returns a function that gives the lab's strain for a name, or one new strain for similar names. */
export function createStrainResolver(state: LabState): (name: string) => Strain {
  let draftState = state;
  return memoizeByText((name) => {
    const similarStrain = findSimilarStrain(draftState, name);
    if (similarStrain) return similarStrain;
    const strain = strainSchema.parse({ id: deriveId(draftState.strain, `strain/${name}`), name });
    draftState = putRows(draftState, 'strain', [strain]);
    return strain;
  });
}

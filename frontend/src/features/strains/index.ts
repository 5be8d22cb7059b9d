import { StrainDetailScreen } from './screens/StrainDetailScreen';
import { StrainFormScreen } from './screens/StrainFormScreen';
import { StrainsScreen } from './screens/StrainsScreen';

export const strainScreens = {
  Strains: StrainsScreen,
  StrainDetail: StrainDetailScreen,
  StrainForm: StrainFormScreen,
};

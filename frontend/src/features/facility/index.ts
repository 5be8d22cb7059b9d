import { FacilityScreen } from './screens/FacilityScreen';
import { RackFormScreen } from './screens/RackFormScreen';
import { RackScreen } from './screens/RackScreen';

export const facilityScreens = {
  Facility: FacilityScreen,
  Rack: RackScreen,
  RackForm: RackFormScreen,
};

import { EditLayoutScreen } from './screens/EditLayoutScreen';
import { FacilityScreen } from './screens/FacilityScreen';
import { RackFormScreen } from './screens/RackFormScreen';
import { RackScreen } from './screens/RackScreen';

export const facilityScreens = {
  Facility: FacilityScreen,
  EditLayout: EditLayoutScreen,
  Rack: RackScreen,
  RackForm: RackFormScreen,
};

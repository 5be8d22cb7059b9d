import { WaterQualityScreen } from './screens/WaterQualityScreen';
import { WaterRangesScreen } from './screens/WaterRangesScreen';
import { WaterReadingsScreen } from './screens/WaterReadingsScreen';
import { WaterSystemsScreen } from './screens/WaterSystemsScreen';

export { RackWaterNotice } from './components/RackWaterNotice';
export { RackWaterPill } from './components/RackWaterPill';
export { WaterAlertNotices } from './components/WaterAlertNotices';
export { describeWaterAlert } from './services/waterText';

export const waterScreens = {
  WaterQuality: WaterQualityScreen,
  WaterRanges: WaterRangesScreen,
  WaterReadings: WaterReadingsScreen,
  WaterSystems: WaterSystemsScreen,
};

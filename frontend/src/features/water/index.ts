export { RackWaterPill } from './components/RackWaterPill';
export { WaterAlertNotices } from './components/WaterAlertNotices';
export { describeWaterAlert } from './services/waterText';

export const waterScreens = {};

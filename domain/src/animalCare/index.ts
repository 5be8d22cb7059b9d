export * from './computeProtocolStats';
export type { DividedPeriod } from './eventSums';
export * from './moveToProtocol';
export { listProtocolEvents, type ProtocolEvents } from './periodEvents';
export { sumPeriodEvents, type EventAmount } from './periodTotals';
export * from './resolveStatsRange';

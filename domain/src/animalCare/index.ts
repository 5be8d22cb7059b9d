export * from './computeProtocolStats';
export * from './moveToProtocol';
export { listProtocolEvents } from './periodEvents';
export { sumPeriodEvents } from './periodTotals';
export * from './resolveStatsRange';

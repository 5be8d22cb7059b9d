export * from './computeProtocolStats';
export { listProtocolEvents, sumPeriodEvents } from './periodEvents';
export * from './resolveStatsRange';

export * from './computeProtocolStats';
export * from './moveToProtocol';
export { listProtocolEvents, sumPeriodEvents } from './periodEvents';
export * from './resolveStatsRange';

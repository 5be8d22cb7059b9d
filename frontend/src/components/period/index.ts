export * from './PeriodPicker';
export * from './usePeriod';

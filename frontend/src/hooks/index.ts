export * from './eventHooks';
export * from './labHooks';
export * from './storeHooks';
export * from './useFocusedSelector';
export * from './useLabCalendar';
export * from './useSyncNow';

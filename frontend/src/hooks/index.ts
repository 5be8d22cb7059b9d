export * from './eventHooks';
export * from './labHooks';
export * from './storeHooks';
export * from './useDoubleTapGuard';
export * from './useFocusedSelector';
export * from './useLabCalendar';
export * from './useSyncNow';

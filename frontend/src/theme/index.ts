export * from './colors';
export * from './dimensions';
export * from './libraryThemes';
export * from './textStyles';
export * from './useLayout';

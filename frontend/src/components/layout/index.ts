export * from './DetailPane';
export * from './MissingRecordPage';
export * from './Page';
export * from './SplitView';
export * from './usePageInsets';

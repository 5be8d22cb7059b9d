export * from './DetailPane';
export * from './MissingRecordPage';
export * from './Page';
export * from './RecordDetail';
export * from './RecordListPage';
export * from './SplitView';
export * from './SummaryList';
export { SyncAnnouncement } from './SyncBanner';
export * from './usePageInsets';

export * from './reportColumns';
export * from './reportRows';
export * from './reportTable';
export * from './sortReportRows';

export * from './batches';
export * from './findMaximum';
export * from './groupBy';
export * from './memoizeByText';
export * from './sortByKey';

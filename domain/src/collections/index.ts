export * from './findMaximum';
export * from './groupBy';
export * from './memoizeByText';

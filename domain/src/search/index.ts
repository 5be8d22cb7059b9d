export * from './createSearch';
export * from './searchText';
export * from './sortByText';

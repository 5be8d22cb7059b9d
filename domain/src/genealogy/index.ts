export * from './genealogyGraph';
export * from './genealogyLayout';
export * from './getFirstSource';
export * from './inbreeding';

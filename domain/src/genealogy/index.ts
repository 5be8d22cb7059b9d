export * from './genealogyGraph';
export * from './genealogyLayout';
export * from './inbreeding';

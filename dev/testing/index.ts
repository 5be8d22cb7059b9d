export * from './accountActions';
export * from './headless';
export * from './renderApp';

export * from './headless';
export * from './renderApp';

export * from './accountActions';
export * from './headless';
export * from './renderApp';
export * from './requireWithoutBuffer';
export * from './syncRemoteCommand';

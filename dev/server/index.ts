export * from './devConfig';
export * from './devDatabase';

export * from './cellAppearance';
export * from './RackGrid';
export * from './RackMiniature';

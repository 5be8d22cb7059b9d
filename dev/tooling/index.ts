export * from './directories';
export * from './expoEnvironment';
export * from './findChromium';
export * from './startLoopbackServer';

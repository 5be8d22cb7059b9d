export * from './shortStrainName';
export * from './strainCommands';
export * from './strainNames';
export * from './strainSearch';
export * from './strainStocks';

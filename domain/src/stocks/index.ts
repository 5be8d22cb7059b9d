export * from './addStock';
export * from './deleteStock';
export * from './husbandryLimits';
export * from './lifeStage';
export * from './stockSearch';
export * from './stockValidation';

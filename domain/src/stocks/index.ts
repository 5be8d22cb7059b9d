export * from './addStock';
export * from './deleteStock';
export * from './lifeStage';
export * from './stockValidation';

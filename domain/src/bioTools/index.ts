export * from './bioToolQueries';
export * from './saveBioTool';

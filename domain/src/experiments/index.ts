export * from './experimentQueries';
export * from './saveExperiment';

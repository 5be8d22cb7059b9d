export * from './canResumeFold';
export * from './computeStockCounts';
export * from './countQueries';
export type { ComputedAssignment, FishGroup } from './FishLocations';

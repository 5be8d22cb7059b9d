export * from './findDiscrepancies';
export * from './isItemOfUser';
export * from './listAttentionItems';
export * from './setThresholds';
export { listStrainsDueForRenewal, REPEATED_DEATH_WINDOW_DAYS } from './stockWarnings';
export type * from './warnings';

export * from './findDiscrepancies';

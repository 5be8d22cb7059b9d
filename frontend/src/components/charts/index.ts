export * from './StackedBarChart';

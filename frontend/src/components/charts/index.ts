export * from './RangeLineChart';
export * from './StackedBarChart';
export type { LinePoint, RangeLineData } from './RangeLinePlot';

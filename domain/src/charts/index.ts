export { createChartData } from './create-chart-data.ts';
export type * from './types.ts';

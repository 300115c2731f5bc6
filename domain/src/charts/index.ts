export * from './chart-definitions.ts';
export * from './chart-layout.ts';
export * from './chart-text.ts';
export { createChartData } from './create-chart-data.ts';
export type * from './types.ts';

export type * from './types.ts';
export * from './well-values.ts';

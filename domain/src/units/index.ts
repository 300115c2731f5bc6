export * from './formatter.ts';
export * from './parse-number.ts';
export * from './round-for-comparison.ts';
export * from './units.ts';

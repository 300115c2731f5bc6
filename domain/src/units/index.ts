export * from './formatter.ts';
export * from './parse-number.ts';
export * from './units.ts';

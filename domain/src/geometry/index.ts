export * from './plausibility.ts';
export * from './well-geometry.ts';

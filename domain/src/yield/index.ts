export * from './cleaning-effect.ts';
export * from './flow.ts';
export * from './specific-yield.ts';

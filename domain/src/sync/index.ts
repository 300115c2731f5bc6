export * from './compare-versions.ts';
export * from './protocol.ts';

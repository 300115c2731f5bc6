export * from './collections.ts';
export * from './compare-versions.ts';
export * from './protocol.ts';
export * from './setting-record.ts';

export type { RecordContent, RecordMetadata } from './field-schemas.ts';
export * from './limits.ts';
export * from './measurement.ts';
export * from './settings.ts';
export * from './timestamps.ts';
export * from './well.ts';

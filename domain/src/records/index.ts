export { idSchema, type RecordContent, type RecordMetadata } from './field-schemas.ts';
export * from './limits.ts';
export * from './measurement.ts';
export * from './photo.ts';
export * from './service-event.ts';
export * from './settings.ts';
export * from './timeline.ts';
export * from './timestamps.ts';
export * from './well.ts';

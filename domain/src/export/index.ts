export * from './archive-error.ts';
export {
  createEmptyRecords,
  type ArchiveContent,
  type ArchivedRecord,
  type ArchivedRecords,
  type PhotoReader,
  type ProgressListener,
} from './archive-format.ts';
export { ARCHIVE_LIMITS } from './archive-limits.ts';
export { archivedSettingsSchema } from './archived-settings-schema.ts';
export type { CsvOptions } from './csv-columns.ts';
export { formatMeasurementsCsv, formatServiceEventsCsv } from './log-csv.ts';
export * from './pumping-tests-csv.ts';
export * from './read-archive.ts';
export { formatWellsCsv } from './wells-csv.ts';
export * from './write-archive.ts';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FILE_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTE_COUNT = 80 * BYTES_PER_MEGABYTE;
export const MAX_ROW_COUNT = 100_000;

/** The delimiter, the header and the column types are inferred from this many rows. */
export const SAMPLE_ROW_COUNT = 500;

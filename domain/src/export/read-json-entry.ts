import { strFromU8 } from 'fflate';
import { ValidationError } from 'yup';
import { ArchiveError } from './archive-error.ts';
import type { ZipReader } from './zip-reader.ts';

/** Converts a syntax error, or any exception of parseValue, to an ArchiveError. */
export async function readJsonEntry<Value>(
  zip: ZipReader,
  path: string,
  parseValue: (json: unknown) => Value,
): Promise<Value> {
  const bytes = await zip.readEntry(path);
  try {
    return parseValue(JSON.parse(strFromU8(bytes)));
  } catch (cause) {
    if (cause instanceof ArchiveError) throw cause;
    // The checksum has matched, so an unknown field comes from a newer release.
    const hasUnknownField = ValidationError.isError(cause) && cause.type === 'noUnknown';
    throw new ArchiveError(hasUnknownField ? 'newer_format' : 'damaged', `${path} is invalid`, {
      cause,
    });
  }
}

import { array, number, object, string, type ObjectSchema } from 'yup';
import { idSchema } from '../records/index.ts';
import { COLLECTION_NAMES } from '../sync/index.ts';
import { ArchiveError } from './archive-error.ts';
import { FORMAT_NAME, FORMAT_VERSION, MANIFEST_PATH, type Manifest } from './archive-format.ts';
import { readJsonEntry } from './read-json-entry.ts';
import type { ZipReader } from './zip-reader.ts';

/** The fields that every format version has. */
const headerSchema = object({ format: string(), version: number() }).required();

const manifestSchema: ObjectSchema<Manifest> = object({
  format: string().required(),
  version: number().required().integer().min(1),
  createdAt: string().required(),
  collections: array(
    object({ name: string().required(), pageCount: number().required().integer().min(0) }),
  ).required(),
  photoFileIds: array(idSchema).required(),
}).strict();

function parseManifest(json: unknown): Manifest {
  const { format, version } = headerSchema.validateSync(json);
  if (format !== FORMAT_NAME) {
    throw new ArchiveError('not_an_archive', `format must be ${FORMAT_NAME}, received ${format}`);
  }
  if (version !== undefined && version > FORMAT_VERSION) {
    throw new ArchiveError(
      'newer_format',
      `version must be at most ${FORMAT_VERSION}, received ${version}`,
    );
  }
  const manifest = manifestSchema.validateSync(json);
  for (const { name } of manifest.collections) {
    if (!COLLECTION_NAMES.some((knownName) => knownName === name)) {
      throw new ArchiveError('newer_format', `The collection ${name} is unknown`);
    }
  }
  return manifest;
}

export async function readManifest(zip: ZipReader): Promise<Manifest> {
  if (!zip.hasEntry(MANIFEST_PATH)) {
    throw new ArchiveError('not_an_archive', `${MANIFEST_PATH} is missing`);
  }
  return readJsonEntry(zip, MANIFEST_PATH, parseManifest);
}

import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { idSchema } from '@well/domain/records';
import { flushPath, isMissingFileError } from '../file-system.ts';
import type { Services } from '../services.ts';
import type { RecordKey } from '../sync/tables.ts';

type StorageServices = Pick<Services, 'photoDirectory'>;

const TEMPORARY_SUFFIX = '.tmp';

/** Any other text could resolve to a path outside the user's directory. */
function assertUuid(name: string, value: string): void {
  idSchema.label(name).validateSync(value);
}

function getUserDirectory({ photoDirectory }: StorageServices, userId: string): string {
  assertUuid('userId', userId);
  return join(photoDirectory, userId);
}

function getPhotoPath(services: StorageServices, { ownerId, id }: RecordKey): string {
  assertUuid('id', id);
  return join(getUserDirectory(services, ownerId), `${id}.jpg`);
}

/** Replaces the file atomically and durably. Calls with the same key must not overlap. */
export async function writePhotoFile(
  services: StorageServices,
  key: RecordKey,
  jpeg: Uint8Array,
): Promise<void> {
  const path = getPhotoPath(services, key);
  const temporaryPath = path + TEMPORARY_SUFFIX;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporaryPath, jpeg, { flush: true });
    await rename(temporaryPath, path);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
  await flushPath(dirname(path));
  await flushPath(services.photoDirectory);
}

/** Returns undefined if the file does not exist. */
export async function readPhotoFile(
  services: StorageServices,
  key: RecordKey,
): Promise<Uint8Array<ArrayBuffer> | undefined> {
  try {
    return await readFile(getPhotoPath(services, key));
  } catch (error) {
    if (isMissingFileError(error)) return undefined;
    throw error;
  }
}

/** Also deletes the temporary file that a crash during the upload may have left. */
export async function deletePhotoFile(services: StorageServices, key: RecordKey): Promise<void> {
  const path = getPhotoPath(services, key);
  await rm(path, { force: true });
  await rm(path + TEMPORARY_SUFFIX, { force: true });
}

/** Call it after the user's rows are deleted, when no upload can create another file. */
export async function deleteUserPhotos(services: StorageServices, userId: string): Promise<void> {
  await rm(getUserDirectory(services, userId), { recursive: true, force: true });
}

import { existsSync, statSync } from 'node:fs';
import { link, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import {
  copyFileAtomically,
  flushPath,
  isMissingFileError,
  listDirectory,
} from '../file-system.ts';

function isCurrentCopy(copyPath: string, sourcePath: string): boolean {
  const copy = statSync(copyPath, { throwIfNoEntry: false });
  const source = statSync(sourcePath);
  return copy?.size === source.size && copy.mtimeMs > source.mtimeMs;
}

async function copyPhoto(
  sourcePath: string,
  targetPath: string,
  previousPath?: string,
): Promise<void> {
  if (existsSync(targetPath)) return;
  try {
    if (previousPath !== undefined && isCurrentCopy(previousPath, sourcePath)) {
      await link(previousPath, targetPath);
    } else {
      await copyFileAtomically(sourcePath, targetPath);
    }
  } catch (error) {
    // The running server may delete a photo after it was listed.
    if (!isMissingFileError(error) || existsSync(sourcePath)) throw error;
  }
}

/**
 * Copies the photos that targetDirectory lacks. A photo that has a current copy in
 * previousDirectory becomes a hard link to that copy, and takes no further space.
 */
export async function copyPhotos(
  sourceDirectory: string,
  targetDirectory: string,
  previousDirectory?: string,
): Promise<void> {
  await mkdir(targetDirectory, { recursive: true, mode: 0o700 });
  for (const userId of await listDirectory(sourceDirectory)) {
    await mkdir(join(targetDirectory, userId), { recursive: true, mode: 0o700 });
    const fileNames = await listDirectory(join(sourceDirectory, userId));
    for (const fileName of fileNames.filter((name) => name.endsWith('.jpg'))) {
      await copyPhoto(
        join(sourceDirectory, userId, fileName),
        join(targetDirectory, userId, fileName),
        previousDirectory && join(previousDirectory, userId, fileName),
      );
    }
    await flushPath(join(targetDirectory, userId));
  }
  await flushPath(targetDirectory);
}

import { copyFile, open, readdir, rename } from 'node:fs/promises';

export function isMissingFileError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ENOENT';
}

/** Returns no names if the directory does not exist. */
export async function listDirectory(directory: string): Promise<string[]> {
  try {
    return await readdir(directory);
  } catch (error) {
    if (isMissingFileError(error)) return [];
    throw error;
  }
}

/** Calls fsync on a file or a directory. */
export async function flushPath(path: string): Promise<void> {
  const handle = await open(path);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** A crash never leaves a truncated file at targetPath. */
export async function copyFileAtomically(sourcePath: string, targetPath: string): Promise<void> {
  const temporaryPath = `${targetPath}.tmp`;
  await copyFile(sourcePath, temporaryPath);
  await flushPath(temporaryPath);
  await rename(temporaryPath, targetPath);
}

import { Directory } from 'expo-file-system';
import { sanitizeFileName } from './file-name.ts';
import type { SharedFile } from './types.ts';
import { writeContent } from './write-content.ts';

const CANCELLATION_CODES: unknown[] = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
      return undefined;
    throw error;
  }
}

/** On iOS, createFile throws for a name that exists. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber++) {
    unusedName = name.replace(/(\.\w+)?$/, ` (${copyNumber})$1`);
  }
  return unusedName;
}

export async function saveFile({ name, mimeType, content }: SharedFile): Promise<boolean> {
  const directory = await pickDirectory();
  if (!directory) return false;
  const file = directory.createFile(findUnusedName(directory, sanitizeFileName(name)), mimeType);
  await writeContent(file, content);
  return true;
}

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from './file-name.ts';
import type { SharedFile } from './types.ts';
import { writeContent } from './write-content.ts';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next share deletes it.
  const outputDirectory = new Directory(Paths.cache, 'shared');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();

  const file = new File(outputDirectory, sanitizeFileName(name));
  file.create();
  await writeContent(file, content);
  await shareAsync(file.uri, { mimeType });
}

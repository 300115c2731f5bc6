import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from './services.ts';

export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next share deletes it.
  const outputDirectory = new Directory(Paths.cache, 'shared');
  if (outputDirectory.exists) outputDirectory.delete();
  outputDirectory.create();

  // name may contain a well's name, and thus path separators or other reserved characters.
  const file = new File(outputDirectory, name.replace(/[/\\:*?"<>|#%]/g, '-'));
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}

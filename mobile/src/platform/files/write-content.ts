import { FileMode, type File } from 'expo-file-system';
import type { ContentStream, SharedFile } from './types.ts';

async function writeStream(file: File, streamContent: ContentStream): Promise<void> {
  const handle = file.open(FileMode.WriteOnly);
  try {
    await streamContent((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

/** file must exist and be empty. A failure deletes it, so that no partial file passes as a backup. */
export async function writeContent(file: File, content: SharedFile['content']): Promise<void> {
  try {
    if (typeof content === 'function') await writeStream(file, content);
    else await file.write(content);
  } catch (error) {
    file.delete();
    throw error;
  }
}

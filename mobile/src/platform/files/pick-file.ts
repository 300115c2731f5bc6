import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import type { PickedFile } from './types.ts';

async function readRange(file: File, offset: number, byteCount: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

export async function pickFile(): Promise<PickedFile | undefined> {
  // Providers disagree on the MIME type of CSV files, so a filter would hide valid ones.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return undefined;
  const file = new File(asset.uri);
  return {
    name: asset.name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    readRange: (offset, byteCount) => readRange(file, offset, byteCount),
  };
}

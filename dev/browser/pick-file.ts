import type { PickedFile } from '../../mobile/src/platform/files/types.ts';
import { selectFiles } from './select-files.ts';

export async function pickFile(): Promise<PickedFile | undefined> {
  const [file] = await selectFiles();
  return (
    file && {
      name: file.name,
      byteCount: file.size,
      readBytes: () => file.bytes(),
      readRange: (offset, byteCount) => file.slice(offset, offset + byteCount).bytes(),
    }
  );
}

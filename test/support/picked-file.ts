import type { PickedFile } from '../../mobile/src/platform/files/types.ts';

export function buildPickedFile(name: string, content: Uint8Array | string): PickedFile {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    byteCount: bytes.length,
    readBytes: async () => bytes,
    readRange: async (offset, byteCount) => bytes.slice(offset, offset + byteCount),
  };
}

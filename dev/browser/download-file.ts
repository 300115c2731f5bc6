import type { SharedFile } from '../../mobile/src/platform/files/types.ts';

async function createBlobParts(content: SharedFile['content']): Promise<BlobPart[]> {
  if (typeof content === 'string') return [content];
  if (typeof content !== 'function') return [Uint8Array.from(content)];
  const parts: BlobPart[] = [];
  await content((chunk) => {
    parts.push(Uint8Array.from(chunk));
    return Promise.resolve();
  });
  return parts;
}

/** Stands in for the system share sheet. */
export async function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const blobParts = await createBlobParts(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(blobParts, { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

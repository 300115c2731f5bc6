import type { SharedFile } from '../../mobile/src/platform/files/types.ts';

/** Stands in for the system share sheet. */
export function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const blobPart = typeof content === 'string' ? content : Uint8Array.from(content);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([blobPart], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

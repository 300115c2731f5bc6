/** name may contain a well's name, and thus path separators or other reserved characters. */
export function sanitizeFileName(name: string): string {
  return name.replace(/[/\\:*?"<>|#%]/g, '-');
}

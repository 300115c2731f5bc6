/**
 * name may contain a well's name, and thus path separators or other reserved characters.
 * expo-file-system leaves [, ] and ^ unescaped in a file URI, and java.net.URI rejects them.
 */
export function sanitizeFileName(name: string): string {
  return name.replace(/[/\\:*?"<>|#%[\]^]/g, '-');
}

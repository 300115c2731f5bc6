/**
 * Identifies an owner: an account plus a client label. Case, accents, spacing and punctuation are
 * ignored, since merging two owners can only hide a value, while splitting one could expose it.
 */
export function getOwnerKey(userId: string, clientLabel = ''): string {
  const normalizedLabel = clientLabel
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, '');
  return `${userId}:${normalizedLabel}`;
}

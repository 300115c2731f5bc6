const MAX_AGE_S = 365 * 24 * 60 * 60;

/** Keeps its values when localStorage and IndexedDB, which hold the app's data, are cleared. */
export const cookieStorage = {
  getItem(key: string): string | null {
    const prefix = `${key}=`;
    const cookie = document.cookie.split('; ').find((entry) => entry.startsWith(prefix));
    return cookie === undefined ? null : decodeURIComponent(cookie.slice(prefix.length));
  },
  setItem(key: string, value: string): void {
    document.cookie = `${key}=${encodeURIComponent(value)}; path=/; max-age=${MAX_AGE_S}`;
  },
};

export type SharedFile = { name: string; mimeType: string; content: Uint8Array | string };

/** byteCount lets a caller refuse a large file before it is read into memory. */
export type PickedFile = { name: string; byteCount: number; readBytes: () => Promise<Uint8Array> };

/** Passes a file's bytes to writeChunk in order, and awaits each call. */
export type ContentStream = (writeChunk: (chunk: Uint8Array) => Promise<void>) => Promise<void>;

export type SharedFile = {
  name: string;
  mimeType: string;
  content: Uint8Array | string | ContentStream;
};

export type PickedFile = {
  name: string;
  /** Lets a caller refuse a large file before it is read into memory. */
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  readRange: (offset: number, byteCount: number) => Promise<Uint8Array<ArrayBuffer>>;
};

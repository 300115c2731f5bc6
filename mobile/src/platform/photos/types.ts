export type ImageEncoding = { mimeType: 'image/jpeg' | 'image/png'; maxSidePx: number };

/** Holds one JPEG file per photo id. */
export type PhotoDirectory = {
  /** Stores a downscaled copy of sourceUri without its metadata, and leaves the source intact. */
  importImage: (photoId: string, sourceUri: string) => Promise<void>;
  /** Resolves to undefined for a missing file. A URI is valid only until the app restarts. */
  findUri: (photoId: string) => Promise<string | undefined>;
  /** Rejects for a missing file. */
  readBytes: (photoId: string) => Promise<Uint8Array<ArrayBuffer>>;
  /** Replaces an existing file. An interrupted write leaves no partial file under photoId. */
  writeBytes: (photoId: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  listPhotoIds: () => Promise<string[]>;
  /** Ignores a missing file. */
  deleteFile: (photoId: string) => Promise<void>;
  deleteAllFiles: () => Promise<void>;
};

export type PhotoFileStore = {
  /** Each account has its own directory. Without userId, returns the guest's. */
  getDirectory: (userId?: string) => PhotoDirectory;
};

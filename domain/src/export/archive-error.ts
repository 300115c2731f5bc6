export type ArchiveErrorReason = 'not_an_archive' | 'damaged' | 'newer_format' | 'too_large';

export class ArchiveError extends Error {
  readonly reason: ArchiveErrorReason;

  constructor(reason: ArchiveErrorReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ArchiveError';
    this.reason = reason;
  }
}

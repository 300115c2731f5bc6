import { join } from 'node:path';

/** The data directory and each backup have the same layout. */
export function getDataPaths(directory: string): { databasePath: string; photoDirectory: string } {
  return {
    databasePath: join(directory, 'server.sqlite'),
    photoDirectory: join(directory, 'photos'),
  };
}

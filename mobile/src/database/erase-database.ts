import type { DatabaseServices } from './open-database.ts';
import { openRxDatabase } from './rx-database.ts';

/** Erases the records, settings and photo files of a closed database. It is safe to repeat. */
export async function eraseDatabase(services: DatabaseServices, userId?: string): Promise<void> {
  const rxDatabase = await openRxDatabase(services, userId);
  await rxDatabase.remove();
  await services.photoFiles.getDirectory(userId).deleteAllFiles();
}

import { createRxDatabase, type RxDatabase } from 'rxdb';
import type { Services } from '../platform/services.ts';

export function getDatabaseName(userId = 'guest'): string {
  return `well-water-diagnostics-${userId}`;
}

export function openRxDatabase(
  { storage, hashFunction }: Pick<Services, 'storage' | 'hashFunction'>,
  userId?: string,
): Promise<RxDatabase> {
  return createRxDatabase({
    name: getDatabaseName(userId),
    storage,
    hashFunction,
    multiInstance: false,
    // A remounted root component can open the database before the previous instance has closed.
    closeDuplicates: true,
  });
}

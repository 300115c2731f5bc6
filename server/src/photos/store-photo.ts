import type { Database } from '../database/open-database.ts';
import type { Services } from '../services.ts';
import type { RecordKey } from '../sync/tables.ts';
import { writePhotoFile } from './storage.ts';

export const PHOTO_QUOTA_BYTES = 2 * 1024 ** 3;

/** A deleted photo counts until its purge, because the user can still restore it. */
export async function hasPhotoRecord(database: Database, key: RecordKey): Promise<boolean> {
  const row = await database
    .selectFrom('photos')
    .select('id')
    .where((builder) => builder.and(key))
    .where('content', 'is not', null)
    .executeTakeFirst();
  return row !== undefined;
}

async function sumOtherPhotoBytes(database: Database, { ownerId, id }: RecordKey): Promise<number> {
  const { byteCount } = await database
    .selectFrom('photoFiles')
    .select((builder) => builder.fn.sum<number | null>('byteCount').as('byteCount'))
    .where('ownerId', '=', ownerId)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow();
  return byteCount ?? 0;
}

/**
 * Writes the file inside the transaction, so that no purge, account deletion or other upload runs
 * between the checks and the write.
 */
export function storePhoto(
  services: Services,
  key: RecordKey,
  jpeg: Uint8Array,
): Promise<'stored' | 'not_found' | 'quota_exceeded'> {
  return services.database.transaction().execute(async (transaction) => {
    if (!(await hasPhotoRecord(transaction, key))) return 'not_found';
    const totalByteCount = (await sumOtherPhotoBytes(transaction, key)) + jpeg.length;
    if (totalByteCount > PHOTO_QUOTA_BYTES) return 'quota_exceeded';
    await transaction
      .replaceInto('photoFiles')
      .values({ ...key, byteCount: jpeg.length })
      .execute();
    await writePhotoFile(services, key, jpeg);
    return 'stored';
  });
}

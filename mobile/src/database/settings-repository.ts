import { settingsSchema, type Settings } from '@well/domain/records';
import { map, startWith, switchMap } from 'rxjs';
import { createRecordDocument } from './record-document.ts';
import type { Replica } from './replica.ts';
import type { Database } from './types.ts';
import { validateFields } from './validation.ts';

/** Stores one record per setting, so that a sync sends only the settings that changed. */
export function createSettingsRepository({
  stores: { settings: store },
  writeQueue,
  recordClock,
}: Replica): Database['settings'] {
  async function updateSettings(changes: Settings): Promise<void> {
    const values = validateFields<Settings>(settingsSchema, changes);
    const ids = Object.keys(changes) as (keyof Settings)[];
    const documents = await store.findByIds(ids);
    const writes = ids.map((id) => {
      const previous = documents.find((document) => document.id === id);
      const { version, writeTiming } = recordClock.stampWrite(previous);
      const record = { ...version, id, value: values[id], deleted: false };
      return { previous, document: { ...createRecordDocument(record, 'pending'), writeTiming } };
    });
    await store.writeDocuments(writes);
  }

  return {
    observe: () =>
      store.observeChanges().pipe(
        startWith(null),
        switchMap(() => store.findByFields({ isDeleted: false })),
        map((documents) => documents.filter(({ record }) => record.value !== undefined)),
        map((documents) =>
          Object.fromEntries(documents.map(({ id, record }) => [id, record.value])),
        ),
      ),
    update: (changes) => writeQueue.runTask(() => updateSettings(changes)),
  };
}

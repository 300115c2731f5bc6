import { settingsSchema, type Settings } from '@well/domain/records';
import { map, startWith, switchMap } from 'rxjs';
import type { DocumentStore } from './document-store.ts';
import type { SettingsDocument } from './schemas.ts';
import type { TaskQueue } from './task-queue.ts';
import type { Database } from './types.ts';
import { validateFields } from './validation.ts';

const SETTINGS_ID = 'settings';

export function createSettingsRepository(
  store: DocumentStore<SettingsDocument>,
  writeQueue: TaskQueue,
): Database['settings'] {
  return {
    observe: () =>
      store.observeChanges().pipe(
        startWith(null),
        switchMap(() => store.findByIds([SETTINGS_ID])),
        map(([document]) => document?.settings ?? {}),
      ),
    update: (changes) =>
      writeQueue.runTask(async () => {
        const [previous] = await store.findByIds([SETTINGS_ID]);
        const fields = { ...previous?.settings, ...changes };
        const settings = validateFields<Settings>(settingsSchema, fields);
        await store.writeDocuments([{ previous, document: { id: SETTINGS_ID, settings } }]);
      }),
  };
}

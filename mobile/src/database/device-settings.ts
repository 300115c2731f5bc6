import { archivedSettingsSchema } from '@well/domain/export';
import { remindersSchema, type ReminderInterval } from '@well/domain/reminders';
import { wellOrderSchema } from '@well/domain/summary';
import { unionBy } from 'es-toolkit';
import type { RxDatabase } from 'rxdb';
import { map, startWith, switchMap, type Observable } from 'rxjs';
import { openDeviceSettingsStore } from './collections.ts';
import type { DocumentStore } from './document-store.ts';
import type { Replica } from './replica.ts';
import type { DeviceSettings, DeviceSettingsDocument } from './schemas.ts';
import { validateFields } from './validation.ts';

const DOCUMENT_ID = 'settings';

const deviceSettingsSchema = archivedSettingsSchema.shape({
  reminders: remindersSchema,
  wellOrder: wellOrderSchema,
});

export type DeviceSettingsRepository = {
  observe: () => Observable<DeviceSettings>;
  /** A key with the value undefined removes that setting; an absent key keeps it. */
  update: (changes: DeviceSettings) => Promise<void>;
  /** An undefined interval removes the well's reminder. */
  setReminder: (wellId: string, interval: ReminderInterval | undefined) => Promise<void>;
};

async function writeSettings(
  store: DocumentStore<DeviceSettingsDocument>,
  mergeSettings: (stored?: DeviceSettings) => DeviceSettings,
): Promise<void> {
  const [previous] = await store.findByIds([DOCUMENT_ID]);
  const settings = validateFields(deviceSettingsSchema, mergeSettings(previous?.settings));
  await store.writeDocuments([{ previous, document: { id: DOCUMENT_ID, settings } }]);
}

export function createDeviceSettingsRepository({
  stores: { deviceSettings: store },
  writeQueue,
}: Replica): DeviceSettingsRepository {
  return {
    observe: () =>
      store.observeChanges().pipe(
        startWith(null),
        switchMap(() => store.findByIds([DOCUMENT_ID])),
        map(([document]) => document?.settings ?? {}),
      ),
    update: (changes) =>
      writeQueue.runTask(() => writeSettings(store, (stored) => ({ ...stored, ...changes }))),
    setReminder: (wellId, interval) =>
      writeQueue.runTask(() =>
        writeSettings(store, (stored) => {
          const reminders =
            stored?.reminders?.filter((reminder) => reminder.wellId !== wellId) ?? [];
          if (interval) reminders.push({ wellId, interval });
          return { ...stored, reminders };
        }),
      ),
  };
}

/** A setting that the account already has wins. Each well's reminder counts as one setting. */
function mergeGuestSettings(guest: DeviceSettings, account: DeviceSettings = {}): DeviceSettings {
  const settings = { ...guest, ...account };
  if (guest.reminders && account.reminders) {
    settings.reminders = unionBy(account.reminders, guest.reminders, ({ wellId }) => wellId);
  }
  return settings;
}

/** It is safe to repeat. */
export async function moveGuestDeviceSettings(guestDatabase: RxDatabase, account: Replica) {
  const guestStore = await openDeviceSettingsStore(guestDatabase);
  const [guest] = await guestStore.findByIds([DOCUMENT_ID]);
  if (guest !== undefined) {
    await writeSettings(account.stores.deviceSettings, (stored) =>
      mergeGuestSettings(guest.settings, stored),
    );
    await guestStore.purgeDocuments([guest]);
  }
  await guestStore.close();
}

import { boolean, mixed, object, string } from 'yup';
import { recordMetadataFields } from '../records/field-schemas.ts';
import { settingsSchema } from '../records/index.ts';
import type { SettingRecord } from './protocol.ts';

export const settingRecordSchema = object({
  ...recordMetadataFields,
  id: string().required().oneOf(Object.keys(settingsSchema.fields)),
  // A purged id can never be written again, so a setting is cleared by omitting its value.
  deleted: boolean().required().isFalse(),
  value: mixed<NonNullable<SettingRecord['value']>>(),
})
  .noUnknown()
  .strict()
  .test('value', 'value must be valid for the setting named by id', ({ id, value }) =>
    settingsSchema.isValidSync({ [id]: value }),
  );

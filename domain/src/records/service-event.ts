import { object, string, type ObjectSchema } from 'yup';
import {
  idSchema,
  recordMetadataFields,
  timestampSchema,
  type RecordMetadata,
} from './field-schemas.ts';
import { MAX_NOTE_LENGTH } from './limits.ts';

export const SERVICE_EVENT_KINDS = [
  'cleaning',
  'pump_replacement',
  'casing_inspection',
  'casing_repair',
  'deepening',
  'baseline_reset',
] as const;

export type ServiceEventKind = (typeof SERVICE_EVENT_KINDS)[number];

export type ServiceEvent = RecordMetadata & {
  wellId: string;
  kind: ServiceEventKind;
  occurredAt: string;
  note?: string;
};

export const serviceEventSchema: ObjectSchema<ServiceEvent> = object({
  ...recordMetadataFields,
  wellId: idSchema,
  kind: string().required().oneOf(SERVICE_EVENT_KINDS),
  occurredAt: timestampSchema.required(),
  note: string().max(MAX_NOTE_LENGTH),
})
  .noUnknown()
  .strict();

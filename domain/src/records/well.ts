import { boolean, object, string, type ObjectSchema } from 'yup';
import {
  createNumberSchema,
  dateSchema,
  recordMetadataFields,
  timestampSchema,
  type RecordMetadata,
} from './field-schemas.ts';
import { LIMITS, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from './limits.ts';

/** Every depth and level is measured down from the top of the casing. */
export type Well = RecordMetadata & {
  name: string;
  type: 'private' | 'industrial';
  clientLabel?: string;
  lat?: number;
  lon?: number;
  locationSource?: 'gps' | 'manual';
  totalDepthM: number;
  casingDiameterMm?: number;
  /** Height of the casing top above the ground; negative in a pit. */
  casingTopHeightM?: number;
  screenTopM?: number;
  screenBottomM?: number;
  pumpIntakeM?: number;
  /** The flow expected of the pump as installed, not the catalogue maximum. */
  pumpRatedFlowM3h?: number;
  passportStaticLevelM?: number;
  passportDynamicLevelM?: number;
  passportFlowM3h?: number;
  drilledOn?: string;
  notes?: string;
  excludeFromMap?: boolean;
  /** The air temperature of the latest acoustic measurement. */
  airTempC?: number;
  soundSpeedFactor?: number;
  createdAt: string;
};

export const wellSchema: ObjectSchema<Well> = object({
  ...recordMetadataFields,
  name: string().required().max(MAX_NAME_LENGTH),
  type: string<Well['type']>().required().oneOf(['private', 'industrial']),
  clientLabel: string().max(MAX_NAME_LENGTH),
  lat: createNumberSchema(LIMITS.lat),
  lon: createNumberSchema(LIMITS.lon),
  locationSource: string<'gps' | 'manual'>().oneOf(['gps', 'manual']),
  totalDepthM: createNumberSchema(LIMITS.totalDepthM).required(),
  casingDiameterMm: createNumberSchema(LIMITS.casingDiameterMm),
  casingTopHeightM: createNumberSchema(LIMITS.casingTopHeightM),
  screenTopM: createNumberSchema(LIMITS.depthM),
  screenBottomM: createNumberSchema(LIMITS.depthM),
  pumpIntakeM: createNumberSchema(LIMITS.depthM),
  pumpRatedFlowM3h: createNumberSchema(LIMITS.expectedFlowM3h),
  passportStaticLevelM: createNumberSchema(LIMITS.levelM),
  passportDynamicLevelM: createNumberSchema(LIMITS.levelM),
  passportFlowM3h: createNumberSchema(LIMITS.expectedFlowM3h),
  drilledOn: dateSchema,
  notes: string().max(MAX_NOTE_LENGTH),
  excludeFromMap: boolean(),
  airTempC: createNumberSchema(LIMITS.airTempC),
  soundSpeedFactor: createNumberSchema(LIMITS.soundSpeedFactor),
  createdAt: timestampSchema.required(),
})
  .noUnknown()
  .strict();

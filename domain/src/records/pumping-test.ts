import { array, boolean, object, string, type ObjectSchema } from 'yup';
import {
  createNumberSchema,
  idSchema,
  recordMetadataFields,
  timestampSchema,
  type RecordMetadata,
} from './field-schemas.ts';
import { LIMITS } from './limits.ts';

export const MAX_TEST_READING_COUNT = 500;
export const MAX_TEST_DURATION_S = 366 * 86_400;
const ELAPSED_RANGE_S = { min: 0, max: MAX_TEST_DURATION_S };
const READING_METHODS = ['acoustic', 'manual'] as const;
const STATIC_LEVEL_CONFIDENCES = ['high', 'medium'] as const;

export type ReadingMethod = (typeof READING_METHODS)[number];

/** elapsedS counts from the start of pumping, also during recovery. */
export type TestReading = {
  elapsedS: number;
  levelM: number;
  method: ReadingMethod;
  isExcluded: boolean;
};

/** The readings are embedded, so the diagnoses never see them as measurements. */
export type PumpingTest = RecordMetadata & {
  wellId: string;
  /** The start of pumping. */
  startedAt: string;
  staticLevelM: number;
  /** Present until the static level has been inserted into the log. */
  pendingStaticLevel?: {
    method: ReadingMethod;
    confidence: (typeof STATIC_LEVEL_CONFIDENCES)[number];
  };
  flowM3h: number;
  /** True until the user has confirmed or corrected flowM3h after the start of pumping. */
  isFlowEstimated?: boolean;
  casingDiameterMm: number;
  /** How the next scheduled reading is taken. */
  method: ReadingMethod;
  airTempC?: number;
  plannedDurationS: number;
  /** Set when the pump stops. */
  pumpingDurationS?: number;
  isFinished: boolean;
  /** In order of elapsedS. */
  readings: TestReading[];
};

const readingSchema: ObjectSchema<TestReading> = object({
  elapsedS: createNumberSchema(ELAPSED_RANGE_S).required(),
  levelM: createNumberSchema(LIMITS.levelM).required(),
  method: string().required().oneOf(READING_METHODS),
  isExcluded: boolean().required(),
}).noUnknown();

export const pumpingTestSchema: ObjectSchema<PumpingTest> = object({
  ...recordMetadataFields,
  wellId: idSchema,
  startedAt: timestampSchema.required(),
  staticLevelM: createNumberSchema(LIMITS.levelM).required(),
  pendingStaticLevel: object({
    method: string().required().oneOf(READING_METHODS),
    confidence: string().required().oneOf(STATIC_LEVEL_CONFIDENCES),
  })
    .noUnknown()
    .optional()
    .default(undefined),
  flowM3h: createNumberSchema(LIMITS.expectedFlowM3h).required(),
  isFlowEstimated: boolean(),
  casingDiameterMm: createNumberSchema(LIMITS.casingDiameterMm).required(),
  method: string().required().oneOf(READING_METHODS),
  airTempC: createNumberSchema(LIMITS.airTempC),
  plannedDurationS: createNumberSchema(ELAPSED_RANGE_S).required(),
  pumpingDurationS: createNumberSchema(ELAPSED_RANGE_S),
  isFinished: boolean().required(),
  readings: array(readingSchema.required()).required().max(MAX_TEST_READING_COUNT),
})
  .noUnknown()
  .strict();

import { array, boolean, object, string, type ObjectSchema } from 'yup';
import {
  createNumberSchema,
  idSchema,
  recordMetadataFields,
  timestampSchema,
  type RecordMetadata,
} from './field-schemas.ts';
import { LIMITS, MAX_NOTE_LENGTH, type Range } from './limits.ts';

export const MEASUREMENT_KINDS = ['static_level', 'dynamic_level', 'depth', 'yield'] as const;
const METHODS = ['acoustic', 'manual', 'calculated'] as const;
const CONFIDENCES = ['high', 'medium', 'low'] as const;
const LEVEL_STATUSES = ['recovering', 'dry', 'flowing'] as const;
const MAX_CHIRP_RESULT_COUNT = 5;

export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];
export type LevelKind = 'static_level' | 'dynamic_level';
export type Confidence = (typeof CONFIDENCES)[number];
export type LevelStatus = (typeof LEVEL_STATUSES)[number];

export type Measurement = RecordMetadata & {
  wellId: string;
  kind: MeasurementKind;
  /** Keeps the UTC offset of the site, so that every device shows the same local time. */
  takenAt: string;
  /** A level or depth below the top of the casing. A yield stores its dynamic level here. */
  valueM?: number;
  /** `dry` and `flowing` have no valueM. */
  levelStatus?: LevelStatus;
  flowM3h?: number;
  containerL?: number;
  fillTimeS?: number;
  pumpRunMin?: number;
  method: (typeof METHODS)[number];
  airTempC?: number;
  /** The well's tape correction at the time of an acoustic measurement. */
  soundSpeedFactor?: number;
  chirpResultsM?: number[];
  spreadM?: number;
  confidence: Confidence;
  turbid: boolean;
  note?: string;
};

export function isLevelKind(kind: MeasurementKind): kind is LevelKind {
  return kind === 'static_level' || kind === 'dynamic_level';
}

export function hasWaterSurface(levelStatus: LevelStatus | undefined): boolean {
  return levelStatus !== 'dry' && levelStatus !== 'flowing';
}

export function getValueRange(kind: MeasurementKind): Range {
  return kind === 'depth' ? LIMITS.depthM : LIMITS.levelM;
}

/** measurements must be ordered oldest first. */
export function findLatestMeasurement(
  measurements: readonly Measurement[],
  kind: MeasurementKind,
): Measurement | undefined {
  return measurements.filter((measurement) => measurement.kind === kind).at(-1);
}

function findValueError({ kind, valueM, flowM3h, levelStatus }: Measurement): string | undefined {
  const maxValueM = getValueRange(kind).max;
  if (valueM !== undefined && valueM > maxValueM) {
    return `valueM must be at most ${maxValueM} for kind ${kind}, received ${valueM}`;
  }
  if (levelStatus !== undefined && !isLevelKind(kind)) {
    return `levelStatus must be absent for kind ${kind}`;
  }
  if (kind === 'yield') {
    return flowM3h === undefined ? 'flowM3h is required for kind yield' : undefined;
  }
  if (hasWaterSurface(levelStatus)) {
    return valueM === undefined ? `valueM is required for kind ${kind}` : undefined;
  }
  return valueM === undefined ? undefined : 'valueM must be absent for a dry or flowing well';
}

export const measurementSchema: ObjectSchema<Measurement> = object({
  ...recordMetadataFields,
  wellId: idSchema,
  kind: string().required().oneOf(MEASUREMENT_KINDS),
  takenAt: timestampSchema.required(),
  valueM: createNumberSchema(LIMITS.depthM),
  levelStatus: string().oneOf(LEVEL_STATUSES),
  flowM3h: createNumberSchema(LIMITS.flowM3h),
  containerL: createNumberSchema(LIMITS.containerL),
  fillTimeS: createNumberSchema(LIMITS.fillTimeS),
  pumpRunMin: createNumberSchema(LIMITS.pumpRunMin),
  method: string().required().oneOf(METHODS),
  airTempC: createNumberSchema(LIMITS.airTempC),
  soundSpeedFactor: createNumberSchema(LIMITS.soundSpeedFactor),
  chirpResultsM: array(createNumberSchema(LIMITS.depthM).required()).max(MAX_CHIRP_RESULT_COUNT),
  spreadM: createNumberSchema(LIMITS.depthM),
  confidence: string().required().oneOf(CONFIDENCES),
  turbid: boolean().required(),
  note: string().max(MAX_NOTE_LENGTH),
})
  .noUnknown()
  .strict()
  .test('value', (measurement, context) => {
    const message = findValueError(measurement);
    return message === undefined || context.createError({ message });
  });

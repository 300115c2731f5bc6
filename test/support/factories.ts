import type { Measurement, RecordContent, RecordMetadata, Well } from '@well/domain/records';

let idCount = 0;

/** Returns ascending UUIDs, so records with equal timestamps keep their insertion order. */
export function generateSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildMetadata(): RecordMetadata {
  return {
    id: generateSequentialId(),
    updatedAt: '2026-06-01T08:00:00.000Z',
    writeId: generateSequentialId(),
    deleted: false,
  };
}

export function buildWellContent(
  overrides: Partial<RecordContent<Well>> = {},
): RecordContent<Well> {
  return {
    name: 'Garden well',
    type: 'private',
    totalDepthM: 40,
    createdAt: '2026-06-01T08:00:00.000Z',
    ...overrides,
  };
}

/** An insert needs the wellId of a stored well in overrides. */
export function buildMeasurementContent(
  overrides: Partial<RecordContent<Measurement>> = {},
): RecordContent<Measurement> {
  return {
    wellId: '00000000-0000-4000-8000-000000000000',
    kind: 'static_level',
    takenAt: '2026-06-01T10:00:00+02:00',
    valueM: 12.5,
    method: 'manual',
    confidence: 'high',
    turbid: false,
    ...overrides,
  };
}

export function buildWell(overrides: Partial<Well> = {}): Well {
  return { ...buildMetadata(), ...buildWellContent(), ...overrides };
}

export function buildMeasurement(overrides: Partial<Measurement> = {}): Measurement {
  return { ...buildMetadata(), ...buildMeasurementContent(), ...overrides };
}

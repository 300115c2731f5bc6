import { createChartBlocks } from './charts.ts';
import { createCoordinateBlocks } from './coordinates.ts';
import { createDiagnosisBlocks } from './diagnoses.ts';
import { createMeasurementBlocks } from './measurements.ts';
import { createPassportBlocks } from './passport.ts';
import { createPhotoBlocks } from './photos.ts';
import { createPumpingTestBlocks } from './pumping-tests.ts';
import { createServiceHistoryBlocks } from './service-history.ts';
import { createSummaryBlocks } from './summary.ts';

/** In document order. */
export const REPORT_SECTIONS = [
  { id: 'summary', title: 'Summary', createBlocks: createSummaryBlocks },
  { id: 'passport', title: 'Well passport', createBlocks: createPassportBlocks },
  { id: 'coordinates', title: 'Coordinates', createBlocks: createCoordinateBlocks },
  { id: 'charts', title: 'Charts', createBlocks: createChartBlocks },
  { id: 'measurements', title: 'Measurements', createBlocks: createMeasurementBlocks },
  { id: 'diagnoses', title: 'Diagnoses', createBlocks: createDiagnosisBlocks },
  { id: 'pumpingTests', title: 'Pumping tests', createBlocks: createPumpingTestBlocks },
  { id: 'serviceHistory', title: 'Service history', createBlocks: createServiceHistoryBlocks },
  { id: 'photos', title: 'Photos', createBlocks: createPhotoBlocks },
] as const;

export type SectionId = (typeof REPORT_SECTIONS)[number]['id'];

/** Coordinates identify a home, so they are opt-in. */
export const DEFAULT_SECTION_IDS: SectionId[] = REPORT_SECTIONS.map(({ id }) => id).filter(
  (id) => id !== 'coordinates',
);

import type { Diagnoses } from '../diagnostics/index.ts';
import { findLatestMeasurement, type Measurement, type Well } from '../records/index.ts';
import type { CrossSection } from './types.ts';

/** Returns the well as last measured. measurements must be ordered oldest first. */
export function getCrossSection(
  well: Well,
  measurements: readonly Measurement[],
  [siltation]: Diagnoses,
): CrossSection {
  const staticLevel = findLatestMeasurement(measurements, 'static_level');
  return {
    ...well,
    waterLevelM: staticLevel?.levelStatus === 'flowing' ? 0 : staticLevel?.valueM,
    // The rule omits a depth from before a cleaning or deepening, which would draw false silt.
    measuredDepthM: siltation.inputs?.measuredDepthM,
  };
}

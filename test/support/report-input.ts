import type { ReportInput } from '@well/domain/reports';
import { createFormatter } from '@well/domain/units';
import { LIGHT_COLORS } from '../../mobile/src/ui/theme/colors.ts';
import { buildWell } from './factories.ts';

export function buildReportInput(overrides: Partial<ReportInput> = {}): ReportInput {
  return {
    well: buildWell(),
    measurements: [],
    serviceEvents: [],
    pumpingTests: [],
    photos: [],
    photoDataUris: new Map(),
    period: {},
    createdAt: '2026-06-15T12:00:00+00:00',
    letterhead: {},
    formatter: createFormatter(
      { unitSystem: 'metric', flowUnit: 'm3h' },
      { regionCode: 'GB', decimalSeparator: '.' },
    ),
    colors: LIGHT_COLORS,
    ...overrides,
  };
}

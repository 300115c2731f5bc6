import type { Photo, ServiceEvent } from '@well/domain/records';
import {
  createReport,
  DEFAULT_SECTION_IDS,
  getPageSize,
  renderReportHtml,
  renderReportText,
  type PrintEngine,
  type ReportInput,
} from '@well/domain/reports';
import { buildMeasurement } from '../support/factories.ts';
import { buildReportInput } from '../support/report-input.ts';

function buildWellRecordFields() {
  const { id, wellId, updatedAt, writeId, deleted } = buildMeasurement();
  return { id, wellId, updatedAt, writeId, deleted };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return { ...buildWellRecordFields(), takenAt: '2026-06-01T10:00:00Z', ...overrides };
}

export function buildServiceEvent(overrides: Partial<ServiceEvent> = {}): ServiceEvent {
  return {
    ...buildWellRecordFields(),
    kind: 'cleaning',
    occurredAt: '2026-05-01T10:00:00Z',
    ...overrides,
  };
}

export function createText(overrides: Partial<ReportInput>, sectionIds = DEFAULT_SECTION_IDS) {
  return renderReportText(createReport(buildReportInput(overrides), sectionIds));
}

export function createHtml(
  overrides: Partial<ReportInput>,
  { regionCode = 'GB', engine = 'chromium' }: { regionCode?: string; engine?: PrintEngine } = {},
) {
  const input = buildReportInput(overrides);
  return renderReportHtml(createReport(input, DEFAULT_SECTION_IDS), {
    pageSize: getPageSize(regionCode),
    engine,
    colors: input.colors,
  });
}

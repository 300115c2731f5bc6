import { getCrossSection, renderCrossSectionSvg } from '../../cross-section/index.ts';
import { compareBySeverity, RULE_TITLES } from '../../diagnostics/index.ts';
import { findLatestMeasurement, type MeasurementKind } from '../../records/index.ts';
import {
  describeMethod,
  DISCLAIMER_TITLE,
  MEASUREMENT_KIND_LABELS,
  listQualifiers,
} from '../../text/index.ts';
import {
  describeAssessmentBasis,
  getOverallStatus,
  listRecommendedActions,
} from '../assessment.ts';
import type { ReportContext } from '../context.ts';
import type { Block, Fact } from '../types.ts';
import { formatResult } from './measurements.ts';

const SUMMARY_KINDS: MeasurementKind[] = ['static_level', 'yield', 'depth'];

function createLatestFact(kind: MeasurementKind, { history, formatter }: ReportContext): Fact {
  const label = MEASUREMENT_KIND_LABELS[kind];
  const measurement = findLatestMeasurement(history.measurements, kind);
  if (!measurement) return { label, value: '–', detail: 'Not measured' };
  const details = [
    formatter.formatDate(measurement.takenAt),
    describeMethod(measurement, formatter),
    ...listQualifiers(measurement),
  ];
  return { label, value: formatResult(measurement, formatter), detail: details.join(' · ') };
}

function createOverviewBlock(context: ReportContext): Block {
  const { well, history, diagnoses, colors, formatter } = context;
  return {
    type: 'overview',
    svg: renderCrossSectionSvg(getCrossSection(well, history.measurements, diagnoses), {
      colors,
      gradientId: 'water',
      fontAttributes: { name: 'font-weight="600"', value: 'font-weight="400"' },
      formatDepth: (depthM) => formatter.formatQuantity(depthM, 'length', 1),
    }),
    facts: SUMMARY_KINDS.map((kind) => createLatestFact(kind, context)),
    checks: [...diagnoses].sort(compareBySeverity).map(({ rule, state, inputs }) => ({
      state,
      title: RULE_TITLES[rule],
      text: inputs ? `Measured ${formatter.formatDate(inputs.takenAt)}` : '',
    })),
  };
}

export function createSummaryBlocks(context: ReportContext): Block[] {
  return [
    { type: 'status', ...getOverallStatus(context.diagnoses) },
    {
      type: context.isPastPeriod ? 'paragraph' : 'note',
      text: `${describeAssessmentBasis(context)} ${DISCLAIMER_TITLE}.`,
    },
    createOverviewBlock(context),
    { type: 'steps', title: 'Recommended actions', steps: listRecommendedActions(context) },
  ];
}

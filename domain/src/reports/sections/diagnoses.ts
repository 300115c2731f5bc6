import { compact } from 'es-toolkit';
import {
  compareBySeverity,
  describeDiagnosis,
  hasOldInputs,
  RULE_TITLES,
  type Diagnosis,
} from '../../diagnostics/index.ts';
import type { Formatter } from '../../units/index.ts';
import { describeAssessmentBasis } from '../assessment.ts';
import type { ReportContext } from '../context.ts';
import type { Block } from '../types.ts';

function createFindingBlock(diagnosis: Diagnosis, formatter: Formatter): Block {
  const { rule, state, inputs } = diagnosis;
  const {
    explanation,
    action,
    values = [],
    thresholdText,
  } = describeDiagnosis(diagnosis, formatter);
  return {
    type: 'finding',
    state,
    title: RULE_TITLES[rule],
    text: explanation,
    action: action && `What to do: ${action}`,
    facts: values.map(({ label, value, quantity }) => ({
      label,
      value: formatter.formatQuantity(value, quantity),
    })),
    notes: compact([
      thresholdText,
      inputs && `Measured ${formatter.formatDate(inputs.takenAt)}`,
      hasOldInputs(diagnosis) && 'Over a year old',
    ]),
  };
}

export function createDiagnosisBlocks(context: ReportContext): Block[] {
  return [
    { type: 'note', text: describeAssessmentBasis(context) },
    ...[...context.diagnoses]
      .sort(compareBySeverity)
      .map((diagnosis) => createFindingBlock(diagnosis, context.formatter)),
  ];
}

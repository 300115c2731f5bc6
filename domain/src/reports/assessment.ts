import { compact, uniq } from 'es-toolkit';
import {
  compareBySeverity,
  describeDiagnosis,
  hasOldInputs,
  RULE_TITLES,
  STATE_LABELS,
  type Diagnoses,
  type Diagnosis,
} from '../diagnostics/index.ts';
import type { ReportContext } from './context.ts';
import type { Status } from './types.ts';

function joinRuleTitles(diagnoses: Diagnosis[]): string {
  return diagnoses.map(({ rule }) => RULE_TITLES[rule].toLowerCase()).join(', ');
}

/** The state is ok only when every rule has recent inputs and is ok. */
function getHeadline(diagnoses: Diagnoses): Omit<Status, 'text'> {
  const states = new Set(diagnoses.map(({ state }) => state));
  if (states.has('warning')) return { state: 'warning', title: 'This well needs attention' };
  if (states.has('watch')) return { state: 'watch', title: 'This well should be watched' };
  if (!states.has('ok')) {
    return { state: 'insufficient_data', title: 'Not enough data to assess this well' };
  }
  if (states.has('insufficient_data')) {
    return { state: 'insufficient_data', title: 'This well is only partly assessed' };
  }
  if (diagnoses.some(hasOldInputs)) {
    return { state: 'insufficient_data', title: 'This well needs new measurements' };
  }
  return { state: 'ok', title: 'No check found a problem' };
}

export function getOverallStatus(diagnoses: Diagnoses): Status {
  const sentences = (['warning', 'watch', 'insufficient_data', 'ok'] as const).flatMap((state) => {
    const matches = diagnoses.filter((diagnosis) => diagnosis.state === state);
    return matches.length === 0 ? [] : [`${STATE_LABELS[state]}: ${joinRuleTitles(matches)}.`];
  });
  return { ...getHeadline(diagnoses), text: sentences.join(' ') };
}

/** Lists problems, then missing and old inputs, then the routine actions of the ok rules. */
export function listRecommendedActions({ diagnoses, formatter }: ReportContext) {
  const findings = [...diagnoses].sort(compareBySeverity).map((diagnosis) => ({
    state: diagnosis.state,
    title: RULE_TITLES[diagnosis.rule],
    ...describeDiagnosis(diagnosis, formatter),
  }));
  const actions = findings
    .filter(({ state }) => state !== 'ok')
    .map(({ title, explanation, action }) => ({
      title,
      text: action === undefined ? explanation : `${explanation} ${action}`,
    }));
  const oldDiagnoses = diagnoses.filter(hasOldInputs);
  if (oldDiagnoses.length > 0) {
    const text = `The readings are over a year old for: ${joinRuleTitles(oldDiagnoses)}.`;
    actions.push({ title: 'Measure again', text });
  }
  const routineActions = compact(findings.map(({ state, action }) => state === 'ok' && action));
  if (routineActions.length > 0) {
    actions.push({ title: 'Routine care', text: uniq(routineActions).join(' ') });
  }
  return actions;
}

/** States the date that the diagnoses refer to, and the records that they use. */
export function describeAssessmentBasis(context: ReportContext): string {
  const { history, measurements, evaluatedAt, formatter } = context;
  const dateText = formatter.formatDate(evaluatedAt);
  const sentences = [
    context.isPastPeriod
      ? `Diagnoses as of ${dateText}, the end of the period. They use today’s passport but no later readings, and the well may have changed since.`
      : `Diagnoses as of ${dateText}.`,
  ];
  if (history.measurements.length > measurements.length) {
    sentences.push('Readings from before the period also count.');
  }
  if (context.isDeepenedLater) {
    sentences.push('The well was deepened later, so siltation is not assessed.');
  }
  return sentences.join(' ');
}

import { millisecondsInDay } from 'date-fns/constants';
import { createRuleContext, type RuleContext } from './context.ts';
import { evaluateCasingLeak } from './rules/casing-leak.ts';
import { evaluateClogging } from './rules/clogging.ts';
import { evaluateDepletion } from './rules/depletion.ts';
import { evaluatePumpFault } from './rules/pump-fault.ts';
import { evaluateSiltation } from './rules/siltation.ts';
import { compareBySeverity } from './severity.ts';
import type { DiagnosticInput } from './types.ts';

const MAX_INPUT_AGE_MS = 365 * millisecondsInDay;

export type Diagnoses = ReturnType<typeof evaluateRules>;
export type Diagnosis = Diagnoses[number];

export function evaluateRules(context: RuleContext) {
  const { evaluatedAt } = context;
  return [
    { rule: 'siltation', evaluatedAt, ...evaluateSiltation(context) },
    { rule: 'clogging', evaluatedAt, ...evaluateClogging(context) },
    { rule: 'depletion', evaluatedAt, ...evaluateDepletion(context) },
    { rule: 'casing_leak', evaluatedAt, ...evaluateCasingLeak(context) },
    { rule: 'pump_fault', evaluatedAt, ...evaluatePumpFault(context) },
  ] as const;
}

export function evaluateDiagnostics(input: DiagnosticInput): Diagnoses {
  return evaluateRules(createRuleContext(input));
}

export function getMostSevereDiagnosis(diagnoses: Diagnoses): Diagnosis {
  return [...diagnoses].sort(compareBySeverity)[0] ?? diagnoses[0];
}

export function hasOldInputs({ inputs, evaluatedAt }: Diagnosis): boolean {
  return (
    inputs !== undefined && Date.parse(evaluatedAt) - Date.parse(inputs.takenAt) > MAX_INPUT_AGE_MS
  );
}

import { evaluateDiagnostics } from '@well/domain/diagnostics';
import { formatLocalTimestamp } from '@well/domain/records';
import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import type { WellLog } from '../wells/well-loader.tsx';

/** Evaluates the rules whenever the log changes, and on rerunDiagnostics. */
export function useDiagnoses(log: WellLog) {
  const { getCurrentTime } = useServices();

  function evaluateLog() {
    const diagnoses = evaluateDiagnostics({
      ...log,
      evaluatedAt: formatLocalTimestamp(getCurrentTime()),
    });
    return { log, diagnoses };
  }
  const [evaluation, setEvaluation] = useState(evaluateLog);
  if (evaluation.log !== log) setEvaluation(evaluateLog());

  return { diagnoses: evaluation.diagnoses, rerunDiagnostics: () => setEvaluation(evaluateLog()) };
}

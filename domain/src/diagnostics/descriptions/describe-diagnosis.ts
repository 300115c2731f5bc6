import type { Formatter } from '../../units/index.ts';
import type { Diagnosis } from '../evaluate-diagnostics.ts';
import type { DiagnosisState } from '../types.ts';
import { describeCasingLeak } from './casing-leak.ts';
import { describeClogging } from './clogging.ts';
import { describeDepletion } from './depletion.ts';
import type { RuleDescription } from './description.ts';
import { describePumpFault } from './pump-fault.ts';
import { describeSiltation } from './siltation.ts';

export const RULE_TITLES: Record<Diagnosis['rule'], string> = {
  siltation: 'Siltation',
  clogging: 'Filter clogging',
  depletion: 'Aquifer depletion',
  casing_leak: 'Casing leak',
  pump_fault: 'Pump fault',
};

export const STATE_LABELS: Record<DiagnosisState, string> = {
  ok: 'OK',
  watch: 'Watch',
  warning: 'Warning',
  insufficient_data: 'Needs data',
};

export function describeDiagnosis(diagnosis: Diagnosis, formatter: Formatter): RuleDescription {
  switch (diagnosis.rule) {
    case 'siltation':
      return describeSiltation(diagnosis, formatter);
    case 'clogging':
      return describeClogging(diagnosis, formatter);
    case 'depletion':
      return describeDepletion(diagnosis, formatter);
    case 'casing_leak':
      return describeCasingLeak(diagnosis, formatter);
    case 'pump_fault':
      return describePumpFault(diagnosis, formatter);
  }
}

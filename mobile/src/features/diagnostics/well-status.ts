import { STATE_LABELS, type Diagnosis } from '@well/domain/diagnostics';
import { STATE_TONES } from './state-tones.ts';

const SHORT_RULE_NAMES: Record<Diagnosis['rule'], string> = {
  siltation: 'Siltation',
  clogging: 'Clogging',
  depletion: 'Falling level',
  casing_leak: 'Casing leak',
  pump_fault: 'Check pump',
};

/** Returns the badge for a well's most severe diagnosis. */
export function getWellStatus({ rule, state }: Pick<Diagnosis, 'rule' | 'state'>) {
  const tone = STATE_TONES[state];
  if (state === 'watch' || state === 'warning') {
    const label = SHORT_RULE_NAMES[rule];
    return { tone, label, spokenLabel: `${STATE_LABELS[state]}: ${label}` };
  }
  const label = state === 'ok' ? 'No warnings' : STATE_LABELS[state];
  return { tone, label, spokenLabel: label };
}

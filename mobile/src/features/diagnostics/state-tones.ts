import type { DiagnosisState } from '@well/domain/diagnostics';
import type { Tone } from '../../ui/theme/colors.ts';

export const STATE_TONES: Record<DiagnosisState, Tone> = {
  ok: 'ok',
  watch: 'watch',
  warning: 'warning',
  insufficient_data: 'neutral',
};

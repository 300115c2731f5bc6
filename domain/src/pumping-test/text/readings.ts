import type { Formatter } from '../../units/index.ts';
import type { PhaseReading, TestPhase } from '../stored-test.ts';
import { formatMinutes } from './format-values.ts';

export const PHASE_LABELS: Record<TestPhase, string> = { pumping: 'Pumping', recovery: 'Recovery' };

export const PHASE_TIME_NOTE = 'Recovery times count from the stop of the pump.';

export function formatReading(reading: PhaseReading, formatter: Formatter) {
  return {
    phase: PHASE_LABELS[reading.phase],
    time: formatMinutes(reading.phaseElapsedS, formatter),
    level: formatter.formatQuantity(reading.levelM, 'length'),
    drawdown: formatter.formatQuantity(reading.drawdownM, 'length'),
    method: reading.method === 'acoustic' ? 'By sound' : 'By hand',
  };
}

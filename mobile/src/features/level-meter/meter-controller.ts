import type { Control } from 'react-hook-form';
import type { WellLog } from '../wells/well-loader.tsx';
import type { MeterFormValues, TimedReading } from './meter-form.ts';
import type { MeterActions } from './use-meter-session.ts';

/** What each view of the level meter can read and do. */
export type MeterController = MeterActions & {
  log: WellLog | undefined;
  control: Control<MeterFormValues>;
  saveLabel: string;
  saveAction: { isPending: boolean; hasFailed: boolean };
  /** The takenAt of the tracked reading that was saved last. */
  savedTakenAt?: string;
  startMeasurement: () => void;
  startTracking: () => void;
  saveReading: (timedReading: TimedReading) => void;
  openManualEntry: () => void;
};

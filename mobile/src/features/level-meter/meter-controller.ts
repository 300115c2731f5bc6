import type { Control } from 'react-hook-form';
import type { ActionStatus } from '../common/use-async-action.ts';
import type { WellLog } from '../wells/well-loader.tsx';
import type { MeterFormValues, TimedReading } from './meter-form.ts';
import type { MeterActions } from './use-meter-session.ts';

/** What each view of the level meter can read and do. */
export type MeterController = MeterActions & {
  log: WellLog | undefined;
  control: Control<MeterFormValues>;
  /**
   * True when the level fills a field of another form. The kind is then fixed, tracking and water
   * conditions are hidden, and a low-confidence level is rejected, since a field has no confidence.
   */
  isEmbedded?: boolean;
  saveLabel: string;
  saveAction: ActionStatus;
  /** The takenAt of the tracked reading that was saved last. */
  savedTakenAt?: string;
  saveReading: (timedReading: TimedReading) => void;
  openManualEntry: () => void;
  /** Replaces the default action of leaving the screen. */
  closeMeter?: () => void;
};

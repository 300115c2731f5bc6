import type { LevelEstimate } from '@well/domain/acoustics';
import { formatLocalTimestamp } from '@well/domain/records';
import { appendTrackedLevel, type TrackedLevel } from '@well/domain/tracking';
import {
  concat,
  filter,
  map,
  scan,
  startWith,
  take,
  takeWhile,
  timer,
  type Observable,
} from 'rxjs';
import type { Services } from '../../platform/services.ts';
import {
  endOnInterruption,
  observeLevelRecordings,
  type LevelRecording,
  type RecorderEvent,
  type WellAcoustics,
} from './level-recorder.ts';
import type { MeterProblem } from './failure-text.ts';
import type { TimedReading } from './meter-form.ts';

/** The time that the user needs to move the phone over the opening. */
const COUNTDOWN_S = 3;

export type FinishedState = { type: 'finished'; recording: LevelRecording; takenAt: string };

export type TrackingState = {
  type: 'tracking';
  isRunning: boolean;
  points: TrackedLevel[];
  latest?: TimedReading;
  /** True from a start or resumption until its first reading. */
  isAwaitingReading?: boolean;
  /** Why the latest attempt added no point. */
  problem?: MeterProblem;
};

export type MeterState =
  | { type: 'guidance' | 'interrupted' | 'error' }
  | { type: 'countdown'; remainingS: number }
  | { type: 'progress'; estimate?: LevelEstimate }
  | FinishedState
  | TrackingState;

/** Counts down, measures once and completes. */
export function observeMeasurementStates(
  services: Services,
  acoustics: WellAcoustics,
): Observable<MeterState> {
  const countdown = timer(0, 1000).pipe(
    take(COUNTDOWN_S + 1),
    map((elapsedS): MeterState => {
      const remainingS = COUNTDOWN_S - elapsedS;
      return remainingS > 0 ? { type: 'countdown', remainingS } : { type: 'progress' };
    }),
  );
  const measurement = observeLevelRecordings(services, acoustics).pipe(
    map((event): MeterState => {
      if (event.type !== 'complete') return event;
      const takenAt = formatLocalTimestamp(services.getCurrentTime());
      return { type: 'finished', recording: event.recording, takenAt };
    }),
  );
  return endOnInterruption(concat(countdown, measurement)).pipe(
    takeWhile(({ type }) => type !== 'finished', true),
  );
}

function updateTrackingState(state: TrackingState, event: RecorderEvent, now: Date): TrackingState {
  if (event.type !== 'complete') return { ...state, isRunning: false, problem: 'interrupted' };
  const { estimate } = event.recording;
  if (estimate.status === 'failed') return { ...state, problem: estimate.reason };
  if (estimate.confidence === 'low') return { ...state, problem: 'low_confidence' };
  return {
    ...state,
    points: appendTrackedLevel(state.points, { timeMs: now.getTime(), levelM: estimate.levelM }),
    latest: { reading: estimate, takenAt: formatLocalTimestamp(now) },
    isAwaitingReading: false,
    problem: undefined,
  };
}

/** Measures repeatedly and continues the series of previousState. It retains no audio. */
export function observeTrackingStates(
  services: Services,
  acoustics: WellAcoustics,
  previousState: MeterState,
): Observable<TrackingState> {
  const { points = [], latest } = previousState.type === 'tracking' ? previousState : {};
  const initialState: TrackingState = {
    type: 'tracking',
    isRunning: true,
    isAwaitingReading: true,
    points,
    latest,
  };
  return observeLevelRecordings(services, acoustics).pipe(
    filter(({ type }) => type !== 'progress'),
    scan(
      (state, event) => updateTrackingState(state, event, services.getCurrentTime()),
      initialState,
    ),
    startWith(initialState),
  );
}

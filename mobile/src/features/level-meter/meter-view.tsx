import type { PermissionState } from '../../platform/services.ts';
import { FailureView } from './failure-view.tsx';
import { GuidanceView } from './guidance-view.tsx';
import { CountdownView, ProgressView } from './measuring-views.tsx';
import type { MeterController } from './meter-controller.ts';
import type { MeterState } from './meter-states.ts';
import { PermissionDeniedView } from './permission-denied-view.tsx';
import { ResultView } from './result-view.tsx';
import { TrackingView } from './tracking-view.tsx';

type MeterViewProps = { meter: MeterController; state: MeterState; permission?: PermissionState };

export function MeterView({ meter, state, permission }: MeterViewProps) {
  switch (state.type) {
    case 'guidance':
      return permission === 'denied' || permission === 'blocked' ? (
        <PermissionDeniedView meter={meter} canAskAgain={permission === 'denied'} />
      ) : (
        <GuidanceView meter={meter} needsPermission={permission === 'undetermined'} />
      );
    case 'countdown':
      return <CountdownView meter={meter} remainingS={state.remainingS} />;
    case 'progress':
      return <ProgressView meter={meter} estimate={state.estimate} />;
    case 'finished': {
      const { estimate } = state.recording;
      return estimate.status === 'ok' ? (
        <ResultView meter={meter} state={state} estimate={estimate} />
      ) : (
        <FailureView meter={meter} state={state} problem={estimate.reason} />
      );
    }
    case 'tracking':
      return <TrackingView meter={meter} state={state} />;
    case 'interrupted':
    case 'error':
      return <FailureView meter={meter} problem={state.type} />;
  }
}

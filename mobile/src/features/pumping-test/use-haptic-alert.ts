import { useEffect } from 'react';
import { take, timer } from 'rxjs';
import { useServices } from '../../platform/services-context.ts';

const PULSE_INTERVAL_MS = 800;
const PULSE_COUNT = 8;

/** Vibrates repeatedly each time that isActive becomes true. */
export function useHapticAlert(isActive: boolean): void {
  const { playHaptic } = useServices();
  useEffect(() => {
    if (!isActive) return;
    const subscription = timer(0, PULSE_INTERVAL_MS)
      .pipe(take(PULSE_COUNT))
      .subscribe(() => playHaptic('error'));
    return () => subscription.unsubscribe();
  }, [isActive, playHaptic]);
}

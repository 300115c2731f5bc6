import { useEffect } from 'react';
import { useServices } from '../../platform/services-context.ts';

/** Hides the splash screen delayMs after the calling component has mounted. */
export function useHideSplashScreen(delayMs = 0): void {
  const { hideSplashScreen } = useServices();
  useEffect(() => {
    const timer = setTimeout(hideSplashScreen, delayMs);
    return () => clearTimeout(timer);
  }, [hideSplashScreen, delayMs]);
}

import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { logError } from './log-error.ts';

/** Must precede the first render. Returns the function that hides the splash screen. */
export function retainSplashScreen(): () => void {
  preventAutoHideAsync().catch(logError);
  return hide;
}

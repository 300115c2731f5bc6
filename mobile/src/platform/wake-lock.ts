import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { generateId } from './generate-id.ts';
import { logError } from './log-error.ts';

export function acquireWakeLock(): () => void {
  // Each lock has its own tag, so releasing one leaves the others active.
  const tag = generateId();
  const activation = activateKeepAwakeAsync(tag).catch(logError);
  return () => {
    activation.then(() => deactivateKeepAwake(tag)).catch(logError);
  };
}

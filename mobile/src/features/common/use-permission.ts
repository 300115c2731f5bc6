import { useEffect, useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import type { Permission, PermissionState } from '../../platform/services.ts';
import { addForegroundListener } from './foreground-listener.ts';

/** Tracks a permission, which can change in the system settings while the app is inactive. */
export function usePermission(permission: Permission) {
  const { logError } = useServices();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    function refreshState() {
      permission.getState().then(setState, logError);
    }
    refreshState();
    return addForegroundListener(refreshState);
  }, [permission, logError]);

  /** Resolves to true when the permission is granted. */
  async function requestAccess(): Promise<boolean> {
    if (state === 'granted') return true;
    const newState = await permission.requestAccess();
    setState(newState);
    return newState === 'granted';
  }

  return { state, isDenied: state === 'denied' || state === 'blocked', requestAccess };
}

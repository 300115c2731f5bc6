import { useState } from 'react';
import { useServices } from '../../platform/services-context.ts';
import type { GpsFix } from '../../platform/services.ts';
import { useAsyncAction } from '../common/use-async-action.ts';
import { usePermission } from '../common/use-permission.ts';

export type MyLocation = ReturnType<typeof useMyLocation>;

export function useMyLocation(onFix: (gpsFix: GpsFix) => void) {
  const { location } = useServices();
  const permission = usePermission(location.permission);
  const [gpsFix, setGpsFix] = useState<GpsFix>();
  const [shouldShowError, setShouldShowError] = useState(false);

  const locateAction = useAsyncAction(async () => {
    setShouldShowError(true);
    if (!(await permission.requestAccess())) return;
    const newFix = await location.getCurrentFix();
    setGpsFix(newFix);
    onFix(newFix);
  });

  return {
    gpsFix,
    isPending: locateAction.isPending,
    isDenied: shouldShowError && permission.isDenied,
    hasFailed: shouldShowError && locateAction.hasFailed,
    requestFix: locateAction.startAction,
    dismissError: () => setShouldShowError(false),
  };
}

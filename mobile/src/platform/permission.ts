import type { PermissionResponse } from 'expo';
import type { Permission, PermissionState } from './services.ts';

function getPermissionState({ granted, canAskAgain, status }: PermissionResponse): PermissionState {
  return granted || canAskAgain ? status : 'blocked';
}

export function createPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getState: async () => getPermissionState(await getPermission()),
    requestAccess: async () => getPermissionState(await requestPermission()),
  };
}

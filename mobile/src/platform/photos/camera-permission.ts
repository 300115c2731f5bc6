import type { PermissionResponse } from 'expo';
import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { createPermission } from '../permission.ts';

const ANDROID_10_API_LEVEL = 29;

/** Before Android 10, launchCameraAsync also rejects without WRITE_EXTERNAL_STORAGE. */
async function queryPermissions(
  queryCamera: () => Promise<PermissionResponse>,
  queryStorage: (writeOnly: boolean) => Promise<PermissionResponse>,
): Promise<PermissionResponse> {
  const cameraResponse = await queryCamera();
  const needsStorage = Platform.OS === 'android' && Platform.Version < ANDROID_10_API_LEVEL;
  return cameraResponse.granted && needsStorage ? queryStorage(true) : cameraResponse;
}

export const cameraPermission = createPermission(
  () => queryPermissions(getCameraPermissionsAsync, getMediaLibraryPermissionsAsync),
  () => queryPermissions(requestCameraPermissionsAsync, requestMediaLibraryPermissionsAsync),
);

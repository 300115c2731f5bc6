import { expect, it, vi } from 'vitest';
import { cameraPermission } from './camera-permission.ts';

const platform = vi.hoisted(() => ({}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
  getMediaLibraryPermissionsAsync: async () => ({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  }),
}));

it.each([
  ['android', 28, 'blocked'],
  ['android', 29, 'granted'],
  ['ios', '18.0', 'granted'],
])('with storage access blocked on %s %s, the state is %s', async (OS, Version, expected) => {
  Object.assign(platform, { OS, Version });

  expect(await cameraPermission.getState()).toBe(expected);
});

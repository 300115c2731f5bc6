import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { locationService } from './location.ts';

const expoLocation = vi.hoisted(() => ({
  Accuracy: { Highest: 5 },
  getCurrentPositionAsync: vi.fn(),
  getForegroundPermissionsAsync: vi.fn(),
  hasServicesEnabledAsync: vi.fn(),
  requestForegroundPermissionsAsync: vi.fn(),
}));
vi.mock('expo-location', () => expoLocation);

beforeEach(() => {
  vi.useFakeTimers();
  expoLocation.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => {
  vi.useRealTimers();
});

describe('getCurrentFix', () => {
  it.each([
    [4.5, 4.5],
    [null, undefined],
  ])('converts a position with accuracy %s', async (accuracy, accuracyM) => {
    const coords = { latitude: 48.1, longitude: 11.5, accuracy };
    expoLocation.getCurrentPositionAsync.mockResolvedValue({ coords });

    expect(await locationService.getCurrentFix()).toEqual({ lat: 48.1, lon: 11.5, accuracyM });
  });

  it('rejects when location services are disabled', async () => {
    expoLocation.hasServicesEnabledAsync.mockResolvedValue(false);

    await expect(locationService.getCurrentFix()).rejects.toThrow('disabled');
  });

  it('rejects when no fix arrives before the timeout', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    await Promise.all([
      expect(locationService.getCurrentFix()).rejects.toThrow('Timeout'),
      vi.runAllTimersAsync(),
    ]);
  });
});

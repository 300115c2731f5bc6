// Runs the app with the services of mobile/index.tsx. Only third-party native modules are mocked.
import path from 'node:path';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppProviders } from '../../mobile/src/app-providers.tsx';
import { createDeviceServices } from '../../mobile/src/platform/device-services.ts';
import { mockAppState } from '../support/app-state.ts';
import { pressButton } from '../support/screen-actions.ts';

jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: async () => true,
  hide: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync() {
    const { openNodeSqliteDriver } = jest.requireActual('../support/node-sqlite-driver.ts');
    const { runStatement, selectRows, close } = openNodeSqliteDriver(':memory:');
    return { runAsync: runStatement, getAllAsync: selectRows, closeAsync: close };
  },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    jest.requireActual('node:crypto').hash(algorithm, text),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async () => null,
  setItemAsync: async () => undefined,
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: () => undefined,
  getNetworkStateAsync: async () => ({ isInternetReachable: true }),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: () => undefined,
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  getLastNotificationResponse: () => null,
  cancelAllScheduledNotificationsAsync: async () => undefined,
  dismissAllNotificationsAsync: async () => undefined,
}));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: async () => null }));
jest.mock('expo-iap', () => ({
  initConnection: async () => true,
  getAvailablePurchases: async () => [],
  purchaseUpdatedListener: () => ({ remove: () => undefined }),
}));
jest.mock('react-native-google-mobile-ads', () => ({
  AdsConsent: { gatherConsent: async () => ({ canRequestAds: false }) },
  AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
}));
// These have no exports, so a call into one of them at startup fails the test.
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-google-signin/google-signin', () => ({}));
jest.mock('@rnmapbox/maps', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('react-native-webview', () => ({}));

beforeAll(() => {
  for (const name of Object.keys(process.env)) {
    if (name.startsWith('EXPO_PUBLIC_')) process.env[name] = '';
  }
});

afterEach(async () => {
  await cleanup();
  // RxDB closes the database through a queue of timers.
  await jest.advanceTimersByTimeAsync(1000);
  jest.useRealTimers();
});

async function renderWithDeviceServices() {
  mockAppState();
  const services = createDeviceServices();
  await renderRouter(path.join(__dirname, '../../mobile/src/app'), {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
}

describe('a build without a server address or store keys', () => {
  it('leads a guest from Welcome to Wells', async () => {
    await renderWithDeviceServices();

    await pressButton('Use without account');

    expect(await screen.findByText('No wells yet')).toBeOnTheScreen();
  });

  it('offers no sign-in', async () => {
    await renderWithDeviceServices();

    await screen.findByText('Know your well');

    expect(screen.queryByRole('button', { name: 'Continue with Google' })).toBeNull();
  });

  it('hides the splash screen only once the first screen is rendered', async () => {
    let wasWelcomeRendered: boolean | undefined;
    jest.mocked(hideSplashScreen).mockImplementationOnce(() => {
      wasWelcomeRendered = screen.queryByText('Know your well') !== null;
    });

    await renderWithDeviceServices();

    await waitFor(() => expect(wasWelcomeRendered).toBe(true), { timeout: 1000 });
  });
});

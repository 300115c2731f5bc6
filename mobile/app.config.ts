import type { ExpoConfig } from 'expo/config';
import { BLOCKED_PERMISSIONS } from './blocked-permissions.ts';
import { DARK_COLORS, LIGHT_COLORS } from './src/ui/theme/colors.ts';

const DEFAULT_APPLICATION_ID = 'com.wellwaterdiagnostics.app';

// The ads SDK crashes at launch without an app id. These are Google's published test ids.
const ADMOB_TEST_APP_IDS = {
  android: 'ca-app-pub-3940256099942544~3347511713',
  ios: 'ca-app-pub-3940256099942544~1458002511',
};

type Plugins = NonNullable<ExpoConfig['plugins']>;

function getGoogleSignInPlugins(): Plugins {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function validateServerUrl(serverUrl: string | undefined): void {
  // Both systems block cleartext requests in a release build, so it would never sync.
  if (serverUrl && !serverUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must start with https://, received ${serverUrl}`);
  }
}

/** assetDirectory is the path of mobile/assets, relative to the Expo project that is built. */
export function createConfig(applicationId: string, assetDirectory: string): ExpoConfig {
  return {
    name: 'Well Water Diagnostics',
    slug: 'well-water-diagnostics',
    version: '1.0.0',
    scheme: 'wellwater',
    platforms: ['ios', 'android'],
    // The user points the speaker into the well, which must not rotate the screen.
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: LIGHT_COLORS.primary,
      },
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-system-ui',
      '@rnmapbox/maps',
      'expo-iap',
      [
        'react-native-google-mobile-ads',
        {
          androidAppId: process.env.ADMOB_ANDROID_APP_ID || ADMOB_TEST_APP_IDS.android,
          iosAppId: process.env.ADMOB_IOS_APP_ID || ADMOB_TEST_APP_IDS.ios,
          // Otherwise the SDK sends events at launch, before consent and for an ad-free user.
          delayAppMeasurementInit: true,
        },
      ],
      ...getGoogleSignInPlugins(),
      // The plugin's backup rules would leave a guest's log out of a transfer to a new phone.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-light.png`,
          imageWidth: 200,
          backgroundColor: LIGHT_COLORS.background,
          dark: {
            image: `${assetDirectory}/splash-dark.png`,
            backgroundColor: DARK_COLORS.background,
          },
        },
      ],
      [
        'expo-notifications',
        {
          icon: `${assetDirectory}/notification-icon.png`,
          color: LIGHT_COLORS.primary,
          // Reminders are local. The default adds the push entitlement.
          enableRemoteNotifications: false,
        },
      ],
      [
        'expo-audio',
        {
          microphonePermission:
            'The microphone picks up the echo from your well to measure the water level. Recordings stay on your phone unless you share them.',
          enableBackgroundPlayback: false,
          enableBackgroundRecording: false,
        },
      ],
      [
        'expo-image-picker',
        // microphonePermission must stay unset: false removes RECORD_AUDIO from the whole app.
        {
          cameraPermission:
            'The camera takes photos of your well and its equipment for the well’s log.',
          photosPermission: 'The photos that you choose are added to the well’s log.',
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Your location fills in the coordinates of a well while you stand beside it, and shows your area on the map.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
  };
}

validateServerUrl(process.env.EXPO_PUBLIC_SERVER_URL);

const config: ExpoConfig = {
  ...createConfig(process.env.APPLICATION_ID || DEFAULT_APPLICATION_ID, './assets'),
  owner: process.env.EAS_OWNER || undefined,
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};

export default config;

import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.wellwaterdiagnostics.app';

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

const config: ExpoConfig = {
  name: 'Well Water Diagnostics',
  slug: 'well-water-diagnostics',
  version: '1.0.0',
  scheme: 'wellwater',
  platforms: ['ios', 'android'],
  // The user points the speaker into the well, which must not rotate the screen.
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The project template and the libraries declare these, and the app uses none of them.
    // WRITE_EXTERNAL_STORAGE must stay: expo-image-picker's camera requires it before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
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
    ['expo-splash-screen', { backgroundColor: '#F3F6F7', dark: { backgroundColor: '#07161F' } }],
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

export default config;

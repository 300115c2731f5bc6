import type { ExpoConfig } from 'expo/config';
import releaseConfig from '../../mobile/app.config.ts';

const APPLICATION_ID = 'com.wellwaterdiagnostics.dev';

// Its own id and scheme let the development build be installed beside the release.
const config: ExpoConfig = {
  ...releaseConfig,
  name: 'Well Water Dev',
  slug: `${releaseConfig.slug}-dev`,
  scheme: 'wellwater-dev',
  ios: { ...releaseConfig.ios, bundleIdentifier: APPLICATION_ID },
  android: { ...releaseConfig.android, package: APPLICATION_ID },
};

export default config;

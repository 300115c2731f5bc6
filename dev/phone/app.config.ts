import type { ExpoConfig } from 'expo/config';
import { createConfig } from '../../mobile/app.config.ts';

// Its own id and scheme let the development build be installed beside the release.
const config: ExpoConfig = {
  ...createConfig('com.wellwaterdiagnostics.dev', '../../mobile/assets'),
  name: 'Well Water Dev',
  slug: 'well-water-diagnostics-dev',
  scheme: 'wellwater-dev',
};

export default config;

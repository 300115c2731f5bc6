import type { KnipConfig } from 'knip';

/** dev/ and test/ must load the same copy as the production workspace that declares each. */
const SHARED_DEPENDENCIES = [
  '@hono/node-server',
  'date-fns',
  'hono',
  'pino',
  'react-native-reanimated',
  'rxdb',
  'rxjs',
];

const config: KnipConfig = {
  ignoreExportsUsedInFile: { type: true },
  workspaces: {
    '.': {
      entry: ['dev/server.ts', 'benchmarks/*.ts'],
      ignoreDependencies: [
        ...SHARED_DEPENDENCIES,
        // jest-expo supplies the version that matches its preset.
        'babel-jest',
        // scripts/run-benchmarks.ts passes it to `node --import`.
        'tsx',
      ],
    },
    domain: { includeEntryExports: true },
    mobile: { entry: ['src/app/**/*.tsx'] },
    // Expo finds the app's native modules through this dependency.
    'dev/browser': { ignoreDependencies: ['@well/mobile', 'date-fns', 'rxdb'] },
    'dev/phone': { ignoreDependencies: ['@well/mobile'] },
  },
};

export default config;

import expoPreset from 'jest-expo/jest-preset.js';

// Workers inherit the time zone, so formatted times are the same on every machine.
process.env.TZ = 'UTC';

/** Name prefixes of the packages that ship ES modules, JSX, Flow or TypeScript. */
const UNCOMPILED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  '@shopify/flash-list',
  'd3-',
  'expo',
  'gifted-charts-core',
  'internmap',
  'lucide-react-native',
  'react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    resolver: 'react-native-reanimated/jest/resolver',
    // The preset's pattern omits .mjs, the extension of Lucide's icon modules.
    transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file loads the routes, and compiles them when the cache is empty.
  testTimeout: 120_000,
};

import type { KnipConfig } from 'knip';

const config: KnipConfig = {
  ignoreExportsUsedInFile: { type: true },
  // These files must load the same copy of a library as the production workspace that declares it.
  ignoreIssues: {
    '{benchmarks,dev,scripts,test}/**': ['unlisted'],
    'jest.config.js': ['unlisted'],
  },
  workspaces: {
    '.': {
      entry: ['dev/server.ts', 'benchmarks/*.ts', 'benchmarks/server/*.ts'],
    },
    domain: { includeEntryExports: true },
    mobile: { entry: ['src/app/**/*.tsx'] },
    // Expo finds the app's native modules through this dependency.
    'dev/*': { ignoreDependencies: ['@well/mobile'] },
  },
};

export default config;

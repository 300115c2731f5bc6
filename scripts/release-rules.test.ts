import { describe, expect, it } from 'vitest';
import { findBundleViolations, findConfigViolations, type NativeConfig } from './release-rules.ts';

const PRODUCTION_PATHS = [
  '/mobile/src/app/_layout.tsx',
  '/mobile/src/platform/device-services.ts',
  '/domain/src/acoustics/index.ts',
];
const MICROPHONE_ENTRY = { 'android:name': 'android.permission.RECORD_AUDIO' };

function buildNativeConfig({
  infoPlist = {},
  entitlements = {},
  permissions = [MICROPHONE_ENTRY],
}): NativeConfig {
  return {
    ios: {
      infoPlist: { NSMicrophoneUsageDescription: 'Measures the water level.', ...infoPlist },
      entitlements,
    },
    android: {
      manifest: { manifest: { 'uses-permission': permissions.map((entry) => ({ $: entry })) } },
    },
  };
}

describe('findBundleViolations', () => {
  it("accepts production modules and a library's own dev directory", () => {
    expect(findBundleViolations([...PRODUCTION_PATHS, '/node_modules/a/dev/b.js'])).toEqual([]);
  });

  it.each(['/dev/server.ts', '/test/factories.ts', '/mobile/src/app/index.test.tsx'])(
    'reports %s',
    (path) => {
      expect(findBundleViolations([...PRODUCTION_PATHS, path])).toEqual([
        `The bundle contains ${path}`,
      ]);
    },
  );

  it('reports a bundle without routes', () => {
    expect(findBundleViolations(PRODUCTION_PATHS.slice(1))).toEqual([
      'The bundle contains no module from /mobile/src/app/',
    ]);
  });
});

describe('findConfigViolations', () => {
  it('accepts foreground microphone access', () => {
    expect(findConfigViolations(buildNativeConfig({}))).toEqual([]);
  });

  it.each([
    ['NSMicrophoneUsageDescription', { infoPlist: { NSMicrophoneUsageDescription: undefined } }],
    ['UIBackgroundModes', { infoPlist: { UIBackgroundModes: ['audio'] } }],
    ['aps-environment', { entitlements: { 'aps-environment': 'development' } }],
    ['RECORD_AUDIO', { permissions: [] }],
    ['RECORD_AUDIO', { permissions: [{ ...MICROPHONE_ENTRY, 'tools:node': 'remove' }] }],
    [
      'MEDIA_PLAYBACK',
      {
        permissions: [
          MICROPHONE_ENTRY,
          { 'android:name': 'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK' },
        ],
      },
    ],
  ])('reports %s for %j', (expectedName, overrides) => {
    expect(findConfigViolations(buildNativeConfig(overrides))).toEqual([
      expect.stringContaining(expectedName),
    ]);
  });
});

type ManifestPermission = { $: { 'android:name': string; 'tools:node'?: string } };

/** The part of the native project files that `expo config --type introspect` resolves. */
export type NativeConfig = {
  ios: {
    infoPlist: { NSMicrophoneUsageDescription?: string; UIBackgroundModes?: string[] };
    entitlements: { 'aps-environment'?: string };
  };
  android: { manifest: { manifest: { 'uses-permission': ManifestPermission[] } } };
};

const NON_PRODUCTION_SOURCE = /^\/(dev|test)\/|\.test\.tsx?$/;
const REQUIRED_SOURCE_PREFIXES = ['/mobile/src/app/', '/mobile/src/platform/', '/domain/src/'];
const MICROPHONE_PERMISSION = 'android.permission.RECORD_AUDIO';
const FORBIDDEN_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
];

/** sourcePaths come from a source map, where "/" is the repository root. */
export function findBundleViolations(sourcePaths: string[]): string[] {
  const forbiddenPaths = sourcePaths.filter((path) => NON_PRODUCTION_SOURCE.test(path));
  // Without this rule, an empty bundle or a changed path format would pass.
  const missingPrefixes = REQUIRED_SOURCE_PREFIXES.filter(
    (prefix) => !sourcePaths.some((path) => path.startsWith(prefix)),
  );
  return [
    ...forbiddenPaths.map((path) => `The bundle contains ${path}`),
    ...missingPrefixes.map((prefix) => `The bundle contains no module from ${prefix}`),
  ];
}

export function findConfigViolations({ ios, android }: NativeConfig): string[] {
  const permissionEntries = android.manifest.manifest['uses-permission'].map((entry) => entry.$);
  const androidPermissions = permissionEntries
    .filter((entry) => entry['tools:node'] !== 'remove')
    .map((entry) => entry['android:name']);

  const violations: string[] = [];
  if (!ios.infoPlist.NSMicrophoneUsageDescription) {
    violations.push('Info.plist lacks NSMicrophoneUsageDescription');
  }
  if (ios.infoPlist.UIBackgroundModes?.includes('audio')) {
    violations.push('Info.plist lists audio in UIBackgroundModes');
  }
  if (ios.entitlements['aps-environment']) {
    violations.push('The entitlements contain aps-environment');
  }
  if (!androidPermissions.includes(MICROPHONE_PERMISSION)) {
    violations.push(`AndroidManifest.xml lacks ${MICROPHONE_PERMISSION}`);
  }
  for (const permission of FORBIDDEN_PERMISSIONS) {
    if (androidPermissions.includes(permission)) {
      violations.push(`AndroidManifest.xml declares ${permission}`);
    }
  }
  return violations;
}

import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { findBundleViolations, findConfigViolations, type NativeConfig } from './release-rules.ts';

const MOBILE_DIRECTORY = join(import.meta.dirname, '..', 'mobile');
const OUTPUT_DIRECTORY = join(import.meta.dirname, '..', 'build', 'bundles');
const PLATFORMS = ['android', 'ios'];
const EXPO_OPTIONS = {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
};

function exportBundles(): void {
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  const flags = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync('npx', ['expo', 'export', ...flags], { ...EXPO_OPTIONS, stdio: 'inherit' });
}

function readSourcePaths(platform: string): string[] {
  return globSync(`**/${platform}/*.map`, { cwd: OUTPUT_DIRECTORY }).flatMap((mapPath) => {
    const json = readFileSync(join(OUTPUT_DIRECTORY, mapPath), 'utf8');
    return (JSON.parse(json) as { sources: string[] }).sources;
  });
}

function readNativeConfig(): NativeConfig {
  const flags = ['--type', 'introspect', '--json'];
  const json = execFileSync('npx', ['expo', 'config', ...flags], EXPO_OPTIONS).toString();
  return (JSON.parse(json) as { _internal: { modResults: NativeConfig } })._internal.modResults;
}

function reportViolations(subject: string, violations: string[]): void {
  console.log(`${subject}: ${violations.length === 0 ? 'ok' : 'FAILED'}`);
  for (const violation of violations) console.error(`  ${violation}`);
  if (violations.length > 0) process.exitCode = 1;
}

reportViolations('Native config', findConfigViolations(readNativeConfig()));

console.log(`Exporting the production bundles to ${OUTPUT_DIRECTORY}`);
exportBundles();
for (const platform of PLATFORMS) {
  const sourcePaths = readSourcePaths(platform);
  reportViolations(
    `${platform} bundle (${sourcePaths.length} modules)`,
    findBundleViolations(sourcePaths),
  );
}

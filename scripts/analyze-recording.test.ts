import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createProbeSignal } from '@well/domain/acoustics';
import { encodeRecording } from '@well/domain/recordings';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { SCENARIOS, simulateRecording, type Scenario } from '../dev/simulator/index.ts';

const SCRIPT_PATH = join(import.meta.dirname, 'analyze-recording.ts');
const SETTINGS = { sampleRateHz: 48_000, totalDepthM: 40, airTempC: 10 };

let inputDirectory: string;

beforeEach(() => {
  inputDirectory = mkdtempSync(join(tmpdir(), 'well-recording-'));
});

afterEach(() => rmSync(inputDirectory, { recursive: true }));

function runScript(...scriptArguments: string[]) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...scriptArguments], {
    env: { INIT_CWD: inputDirectory },
    encoding: 'utf8',
  });
}

function analyzeScenario(scenario: Scenario) {
  const samples = simulateRecording(createProbeSignal(SETTINGS), SETTINGS.sampleRateHz, scenario);
  writeFileSync(join(inputDirectory, 'recording.wav'), encodeRecording(samples, SETTINGS));
  return runScript('recording.wav');
}

describe('analyze-recording', () => {
  it('prints the settings that the file carries', () => {
    const { stdout } = analyzeScenario(SCENARIOS.clearEcho);

    expect(stdout).toContain('totalDepthM: 40');
    expect(stdout).toContain('airTempC: 10');
  });

  it.each([
    ['level', /level: ([\d.]+) m/],
    ['water echo', /water: ([\d.]+) m, amplitude/],
  ])('prints the %s of a simulated well', (_name, pattern) => {
    const { status, stdout } = analyzeScenario({ ...SCENARIOS.clearEcho, levelM: 17.3 });

    expect(status).toBe(0);
    expect(Number(pattern.exec(stdout)?.[1])).toBeCloseTo(17.3, 0);
  });

  it('prints the reason for a failed measurement', () => {
    expect(analyzeScenario(SCENARIOS.mutedSpeaker).stdout).toContain('failed: no_sound');
  });

  it('exits with status 1 for a file that is not a recording', () => {
    writeFileSync(join(inputDirectory, 'notes.txt'), 'Level 12.4 m');

    const { status, stderr } = runScript('notes.txt');

    expect(status).toBe(1);
    expect(stderr).toContain('notes.txt: The file is not a WAV file');
  });

  it('prints the usage when FILE is omitted', () => {
    const { status, stderr } = runScript();

    expect(status).toBe(2);
    expect(stderr).toContain('Usage:');
  });
});

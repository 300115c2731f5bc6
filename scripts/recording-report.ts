import type { LevelEstimate, MeasurementSettings } from '@well/domain/acoustics';

function formatMetres(lengthM: number): string {
  return `${lengthM.toFixed(2)} m`;
}

function formatSection(title: string, lines: string[]): string {
  return [title, ...(lines.length > 0 ? lines : ['none'])].join('\n  ');
}

function formatResultLines(estimate: LevelEstimate): string[] {
  if (estimate.status === 'failed') return [`failed: ${estimate.reason}`];
  return [
    `level: ${formatMetres(estimate.levelM)}`,
    `spread: ${formatMetres(estimate.spreadM)}`,
    `confidence: ${estimate.confidence}`,
    ...estimate.candidates.map(({ levelM }) => `candidate: ${formatMetres(levelM)}`),
  ];
}

export function formatRecordingReport(
  samples: Float32Array,
  settings: MeasurementSettings,
  estimate: LevelEstimate,
): string {
  const peakAmplitude = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  const recordingLines = [
    `duration: ${(samples.length / settings.sampleRateHz).toFixed(2)} s`,
    `peak amplitude: ${peakAmplitude.toFixed(3)}`,
  ];
  const settingLines = Object.entries(settings).map(([name, value]) => `${name}: ${value}`);
  const chirpLines = estimate.chirpLevelsM.map(
    (levelM, index) => `${index + 1}: ${levelM === null ? 'no valid echo' : formatMetres(levelM)}`,
  );
  const echoLines = estimate.echoes.map(
    ({ kind, depthM, amplitude }) =>
      `${kind}: ${formatMetres(depthM)}, amplitude ${amplitude.toFixed(2)}`,
  );

  return [
    formatSection('Recording', recordingLines),
    formatSection('Settings', settingLines),
    formatSection('Result', formatResultLines(estimate)),
    formatSection('Chirps', chirpLines),
    formatSection('Echoes', echoLines),
  ].join('\n\n');
}

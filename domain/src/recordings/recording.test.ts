import { describe, expect, it } from 'vitest';
import { decodeRecording, encodeRecording, encodeWav } from './index.ts';

const SAMPLES = Float32Array.of(0, 0.25, -0.5, -1);
const SETTINGS = { sampleRateHz: 48_000, totalDepthM: 40, airTempC: 12 };

describe('encodeRecording', () => {
  it.each([
    SETTINGS,
    { ...SETTINGS, totalDepthM: 140 },
    { ...SETTINGS, casingDiameterMm: 125, soundSpeedFactor: 1.012 },
  ])('round-trips the samples and the settings %j', (settings) => {
    const bytes = encodeRecording(SAMPLES, settings);

    expect(decodeRecording(bytes)).toEqual({ samples: SAMPLES, settings });
  });

  it('omits keys that are not measurement settings', () => {
    const settingsWithCoordinates = { ...SETTINGS, lat: 48.1, lon: 11.5 };

    const bytes = encodeRecording(SAMPLES, settingsWithCoordinates);

    expect(decodeRecording(bytes).settings).toEqual(SETTINGS);
  });
});

describe('decodeRecording', () => {
  it('reads a view at an odd offset of a larger buffer', () => {
    const bytes = Uint8Array.of(0, ...encodeRecording(SAMPLES, SETTINGS)).subarray(1);

    expect(decodeRecording(bytes).samples).toEqual(SAMPLES);
  });

  it.each(['', 'date,level\n2026-05-01,12.4'])('rejects the non-WAV content %j', (content) => {
    expect(() => decodeRecording(Buffer.from(content))).toThrow('not a WAV file');
  });

  it('rejects a truncated file', () => {
    const bytes = encodeRecording(SAMPLES, SETTINGS).subarray(0, 48);

    expect(() => decodeRecording(bytes)).toThrow('truncated');
  });

  it('rejects a stereo file', () => {
    const channelCountOffset = 22;
    const bytes = encodeRecording(SAMPLES, SETTINGS);
    bytes[channelCountOffset] = 2;

    expect(() => decodeRecording(bytes)).toThrow('must be mono 16-bit PCM');
  });

  it.each([
    [undefined, 'has no measurement settings'],
    ['Voice memo', 'not valid measurement settings'],
    ['null', 'settings cannot be null'],
    [JSON.stringify({ ...SETTINGS, totalDepthM: undefined }), 'totalDepthM is a required field'],
    [JSON.stringify({ ...SETTINGS, airTempC: '12' }), 'airTempC must be a `number`'],
    [JSON.stringify({ ...SETTINGS, sampleRateHz: 44_100 }), 'settings.sampleRateHz is 44100'],
  ])('rejects the comment %s', (comment, expectedMessage) => {
    const bytes = encodeWav(SAMPLES, 48_000, comment);

    expect(() => decodeRecording(bytes)).toThrow(expectedMessage);
  });
});

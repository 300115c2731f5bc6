import { number, object, type ObjectSchema } from 'yup';
import type { MeasurementSettings } from '../acoustics/types.ts';
import { decodeWav, encodeWav } from './wav.ts';

type Recording = { samples: Float32Array; settings: MeasurementSettings };

/** Checks types only: the estimator validates the ranges. */
const settingsSchema: ObjectSchema<MeasurementSettings> = object({
  sampleRateHz: number().required(),
  totalDepthM: number().required(),
  airTempC: number().required(),
  casingDiameterMm: number(),
  soundSpeedFactor: number(),
}).label('settings');

function parseSettings(json: string): MeasurementSettings {
  try {
    return settingsSchema.validateSync(JSON.parse(json), { strict: true });
  } catch (cause) {
    throw new Error(`The WAV comment is not valid measurement settings (${String(cause)})`, {
      cause,
    });
  }
}

/** Encodes a WAV file whose comment holds the settings as JSON. */
export function encodeRecording(samples: Float32Array, settings: MeasurementSettings): Uint8Array {
  // The file leaves the phone, so extra keys, such as a well's coordinates, are removed.
  const sharedSettings = settingsSchema.cast(settings, { stripUnknown: true });
  return encodeWav(samples, settings.sampleRateHz, JSON.stringify(sharedSettings));
}

/** Throws an Error that states why bytes is not the output of encodeRecording. */
export function decodeRecording(bytes: Uint8Array): Recording {
  const { samples, sampleRateHz, comment } = decodeWav(bytes);
  if (comment === undefined) {
    throw new Error('The WAV file has no measurement settings: export it with "Share recording"');
  }
  const settings = parseSettings(comment);
  if (settings.sampleRateHz !== sampleRateHz) {
    throw new Error(
      `The WAV sample rate is ${sampleRateHz} Hz, but settings.sampleRateHz is ${settings.sampleRateHz}`,
    );
  }
  return { samples, settings };
}

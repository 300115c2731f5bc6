import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  type AudioStream,
} from 'expo-audio';
import { createPermission } from '../permission.ts';
import type { AudioService } from '../services.ts';
import { createAudioSession } from './audio-session.ts';
import { waitForDelay } from './delay.ts';

/** The native rate of most phones. Android may choose another. */
const REQUESTED_SAMPLE_RATE_HZ = 48_000;
/**
 * On iOS, expo-audio deactivates the shared AVAudioSession 100 ms after a stream stops, even if
 * another stream has started since.
 */
const REOPEN_DELAY_MS = 250;

/** Simultaneous playback and unprocessed recording depend on the expo-audio patch in patches/. */
export function createAudioService(): AudioService {
  let reopenDelay = Promise.resolve();

  function releaseStream(stream: AudioStream): void {
    reopenDelay = waitForDelay(REOPEN_DELAY_MS);
    stream.stop();
    stream.release();
  }

  return {
    permission: createPermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    async openSession() {
      await reopenDelay;
      const stream = new AudioModule.AudioStream({
        sampleRate: REQUESTED_SAMPLE_RATE_HZ,
        channels: 1,
        encoding: 'float32',
      });
      try {
        await stream.start();
        return createAudioSession(stream, () => releaseStream(stream));
      } catch (error) {
        releaseStream(stream);
        throw error;
      }
    },
  };
}

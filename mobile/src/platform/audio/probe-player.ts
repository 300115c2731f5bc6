import { encodeWav } from '@well/domain/recordings';
import { createAudioPlayer } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { waitForDelay } from './delay.ts';

const LOAD_POLL_INTERVAL_MS = 20;
const LOAD_TIMEOUT_MS = 5000;
/** The position of a finished player may be slightly less than its duration. */
const END_TOLERANCE_S = 0.1;

type ProbePlayer = {
  /** Resolves when the probe is loaded and paused at its start, or the player is released. */
  prepareProbe: (probe: Float32Array) => Promise<void>;
  startPlayback: () => void;
  stopPlayback: () => void;
  isStoppedBeforeEnd: () => boolean;
  release: () => void;
};

/** File names repeat after a restart, which overwrites any file that a killed process left. */
let fileCount = 0;

function writeProbeFile(probe: Float32Array, sampleRateHz: number): File {
  fileCount += 1;
  const file = new File(Paths.cache, `probe-${fileCount}.wav`);
  file.writeSync(encodeWav(probe, sampleRateHz));
  return file;
}

/** Holds one native player and at most one temporary file, however many probes it plays. */
export function createProbePlayer(sampleRateHz: number): ProbePlayer {
  // Without keepAudioSessionActive, the end of playback also stops the microphone on iOS.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let source: { probe: Float32Array; file: File } | undefined;
  let isReleased = false;

  function deleteProbeFile(): void {
    if (source?.file.exists) source.file.delete();
  }

  async function waitUntilLoaded(): Promise<void> {
    for (let elapsedMs = 0; !isReleased && !player.isLoaded; elapsedMs += LOAD_POLL_INTERVAL_MS) {
      if (elapsedMs >= LOAD_TIMEOUT_MS) {
        throw new Error(`The player did not load the probe within ${LOAD_TIMEOUT_MS} ms`);
      }
      await waitForDelay(LOAD_POLL_INTERVAL_MS);
    }
  }

  return {
    async prepareProbe(probe) {
      // On Android a finished player resumes after a seek unless it is paused first.
      player.pause();
      if (source?.probe === probe) {
        // Both seek tolerances default to infinity on iOS.
        await player.seekTo(0, 0, 0);
      } else {
        const file = writeProbeFile(probe, sampleRateHz);
        player.replace({ uri: file.uri });
        deleteProbeFile();
        source = { probe, file };
      }
      await waitUntilLoaded();
    },
    startPlayback: () => player.play(),
    stopPlayback: () => player.pause(),
    isStoppedBeforeEnd() {
      const { playing, currentTime, duration } = player.currentStatus;
      return !playing && currentTime < duration - END_TOLERANCE_S;
    },
    release() {
      isReleased = true;
      player.pause();
      player.release();
      deleteProbeFile();
    },
  };
}

import type {
  AudioService,
  AudioSession,
  RecordingListener,
} from '../../mobile/src/platform/services.ts';
import { createNoiseGenerator, SCENARIOS, simulateRecording } from '../simulator/index.ts';
import type { DevControls } from './dev-controls.ts';
import { createFakePermission } from './fake-permission.ts';

const BUFFER_DURATION_S = 0.1;

export type FakeAudioOptions = {
  sampleRateHz?: number;
  /** Time between two buffers of 100 ms. The default is real time. */
  bufferIntervalMs?: number;
  /** Replaces the simulated well. Silence follows the returned samples. */
  createRecording?: (probe: Float32Array, sampleRateHz: number) => Float32Array;
};

export type FakeAudio = AudioService & { isSessionOpen: () => boolean };

export function createFakeAudio(controls: DevControls, options: FakeAudioOptions = {}): FakeAudio {
  const {
    sampleRateHz = 48_000,
    bufferIntervalMs = 1000 * BUFFER_DURATION_S,
    createRecording,
  } = options;
  const bufferLength = Math.round(BUFFER_DURATION_S * sampleRateHz);
  const openSessions = new Set<AudioSession>();
  // A scenario's clock advances with its recorded buffers, so results do not depend on wall time.
  const bufferCountByScenario = new Map<string, number>();

  /** Returns a function that yields the recording of probe buffer by buffer, and then noise. */
  function createBufferReader(probe: Float32Array): () => Float32Array {
    const { scenarioName } = controls.getState();
    const startCount = bufferCountByScenario.get(scenarioName) ?? 0;
    const scenario = { ...SCENARIOS[scenarioName], seed: startCount };
    const recording = createRecording
      ? createRecording(probe, sampleRateHz)
      : simulateRecording(probe, sampleRateHz, scenario, startCount * BUFFER_DURATION_S);
    const generateNoise = createNoiseGenerator(
      createRecording ? 0 : scenario.noiseRms,
      scenario.seed + 1,
    );
    let bufferIndex = 0;

    return () => {
      const buffer = generateNoise(bufferLength);
      buffer.set(recording.subarray(bufferIndex * bufferLength, (bufferIndex + 1) * bufferLength));
      bufferIndex++;
      bufferCountByScenario.set(scenarioName, startCount + bufferIndex);
      return buffer;
    };
  }

  function createSession(): AudioSession {
    let timer: ReturnType<typeof setInterval> | undefined;
    let activeListener: RecordingListener | undefined;
    let isInterrupted = false;

    const removeInterruptionListener = controls.addInterruptionListener(() => {
      stopCallbacks();
      isInterrupted = true;
      activeListener?.onInterruption();
    });

    function stopCallbacks(): void {
      clearInterval(timer);
      removeInterruptionListener();
    }

    const session: AudioSession = {
      sampleRateHz,
      playProbe: (probe, listener) => {
        if (isInterrupted || !openSessions.has(session)) {
          return Promise.reject(new Error('playProbe called on a closed or interrupted session'));
        }
        const readBuffer = createBufferReader(probe);
        activeListener = listener;
        clearInterval(timer);
        timer = setInterval(() => listener.onSamples(readBuffer()), bufferIntervalMs);
        return Promise.resolve();
      },
      close: () => {
        stopCallbacks();
        openSessions.delete(session);
      },
    };
    return session;
  }

  return {
    permission: createFakePermission(controls, 'microphone'),
    openSession: () => {
      const { microphonePermission, isMicrophoneBusy } = controls.getState();
      if (microphonePermission !== 'granted') {
        return Promise.reject(
          new Error(`microphonePermission must be granted, received ${microphonePermission}`),
        );
      }
      if (isMicrophoneBusy) {
        return Promise.reject(new Error('openSession rejected: isMicrophoneBusy is true'));
      }
      const session = createSession();
      openSessions.add(session);
      return Promise.resolve(session);
    },
    isSessionOpen: () => openSessions.size > 0,
  };
}

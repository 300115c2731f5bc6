import { vi } from 'vitest';

/** Longer than the 0.5 s by which a recording may precede the sound. */
export const LOAD_DURATION_MS = 600;
export const PLAYBACK_DURATION_S = 6;

type BufferListener = (buffer: { data: ArrayBuffer }) => void;

function createStreamMock() {
  const listeners = new Set<BufferListener>();
  return {
    sampleRate: 48_000,
    listeners,
    start: vi.fn<() => unknown>(),
    stop: vi.fn(),
    release: vi.fn(),
    addListener(_eventName: string, listener: BufferListener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitBuffer(samples: Float32Array) {
      listeners.forEach((listener) => listener({ data: samples.slice().buffer }));
    },
  };
}

/** Like the Android player, it loads again after each seek. */
function createPlayerMock() {
  const currentStatus = { playing: false, currentTime: 0, duration: PLAYBACK_DURATION_S };
  let loadedAtMs = Infinity;

  function startLoading(positionS: number) {
    currentStatus.currentTime = positionS;
    loadedAtMs = Date.now() + LOAD_DURATION_MS;
  }

  return {
    currentStatus,
    get isLoaded() {
      return Date.now() >= loadedAtMs;
    },
    replace: vi.fn<(source: { uri: string }) => void>(() => startLoading(0)),
    seekTo: async (positionS: number) => startLoading(positionS),
    play: vi.fn(() => {
      currentStatus.playing = true;
    }),
    pause() {
      currentStatus.playing = false;
    },
    release: vi.fn(),
    stopAt(positionS: number) {
      currentStatus.playing = false;
      currentStatus.currentTime = positionS;
    },
  };
}

function createAudioMock() {
  const player = createPlayerMock();
  return {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    stream: createStreamMock(),
    player,
    createPlayer: vi.fn(() => player),
  };
}

/** The native objects behind expoAudio, for a test to control and inspect. */
export const audioMock = createAudioMock();

export function resetAudioMock(): void {
  Object.assign(audioMock, createAudioMock());
}

export const expoAudio = {
  AudioModule: {
    // The adapter calls it with `new`, which an arrow function does not support.
    AudioStream: function () {
      return audioMock.stream;
    },
  },
  createAudioPlayer: () => audioMock.createPlayer(),
  getRecordingPermissionsAsync: async () => audioMock.permission,
  requestRecordingPermissionsAsync: async () => audioMock.permission,
};

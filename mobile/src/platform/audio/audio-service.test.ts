import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  audioMock,
  LOAD_DURATION_MS,
  PLAYBACK_DURATION_S,
  resetAudioMock,
} from '../../../../test/mocks/expo-audio.ts';
import { fileContents } from '../../../../test/mocks/expo-file-system.ts';
import type { AudioSession } from '../services.ts';
import { createAudioService } from './audio-service.ts';

vi.mock('expo-audio', async () => (await import('../../../../test/mocks/expo-audio.ts')).expoAudio);
vi.mock(
  'expo-file-system',
  async () => (await import('../../../../test/mocks/expo-file-system.ts')).expoFileSystem,
);

const PROBE = Float32Array.of(0, 0.5, -0.5);
const SAMPLES = Float32Array.of(0.25, -0.25);
const BUFFER_DURATION_MS = 100;

function createListener() {
  return { onSamples: vi.fn(), onInterruption: vi.fn() };
}

async function playProbe(session: AudioSession, probe = PROBE) {
  const listener = createListener();
  const playback = session.playProbe(probe, listener);
  await vi.advanceTimersByTimeAsync(LOAD_DURATION_MS);
  await playback;
  return listener;
}

async function startRecording() {
  const session = await createAudioService().openSession();
  return { session, listener: await playProbe(session) };
}

async function emitBuffers(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BUFFER_DURATION_MS) {
    audioMock.stream.emitBuffer(SAMPLES);
    await vi.advanceTimersByTimeAsync(BUFFER_DURATION_MS);
  }
}

beforeEach(() => {
  vi.useFakeTimers();
  resetAudioMock();
  fileContents.clear();
});

afterEach(() => {
  vi.useRealTimers();
});

describe('permission', () => {
  it.each([
    { status: 'undetermined', canAskAgain: true, expected: 'undetermined' },
    { status: 'granted', canAskAgain: false, expected: 'granted' },
    { status: 'denied', canAskAgain: true, expected: 'denied' },
    { status: 'denied', canAskAgain: false, expected: 'blocked' },
  ])(
    'is $expected for $status with canAskAgain $canAskAgain',
    async ({ expected, ...response }) => {
      audioMock.permission = { ...response, granted: response.status === 'granted' };

      expect(await createAudioService().permission.getState()).toBe(expected);
    },
  );
});

describe('openSession', () => {
  it('reports the actual sample rate of the stream', async () => {
    audioMock.stream.sampleRate = 44_100;

    const session = await createAudioService().openSession();

    expect(session.sampleRateHz).toBe(44_100);
  });

  it('releases the stream when it fails to start', async () => {
    audioMock.stream.start.mockRejectedValue(new Error('Microphone in use'));

    await expect(createAudioService().openSession()).rejects.toThrow('Microphone in use');

    expect(audioMock.stream.release).toHaveBeenCalledOnce();
  });

  it('stops the stream when the player cannot be created', async () => {
    audioMock.createPlayer.mockImplementation(() => {
      throw new Error('No player');
    });

    await expect(createAudioService().openSession()).rejects.toThrow('No player');

    expect(audioMock.stream.stop).toHaveBeenCalledOnce();
  });

  it('starts the next stream only after iOS has deactivated the closed session', async () => {
    const deactivationDelayMs = 100;
    const startTimesMs: number[] = [];
    audioMock.stream.start.mockImplementation(() => startTimesMs.push(Date.now()));
    const service = createAudioService();
    (await service.openSession()).close();

    await Promise.all([service.openSession(), vi.runAllTimersAsync()]);

    expect(startTimesMs[1]! - startTimesMs[0]!).toBeGreaterThan(deactivationDelayMs);
  });
});

describe('playProbe', () => {
  it('forwards the buffers that arrive after playback starts', async () => {
    const { listener } = await startRecording();

    audioMock.stream.emitBuffer(SAMPLES);

    expect(audioMock.player.currentStatus.playing).toBe(true);
    expect(listener.onSamples).toHaveBeenCalledExactlyOnceWith(SAMPLES);
  });

  it('discards the buffers that arrive while the player loads', async () => {
    const session = await createAudioService().openSession();
    const listener = createListener();

    await Promise.all([session.playProbe(PROBE, listener), emitBuffers(LOAD_DURATION_MS)]);

    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  it('detaches the previous listener before the player rewinds', async () => {
    const { session, listener } = await startRecording();

    await Promise.all([session.playProbe(PROBE, createListener()), emitBuffers(2000)]);

    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  it('plays only the later of two overlapping requests', async () => {
    const session = await createAudioService().openSession();
    const firstPlayback = session.playProbe(PROBE, createListener());

    const secondListener = await playProbe(session);
    await firstPlayback;
    audioMock.stream.emitBuffer(SAMPLES);

    expect(audioMock.player.play).toHaveBeenCalledOnce();
    expect(secondListener.onSamples).toHaveBeenCalledOnce();
  });

  it('repeats a finished probe from its start', async () => {
    const { session } = await startRecording();
    audioMock.player.stopAt(PLAYBACK_DURATION_S);

    await playProbe(session);

    expect(audioMock.player.currentStatus).toMatchObject({ playing: true, currentTime: 0 });
  });

  it('holds one player, file, subscription and timer after 300 repeats', async () => {
    const { session } = await startRecording();

    for (let index = 0; index < 300; index++) await playProbe(session);

    expect(audioMock.createPlayer).toHaveBeenCalledOnce();
    expect(audioMock.player.replace).toHaveBeenCalledOnce();
    expect(fileContents.size).toBe(1);
    expect(audioMock.stream.listeners.size).toBe(1);
    expect(vi.getTimerCount()).toBe(1);
  });

  it('replaces the file when the probe changes', async () => {
    const { session } = await startRecording();

    await playProbe(session, new Float32Array(10));

    const [secondSource] = audioMock.player.replace.mock.calls[1]!;
    expect([...fileContents.keys()]).toEqual([secondSource.uri]);
  });

  it('rejects when the player never loads', async () => {
    audioMock.player.replace.mockImplementation(() => undefined);
    const session = await createAudioService().openSession();

    await Promise.all([
      expect(session.playProbe(PROBE, createListener())).rejects.toThrow('did not load'),
      vi.runAllTimersAsync(),
    ]);
  });
});

describe('onInterruption', () => {
  it('is called once when the stream stalls', async () => {
    const { listener } = await startRecording();

    await vi.advanceTimersByTimeAsync(10_000);

    expect(listener.onInterruption).toHaveBeenCalledOnce();
  });

  it('is called once when the system pauses the player while buffers continue', async () => {
    const { listener } = await startRecording();

    audioMock.player.stopAt(PLAYBACK_DURATION_S / 2);
    await emitBuffers(3000);

    expect(listener.onInterruption).toHaveBeenCalledOnce();
  });

  it('is not called when the probe plays to its end', async () => {
    const { listener } = await startRecording();

    await emitBuffers(PLAYBACK_DURATION_S * 1000);
    audioMock.player.stopAt(PLAYBACK_DURATION_S);
    await emitBuffers(3000);

    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('is not followed by samples when the stream resumes', async () => {
    const { listener } = await startRecording();
    await vi.advanceTimersByTimeAsync(10_000);

    audioMock.stream.emitBuffer(SAMPLES);

    expect(listener.onSamples).not.toHaveBeenCalled();
  });
});

describe('close', () => {
  it('releases the stream, the player and the file once when called twice', async () => {
    const { session } = await startRecording();

    session.close();
    session.close();

    expect(audioMock.stream.stop).toHaveBeenCalledOnce();
    expect(audioMock.stream.release).toHaveBeenCalledOnce();
    expect(audioMock.player.release).toHaveBeenCalledOnce();
    expect(fileContents.size).toBe(0);
  });

  it('is followed by no callback', async () => {
    const { session, listener } = await startRecording();

    session.close();
    audioMock.stream.emitBuffer(SAMPLES);
    await vi.runAllTimersAsync();

    expect(listener.onSamples).not.toHaveBeenCalled();
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('cancels a probe that is still loading', async () => {
    const session = await createAudioService().openSession();
    const playback = session.playProbe(PROBE, createListener());

    session.close();
    await Promise.all([playback, vi.runAllTimersAsync()]);

    expect(audioMock.player.play).not.toHaveBeenCalled();
  });
});

import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createDevControls } from './dev-controls.ts';
import { createFakeAudio, type FakeAudioOptions } from './fake-audio.ts';

const PROBE = new Float32Array(4800).fill(0.5);

function createListener() {
  return { onSamples: vi.fn<(samples: Float32Array) => void>(), onInterruption: vi.fn() };
}

async function startRecording(options?: FakeAudioOptions) {
  const controls = createDevControls({ microphonePermission: 'granted' });
  const audio = createFakeAudio(controls, options);
  const session = await audio.openSession();
  const listener = createListener();
  await session.playProbe(PROBE, listener);
  return { controls, audio, session, listener };
}

describe('createFakeAudio', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('delivers the recording in consecutive buffers of 100 ms', async () => {
    const { listener } = await startRecording({
      sampleRateHz: 20,
      createRecording: () => Float32Array.of(0.25, 0.5, 0.75),
    });

    vi.advanceTimersByTime(200);

    expect(listener.onSamples.mock.calls).toEqual([
      [Float32Array.of(0.25, 0.5)],
      [Float32Array.of(0.75, 0)],
    ]);
  });

  it('delivers noise after the simulated recording ends', async () => {
    const { listener } = await startRecording();

    vi.advanceTimersByTime(2000);

    expect(listener.onSamples.mock.calls[19]![0].some((sample) => sample !== 0)).toBe(true);
  });

  it('replaces the listener with that of the next probe', async () => {
    const { session, listener } = await startRecording();
    const nextListener = createListener();

    await session.playProbe(PROBE, nextListener);
    vi.advanceTimersByTime(100);

    expect(listener.onSamples).not.toHaveBeenCalled();
    expect(nextListener.onSamples).toHaveBeenCalledOnce();
  });

  it('reports one interruption and no samples after it', async () => {
    const { controls, listener } = await startRecording();

    controls.interruptAudio();
    controls.interruptAudio();
    vi.advanceTimersByTime(100);

    expect(listener.onInterruption).toHaveBeenCalledOnce();
    expect(listener.onSamples).not.toHaveBeenCalled();
  });

  it('makes no callback after close', async () => {
    const { controls, audio, session, listener } = await startRecording();

    session.close();
    vi.advanceTimersByTime(100);
    controls.interruptAudio();

    expect(audio.isSessionOpen()).toBe(false);
    expect(listener.onSamples).not.toHaveBeenCalled();
    expect(listener.onInterruption).not.toHaveBeenCalled();
  });

  it('rejects openSession without the permission', async () => {
    const audio = createFakeAudio(createDevControls({ microphonePermission: 'denied' }));

    await expect(audio.openSession()).rejects.toThrow('received denied');
  });
});

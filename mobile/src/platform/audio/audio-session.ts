import type { AudioStream } from 'expo-audio';
import type { AudioSession, RecordingListener } from '../services.ts';
import { startInterruptionMonitor, type InterruptionMonitor } from './interruption-monitor.ts';
import { createProbePlayer } from './probe-player.ts';

/** stream must be started. Closing the session calls releaseStream once. */
export function createAudioSession(stream: AudioStream, releaseStream: () => void): AudioSession {
  const sampleRateHz = stream.sampleRate;
  const player = createProbePlayer(sampleRateHz);
  let recording: { listener: RecordingListener; monitor: InterruptionMonitor } | undefined;
  /** Incremented to cancel a playProbe call that is still loading. */
  let latestRequestId = 0;
  let isClosed = false;

  // Both platforms allocate data anew for each buffer, so the listener may retain the view.
  const subscription = stream.addListener('audioStreamBuffer', ({ data }) => {
    recording?.monitor.reportBuffer();
    recording?.listener.onSamples(new Float32Array(data));
  });

  function stopRecording(): void {
    latestRequestId += 1;
    recording?.monitor.stop();
    recording = undefined;
  }

  return {
    sampleRateHz,
    async playProbe(probe, listener) {
      if (isClosed) return;
      stopRecording();
      const requestId = latestRequestId;
      await player.prepareProbe(probe);
      if (requestId !== latestRequestId) return;

      player.startPlayback();
      const monitor = startInterruptionMonitor(player.isStoppedBeforeEnd, () => {
        stopRecording();
        player.stopPlayback();
        listener.onInterruption();
      });
      recording = { listener, monitor };
    },
    close() {
      if (isClosed) return;
      isClosed = true;
      stopRecording();
      subscription.remove();
      try {
        player.release();
      } finally {
        releaseStream();
      }
    },
  };
}

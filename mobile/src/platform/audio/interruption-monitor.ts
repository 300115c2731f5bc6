const CHECK_INTERVAL_MS = 250;
/** 1.5 s, in which a running stream delivers 15 buffers. */
const STALL_CHECK_COUNT = 6;
/** The player gets 1 s to start. */
const PLAYBACK_START_CHECK_COUNT = 4;

export type InterruptionMonitor = { reportBuffer: () => void; stop: () => void };

/**
 * expo-audio emits no interruption event. A call stops the buffers on iOS; on Android it pauses
 * the player while the stream continues. The monitor counts checks instead of elapsed time, so a
 * blocked JavaScript thread is not reported as a stalled stream.
 */
export function startInterruptionMonitor(
  isPlaybackStopped: () => boolean,
  onInterruption: () => void,
): InterruptionMonitor {
  let checkCount = 0;
  let checkCountAtLastBuffer = 0;

  const intervalId = setInterval(() => {
    checkCount += 1;
    const isStalled = checkCount - checkCountAtLastBuffer >= STALL_CHECK_COUNT;
    if (isStalled || (checkCount >= PLAYBACK_START_CHECK_COUNT && isPlaybackStopped())) {
      clearInterval(intervalId);
      onInterruption();
    }
  }, CHECK_INTERVAL_MS);

  return {
    reportBuffer() {
      checkCountAtLastBuffer = checkCount;
    },
    stop: () => clearInterval(intervalId),
  };
}

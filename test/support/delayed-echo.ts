const LATENCY_S = 0.1;
const DIRECT_GAIN = 0.5;
const ECHO_GAIN = 0.2;

/** Returns a recorder that adds a delayed copy of the probe's first echoDurationS seconds. */
export function createDelayedEchoRecorder(delayS: number, echoDurationS = Infinity) {
  return (probe: Float32Array, sampleRateHz: number): Float32Array => {
    const directOffset = Math.round(LATENCY_S * sampleRateHz);
    const echoOffset = directOffset + Math.round(delayS * sampleRateHz);
    const recording = new Float32Array(echoOffset + probe.length);
    const echoSampleCount = echoDurationS * sampleRateHz;
    probe.forEach((sample, index) => {
      recording[directOffset + index] += DIRECT_GAIN * sample;
      if (index < echoSampleCount) recording[echoOffset + index] += ECHO_GAIN * sample;
    });
    return recording;
  };
}

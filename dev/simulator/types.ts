/** An obstruction above the water, such as a pitless adapter or a torque arrestor. */
export type Fitting = { depthM: number; lengthM: number; blockedAreaFraction: number };

export type Scenario = {
  label: string;
  /** The level before any drawdown; null when the bottom returns no echo. */
  levelM: number | null;
  /** A running pump lowers the level exponentially towards levelM + finalM. */
  drawdown?: { finalM: number; timeConstantS: number };
  /** The depth to enter in the app. It does not affect the recording. */
  totalDepthM: number;
  casingDiameterMm: number;
  airTempC: number;
  fittings: Fitting[];
  /** Time from the first recorded sample to the start of playback. */
  latencyS: number;
  /** Recorded amplitude of the direct sound, relative to the probe. */
  speakerGain: number;
  /** RMS of the white noise before clipping, as a fraction of full scale. */
  noiseRms: number;
  seed: number;
};

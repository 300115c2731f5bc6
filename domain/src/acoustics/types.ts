export type MeasurementSettings = {
  sampleRateHz: number;
  totalDepthM: number;
  airTempC: number;
  casingDiameterMm?: number;
  /** Multiplies the speed of sound. It comes from a tape check and defaults to 1. */
  soundSpeedFactor?: number;
};

export type FailureReason =
  | 'no_sound'
  | 'too_noisy'
  | 'no_water_echo'
  | 'water_too_close'
  | 'level_unsteady'
  | 'too_few_echoes';

/** The echo envelope for plotting: amplitudes[index] is in [0, 1] and lies at index * depthStepM. */
export type EchoTrace = { depthStepM: number; amplitudes: number[] };

/** A labelled peak of the trace. amplitude uses the scale of EchoTrace.amplitudes. */
export type Echo = { kind: 'water' | 'fitting' | 'repeat'; depthM: number; amplitude: number };

export type LevelReading = {
  levelM: number;
  spreadM: number;
  confidence: 'high' | 'medium' | 'low';
  /** The levels of the valid chirps. */
  chirpResultsM: number[];
  /** One entry per processed chirp, in order; null marks a chirp without a valid echo. */
  chirpLevelsM: (number | null)[];
};

type EchoPlotData = { trace: EchoTrace; echoes: Echo[] };

export type SuccessfulEstimate = LevelReading &
  EchoPlotData & {
    status: 'ok';
    /**
     * Empty unless the choice of echo is ambiguous. It then holds the two plausible readings, each
     * with at most medium confidence, and the estimate's own confidence is low.
     */
    candidates: LevelReading[];
  };

export type FailedEstimate = EchoPlotData & {
  status: 'failed';
  reason: FailureReason;
  /** The level that each processed chirp gives on its own; null marks a chirp without one. */
  chirpLevelsM: (number | null)[];
};

export type LevelEstimate = SuccessfulEstimate | FailedEstimate;

export type EstimatorProgress = {
  processedChirpCount: number;
  /** True once further samples cannot change the estimate, also for a silent recording. */
  isComplete: boolean;
};

export type LevelEstimator = {
  appendSamples: (samples: Float32Array) => EstimatorProgress;
  /** Provisional until the last chirp is processed, and always failed before the third. */
  getEstimate: () => LevelEstimate;
};

import type { FailureReason } from '@well/domain/acoustics';

export type MeterProblem = FailureReason | 'low_confidence' | 'interrupted' | 'error';

export const PROBLEM_TEXTS: Record<MeterProblem, { cause: string; advice: string }> = {
  no_sound: {
    cause: 'No sound heard',
    advice:
      'Turn the volume all the way up, disconnect headphones and Bluetooth speakers, and keep your fingers off the speaker and microphone.',
  },
  too_noisy: {
    cause: 'Too noisy',
    advice:
      'Noise covered the echo. Turn the volume up, shield the opening from wind, and stop engines nearby.',
  },
  no_water_echo: {
    cause: 'No water echo',
    advice:
      'Hold the phone right at the opening, and check the well’s depth and diameter. The well may also be dry, or foam may cover the water. A tape will tell.',
  },
  water_too_close: {
    cause: 'Water too close',
    advice:
      'The water or a blockage is within about an arm’s length of the top, too near to time an echo. Use a tape.',
  },
  level_unsteady: {
    cause: 'Level unsteady',
    advice:
      'The echo moved between the chirps. Hold the phone still, and wait for the level to settle.',
  },
  too_few_echoes: {
    cause: 'Too few clear echoes',
    advice:
      'At least 3 of the 5 chirps must give an echo. Hold the phone still over the opening until the last chirp.',
  },
  low_confidence: {
    cause: 'Unclear echo',
    advice: 'This reading was left out. Hold the phone still at the opening.',
  },
  interrupted: {
    cause: 'Interrupted',
    advice: 'A call or another app stopped the recording. Keep this screen open while measuring.',
  },
  error: {
    cause: 'The microphone or speaker did not start',
    advice: 'End any call, and close other apps that play or record sound.',
  },
};

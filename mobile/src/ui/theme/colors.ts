export const LIGHT_COLORS = {
  background: '#F3F6F7',
  surface: '#FFFFFF',
  surfaceVariant: '#E6EDF0',
  text: '#0B2230',
  textMuted: '#4C6370',
  border: '#D8E2E6',
  controlBorder: '#7A909B',
  switchThumb: '#FFFFFF',
  primary: '#08638F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF0F9',
  water: '#1E9BD7',
  ok: '#17694A',
  okContainer: '#DDF3E8',
  watch: '#855400',
  watchContainer: '#FFEFC9',
  warning: '#B3261E',
  warningContainer: '#FDE4E1',
  okFill: '#4DB586',
  watchFill: '#F0B23E',
  warningFill: '#E2685C',
  scrim: '#07161F99',
  shadow: '#0B223040',
  // Illustration colours.
  deepWater: '#0B6A9C',
  grass: '#8DBA82',
  soil: '#EBE2D0',
  aquifer: '#CDE5F0',
  casing: '#3F5866',
  silt: '#97733E',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#07161F',
  surface: '#102633',
  surfaceVariant: '#1A3646',
  text: '#EEF6F9',
  textMuted: '#9DB4C0',
  border: '#234152',
  controlBorder: '#5B7B8C',
  switchThumb: '#FFFFFF',
  primary: '#62C6F2',
  onPrimary: '#04202E',
  primaryContainer: '#123B50',
  water: '#3DB4EA',
  ok: '#78DCAE',
  okContainer: '#10382B',
  watch: '#FFCF6B',
  watchContainer: '#3C2E0C',
  warning: '#FFA69D',
  warningContainer: '#47201D',
  okFill: '#3FA578',
  watchFill: '#DDA435',
  warningFill: '#D9655A',
  scrim: '#000000B3',
  shadow: '#00000080',
  deepWater: '#14709F',
  grass: '#4C7A52',
  soil: '#3A382F',
  aquifer: '#1B4358',
  casing: '#A9C0CB',
  silt: '#B08A50',
};

/** The foreground and background colours of each state. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'surfaceVariant' },
  info: { foreground: 'primary', background: 'primaryContainer' },
  ok: { foreground: 'ok', background: 'okContainer' },
  watch: { foreground: 'watch', background: 'watchContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

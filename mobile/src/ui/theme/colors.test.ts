import { describe, expect, it } from 'vitest';
import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors.ts';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const TEXT_PAIRS = [
  ['onPrimary', 'primary'],
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    ['text', background],
    ...[background, ...SURFACES].map((surface) => [foreground, surface]),
  ]),
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('has a contrast of at least 4.5 for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACES)('has a contrast of at least 7 for readings on %s', (surface) => {
    expect(computeContrast(colors.text, colors[surface])).toBeGreaterThanOrEqual(7);
  });

  it('has a contrast of at least 3 for the outline of a control', () => {
    expect(computeContrast(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

// Writes the app's icons into mobile/assets. The mark is a drop with two echo arcs above the water.
import { join } from 'node:path';
import sharp from 'sharp';
import { DARK_COLORS, LIGHT_COLORS } from '../mobile/src/ui/theme/colors.ts';

const OUTPUT_DIRECTORY = join(import.meta.dirname, '../mobile/assets');
const DROP_PATH = 'M0-340C60-240 250-80 250 90a250 250 0 0 1-500 0C-250-80-60-240 0-340Z';
/** Android may crop an adaptive icon to a circle of 61 % of its width. */
const ADAPTIVE_SCALE = 0.72;
const WHITE = LIGHT_COLORS.onPrimary;

function renderMark(scale: number, dropColor: string, waterColor: string): string {
  return `<g transform="scale(${scale})">
    <mask id="drop" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <path d="${DROP_PATH}" fill="white" stroke="white" stroke-width="20" stroke-linejoin="round"/>
      <path d="M-56-84q56 44 112 0M-112 6q112 88 224 0" fill="none" stroke="black" stroke-width="40" stroke-linecap="round"/>
      <path d="M-300 150H300" stroke="black" stroke-width="28"/>
    </mask>
    <g mask="url(#drop)">
      <path d="M-300-400H300V150H-300Z" fill="${dropColor}"/>
      <path d="M-300 150H300V400H-300Z" fill="${waterColor}"/>
    </g>
  </g>`;
}

function rasterizeSvg(content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

const IMAGES = {
  // The App Store refuses an icon with an alpha channel.
  icon: rasterizeSvg(renderMark(1.05, WHITE, DARK_COLORS.primary)).flatten({
    background: LIGHT_COLORS.primary,
  }),
  'adaptive-icon': rasterizeSvg(renderMark(ADAPTIVE_SCALE, WHITE, DARK_COLORS.primary)),
  'monochrome-icon': rasterizeSvg(renderMark(ADAPTIVE_SCALE, WHITE, WHITE)),
  'notification-icon': rasterizeSvg(renderMark(1.35, WHITE, WHITE)).resize(96),
  'splash-light': rasterizeSvg(renderMark(1, LIGHT_COLORS.primary, LIGHT_COLORS.water)),
  'splash-dark': rasterizeSvg(renderMark(1, DARK_COLORS.text, DARK_COLORS.water)),
};

for (const [name, image] of Object.entries(IMAGES)) {
  await image.toFile(join(OUTPUT_DIRECTORY, `${name}.png`));
}

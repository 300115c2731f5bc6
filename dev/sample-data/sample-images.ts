import { range } from 'es-toolkit';
import type { PickedImage } from '../../mobile/src/platform/services.ts';

function drawGradient(id: string, direction: 'horizontal' | 'vertical', colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const end = direction === 'vertical' ? 'x2="0" y2="1"' : 'x2="1" y2="0"';
  return `<linearGradient id="${id}" ${end}>${stops.join('')}</linearGradient>`;
}

function drawRepeated(count: number, drawShape: (index: number) => string): string {
  return range(count).map(drawShape).join('');
}

function buildImage(width: number, height: number, shapes: string): PickedImage {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="sans-serif">${shapes}</svg>`;
  return { uri: `data:image/svg+xml,${encodeURIComponent(svg)}` };
}

const WELLHEAD = `
  ${drawGradient('sky', 'vertical', ['#7DBDE8', '#F1F4E4'])}
  ${drawGradient('grass', 'vertical', ['#9BC46C', '#3E7638'])}
  ${drawGradient('casing', 'horizontal', ['#1B5684', '#5FA8D8', '#246A9E', '#123D60'])}
  ${drawGradient('cap', 'horizontal', ['#8A979E', '#F0F4F5', '#A9B5BB', '#66747C'])}
  <rect width="1200" height="800" fill="url(#sky)"/>
  <circle cx="960" cy="350" r="80" fill="#FFF6D2"/>
  <path d="M0 620Q280 470 620 610T1200 560V820H0Z" fill="#8DB59A"/>
  <rect y="740" width="1200" height="860" fill="url(#grass)"/>
  ${drawRepeated(8, (index) => `<rect x="${30 + index * 160}" y="640" width="20" height="150" fill="#94724C"/>`)}
  <path d="M0 675H1200M0 730H1200" stroke="#AC8A60" stroke-width="14"/>
  <path d="M220 1170v50a380 120 0 0 0 760 0v-50Z" fill="#A19E93"/>
  <ellipse cx="600" cy="1170" rx="380" ry="120" fill="#D6D3C8"/>
  <path d="M720 860h70q50 0 50 50v260" fill="none" stroke="#48555C" stroke-width="34"/>
  <path d="M460 680v490a140 44 0 0 0 280 0V680Z" fill="url(#casing)"/>
  <path d="M435 620v80a165 50 0 0 0 330 0v-80Z" fill="url(#cap)"/>
  <ellipse cx="600" cy="620" rx="165" ry="50" fill="#E4EAEC"/>
  <rect x="520" y="880" width="160" height="90" rx="10" fill="#F7D560"/>
  <text x="600" y="943" font-size="50" font-weight="bold" text-anchor="middle" fill="#2B2B22">W-1</text>`;

const PLATE_LINES = [
  'Q 3.0 m³/h · H 62 m',
  '0.75 kW · 230 V · 50 Hz',
  '2850 rpm · IP68',
  'No. 2019-04417',
];

const PUMP_PLATE = `
  ${drawGradient('steel', 'vertical', ['#46535B', '#DDE5E9', '#93A1A9', '#364249'])}
  <rect width="1600" height="1200" fill="url(#steel)"/>
  <rect x="270" y="256" width="1080" height="720" rx="36" opacity="0.25"/>
  <rect x="260" y="240" width="1080" height="720" rx="36" fill="#F1F3F1"/>
  <rect x="260" y="330" width="1080" height="130" fill="#14527D"/>
  <text x="350" y="420" font-size="70" font-weight="bold" fill="#FFFFFF">SUBMERSIBLE PUMP</text>
  ${PLATE_LINES.map((line, index) => `<text x="350" y="${565 + index * 95}" font-size="60" fill="#22313A">${line}</text>`).join('')}
  ${drawRepeated(4, (index) => `<circle cx="${index % 2 === 0 ? 310 : 1290}" cy="${index < 2 ? 286 : 914}" r="18" fill="#7C8A92"/>`)}`;

const PRESSURE_GAUGE = `
  ${drawGradient('copper', 'vertical', ['#8A4B26', '#F0B183', '#B56A3A', '#6B3718'])}
  <rect width="1600" height="1200" fill="#DCCFB8"/>
  ${drawRepeated(8, (index) => `<rect x="${index * 200}" width="8" height="1200" fill="#C4B496"/>`)}
  <rect y="940" width="1600" height="140" fill="url(#copper)"/>
  <path d="M750 780h100v140h90v180H660V920h90Z" fill="#C9A247"/>
  <circle cx="800" cy="480" r="330" fill="#FCFCF8" stroke="#39464E" stroke-width="44"/>
  <path d="M695 298a210 210 0 0 1 210 0" fill="none" stroke="#4DB586" stroke-width="36"/>
  ${drawRepeated(25, (index) => `<path d="M800 190v${index % 4 === 0 ? 52 : 26}" stroke="#22313A" stroke-width="8" transform="rotate(${index * 11.25 - 135} 800 480)"/>`)}
  <path d="M784 530 800 230l16 300Z" fill="#C8372D" transform="rotate(14 800 480)"/>
  <circle cx="800" cy="480" r="28" fill="#22313A"/>
  <text x="800" y="670" font-size="56" text-anchor="middle" fill="#22313A">0–6 bar</text>`;

export const SAMPLE_IMAGES = [
  buildImage(1200, 1600, WELLHEAD),
  buildImage(1600, 1200, PUMP_PLATE),
  buildImage(1600, 1200, PRESSURE_GAUGE),
];

import {
  createDepthScale,
  CROSS_SECTION_SIZE,
  getSiltTopM,
  listMarkers,
  spreadLabelPositions,
  type DepthScale,
} from './layout.ts';
import type { CrossSection, CrossSectionStyle } from './types.ts';

const { width: WIDTH, height: HEIGHT } = CROSS_SECTION_SIZE;
const GROUND_WIDTH = 96;
const BORE = { left: 33, center: 48, right: 63, width: 30 };
const PUMP = { width: 13, height: 22 };
const LABEL_X = 110;

type Drawing = CrossSectionStyle & { section: CrossSection; getY: DepthScale };

function renderGround({ section, getY, colors }: Drawing): string {
  const groundY = getY(section.casingTopHeightM ?? 0) + 6;
  function renderLayer(topY: number, fill: string): string {
    const outline = `M0 ${topY}H${GROUND_WIDTH}V${HEIGHT - 10}q0 10 -10 10H10q-10 0 -10 -10Z`;
    return `<path d="${outline}" fill="${fill}"/>`;
  }
  const { waterLevelM } = section;
  return [
    renderLayer(groundY, colors.soil),
    waterLevelM === undefined
      ? ''
      : renderLayer(Math.max(groundY, getY(waterLevelM)), colors.aquifer),
    `<path d="M0 ${groundY}q0 -6 8 -6H${GROUND_WIDTH - 8}q8 0 8 6Z" fill="${colors.grass}"/>`,
  ].join('');
}

function renderPit({ section: { casingTopHeightM = 0 }, getY, colors }: Drawing): string {
  if (casingTopHeightM >= 0) return '';
  const topY = getY(casingTopHeightM) - 1;
  return `<rect x="${BORE.left - 10}" y="${topY}" width="${BORE.width + 20}" height="${getY(0) - topY + 4}" fill="${colors.surface}"/>`;
}

function renderBore({ section, getY, colors, gradientId }: Drawing): string {
  const bottomY = getY(section.totalDepthM);
  function renderFill(topM: number | undefined, fill: string): string {
    if (topM === undefined) return '';
    return `<rect x="${BORE.left}" y="${getY(topM)}" width="${BORE.width}" height="${bottomY - getY(topM)}" fill="${fill}"/>`;
  }
  return [
    `<defs><linearGradient id="${gradientId}" x1="0" y1="0" x2="0" y2="1">`,
    `<stop offset="0" stop-color="${colors.water}"/><stop offset="1" stop-color="${colors.deepWater}"/>`,
    '</linearGradient></defs>',
    renderFill(0, colors.surface),
    renderFill(section.waterLevelM, `url(#${gradientId})`),
    renderFill(getSiltTopM(section), colors.silt),
    `<path d="M${BORE.left} ${getY(0) - 3}V${bottomY}H${BORE.right}V${getY(0) - 3}" fill="none" stroke="${colors.casing}" stroke-width="3" stroke-linejoin="round"/>`,
  ].join('');
}

function renderScreenSlots({ section, getY, colors }: Drawing): string {
  if (section.screenTopM === undefined) return '';
  const slots = `${getY(section.screenTopM)}V${getY(section.screenBottomM ?? section.totalDepthM)}`;
  return `<path d="M${BORE.left} ${slots}M${BORE.right} ${slots}" stroke="${colors.aquifer}" stroke-width="3.5" stroke-dasharray="2 2.5"/>`;
}

function renderPump({ section, getY, colors }: Drawing): string {
  if (section.pumpIntakeM === undefined) return '';
  const topY = Math.max(10, getY(section.pumpIntakeM) - PUMP.height);
  return [
    `<path d="M${BORE.center} ${topY}V10q0 -7 7 -7H78" fill="none" stroke="${colors.textMuted}" stroke-width="2.5" stroke-linecap="round"/>`,
    `<rect x="${BORE.center - PUMP.width / 2}" y="${topY}" width="${PUMP.width}" height="${getY(section.pumpIntakeM) - topY}" rx="4" fill="${colors.text}"/>`,
  ].join('');
}

function renderLabels({ section, getY, colors, fontAttributes, formatDepth }: Drawing): string {
  const markers = listMarkers(section);
  const labelYs = spreadLabelPositions(markers.map(({ depthM }) => getY(depthM)));
  return markers
    .flatMap(({ name, depthM, color }, index) => {
      const y = labelYs[index] ?? getY(depthM);
      return [
        `<path d="M${BORE.right + 3} ${getY(depthM)}H${GROUND_WIDTH}L${LABEL_X - 4} ${y}" fill="none" stroke="${colors[color]}" stroke-dasharray="2 2"/>`,
        `<text x="${LABEL_X}" y="${y - 3}" font-size="12" ${fontAttributes.name} fill="${colors[color]}">${name}</text>`,
        `<text x="${LABEL_X}" y="${y + 11}" font-size="12" ${fontAttributes.value} fill="${colors.textMuted}">${formatDepth(depthM)}</text>`,
      ];
    })
    .join('');
}

/** Draws the well with its depths to scale. SVG markup serves both the screens and HTML. */
export function renderCrossSectionSvg(section: CrossSection, style: CrossSectionStyle): string {
  const drawing = { ...style, section, getY: createDepthScale(section) };
  const layers = [renderGround, renderPit, renderBore, renderScreenSlots, renderPump, renderLabels];
  const content = layers.map((renderLayer) => renderLayer(drawing)).join('');
  return `<svg viewBox="0 0 ${WIDTH} ${HEIGHT}">${content}</svg>`;
}

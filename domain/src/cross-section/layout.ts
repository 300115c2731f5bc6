import { clampToRange } from '../records/index.ts';
import type { CrossSection, CrossSectionColors } from './types.ts';

export const CROSS_SECTION_SIZE = { width: 168, height: 236 };

const TOP_Y = 18;
const BOTTOM_Y = 224;
const LABEL_HEIGHT = 32;
/** A smaller loss of depth is within the error of a tape. */
const MIN_SILT_THICKNESS_M = 0.1;

export type DepthScale = (depthM: number) => number;
export type Marker = { name: string; depthM: number; color: keyof CrossSectionColors };

/** Maps a depth below the casing top to y. The ground above a pit has a negative depth. */
export function createDepthScale({ totalDepthM, casingTopHeightM = 0 }: CrossSection): DepthScale {
  const range = { min: Math.min(0, casingTopHeightM), max: totalDepthM };
  const pixelsPerM = (BOTTOM_Y - TOP_Y) / (range.max - range.min);
  return (depthM) => TOP_Y + (clampToRange(depthM, range) - range.min) * pixelsPerM;
}

export function getSiltTopM({ totalDepthM, measuredDepthM }: CrossSection): number | undefined {
  if (measuredDepthM === undefined) return undefined;
  return totalDepthM - measuredDepthM > MIN_SILT_THICKNESS_M ? measuredDepthM : undefined;
}

/** Returns the labelled depths from top to bottom. */
export function listMarkers(section: CrossSection): Marker[] {
  const { waterLevelM, pumpIntakeM, totalDepthM } = section;
  const siltTopM = getSiltTopM(section);
  const markers: Marker[] = [];
  if (waterLevelM !== undefined) {
    markers.push({ name: 'Water', depthM: waterLevelM, color: 'primary' });
  }
  if (pumpIntakeM !== undefined) {
    markers.push({ name: 'Pump', depthM: pumpIntakeM, color: 'textMuted' });
  }
  markers.push(
    siltTopM === undefined
      ? { name: 'Bottom', depthM: totalDepthM, color: 'textMuted' }
      : { name: 'Silt', depthM: siltTopM, color: 'watch' },
  );
  return markers.sort((first, second) => first.depthM - second.depthM);
}

/** Moves ascending label positions apart, so that they neither overlap nor leave the picture. */
export function spreadLabelPositions(targetYs: number[]): number[] {
  const lastY = CROSS_SECTION_SIZE.height - LABEL_HEIGHT / 2;
  const positions: number[] = [];
  for (const [index, targetY] of targetYs.entries()) {
    const min = (positions.at(-1) ?? -LABEL_HEIGHT / 2) + LABEL_HEIGHT;
    const max = lastY - (targetYs.length - 1 - index) * LABEL_HEIGHT;
    positions.push(clampToRange(targetY, { min, max }));
  }
  return positions;
}

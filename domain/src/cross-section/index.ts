export { getCrossSection } from './get-cross-section.ts';
export { CROSS_SECTION_SIZE, listMarkers } from './layout.ts';
export { renderCrossSectionSvg } from './render-svg.ts';
export type { CrossSection } from './types.ts';

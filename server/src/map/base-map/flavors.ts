import { DARK, LIGHT, type Flavor } from '@protomaps/basemaps';

type Palette = Record<'land' | 'water' | 'vegetation' | 'road' | 'building' | 'boundary', string>;

function createFlavor(base: Flavor, palette: Palette): Flavor {
  const { land, water, vegetation, road, building, boundary } = palette;
  return {
    ...base,
    background: land,
    earth: land,
    water,
    park_a: vegetation,
    park_b: vegetation,
    wood_a: vegetation,
    wood_b: vegetation,
    scrub_a: vegetation,
    scrub_b: vegetation,
    minor_a: road,
    minor_b: road,
    link: road,
    major: road,
    highway: road,
    buildings: building,
    boundaries: boundary,
  };
}

/** The colours are muted, so that the cells' trend colours dominate. */
export const FLAVORS = {
  light: createFlavor(LIGHT, {
    land: '#EAEFE6',
    water: '#B9DCEE',
    vegetation: '#D8E7D0',
    road: '#FFFFFF',
    building: '#D9DED6',
    boundary: '#9DB4C0',
  }),
  dark: createFlavor(DARK, {
    land: '#14252C',
    water: '#0C3A54',
    vegetation: '#17322D',
    road: '#2E4552',
    building: '#1E323B',
    boundary: '#4C6370',
  }),
};

import { expect, it } from 'vitest';
import { computeWaterAbovePump, findGeometryError } from './well-geometry.ts';

it.each([
  ['pumpIntakeM', { pumpIntakeM: 40 }, undefined],
  ['pumpIntakeM', { pumpIntakeM: 40.1 }, 'below_bottom'],
  ['screenBottomM', { screenTopM: 32, screenBottomM: 38 }, undefined],
  ['screenBottomM', { screenTopM: 32, screenBottomM: 32 }, 'above_screen_top'],
  ['screenBottomM', { screenTopM: 32 }, undefined],
  ['passportDynamicLevelM', { passportStaticLevelM: 9, passportDynamicLevelM: 9 }, undefined],
  [
    'passportDynamicLevelM',
    { passportStaticLevelM: 9, passportDynamicLevelM: 0 },
    'above_static_level',
  ],
])('checks %s in a 40 m well with %j: %s', (field, depths, expected) => {
  expect(findGeometryError(field, { totalDepthM: 40, ...depths })).toBe(expected);
});

it('computes the height and volume of the water above the pump', () => {
  const water = computeWaterAbovePump({ pumpIntakeM: 30, casingDiameterMm: 150 }, 20);

  expect(water).toEqual({ heightM: 10, volumeL: expect.closeTo(176.7, 1) });
});

it('returns a negative height and no volume when the water is below the pump', () => {
  const water = computeWaterAbovePump({ pumpIntakeM: 30, casingDiameterMm: 150 }, 31);

  expect(water).toEqual({ heightM: -1 });
});

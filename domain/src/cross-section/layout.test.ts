import { expect, it } from 'vitest';
import { createDepthScale, listMarkers, spreadLabelPositions } from './layout.ts';

it('draws half the depth at half the height of the well', () => {
  const getY = createDepthScale({ totalDepthM: 40 });

  expect(getY(20)).toBeCloseTo((getY(0) + getY(40)) / 2);
});

it('draws a level below the bottom at the bottom', () => {
  const getY = createDepthScale({ totalDepthM: 40 });

  expect(getY(55)).toBe(getY(40));
});

it.each([
  [37.5, 'Silt'],
  [39.95, 'Bottom'],
])('labels a measured depth of %d m in a 40 m well as %s', (measuredDepthM, expected) => {
  expect(listMarkers({ totalDepthM: 40, measuredDepthM })).toMatchObject([{ name: expected }]);
});

it('moves coinciding labels apart without leaving the picture', () => {
  expect(spreadLabelPositions([224, 224, 224])).toEqual([156, 188, 220]);
});

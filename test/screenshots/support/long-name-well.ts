/** The longest allowed name, with three-digit depths. */
export const LONG_NAME_WELL = {
  name: 'Upper pasture irrigation borehole beside the old windmill 12',
  clientLabel: 'Hallworth & Daughters Agricultural Cooperative',
  totalDepthM: 280,
  casingDiameterMm: 200,
  pumpIntakeM: 240,
};

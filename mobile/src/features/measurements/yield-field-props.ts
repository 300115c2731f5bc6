import { LIMITS } from '@well/domain/records';

/** The FormNumberField props of each input of a container test. */
export const YIELD_FIELD_PROPS = {
  containerL: {
    name: 'containerL',
    label: 'Container',
    quantity: 'volume',
    range: LIMITS.containerL,
    requiredMessage: 'Enter how much the container holds.',
  },
  fillTimeS: {
    name: 'fillTimeS',
    label: 'Time to fill',
    quantity: 'seconds',
    range: LIMITS.fillTimeS,
    requiredMessage: 'Enter how long it took to fill.',
  },
  valueM: {
    name: 'valueM',
    label: 'Dynamic level',
    quantity: 'length',
    range: LIMITS.levelM,
    hint: 'Optional. Depth to water, pump on.',
  },
  pumpRunMin: {
    name: 'pumpRunMin',
    label: 'Pump run time',
    quantity: 'minutes',
    range: LIMITS.pumpRunMin,
    hint: 'Optional',
  },
} as const;

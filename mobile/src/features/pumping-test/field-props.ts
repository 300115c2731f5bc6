import { LIMITS } from '@well/domain/records';

export const FLOW_FIELD_PROPS = {
  name: 'flowM3h',
  label: 'Flow rate',
  quantity: 'flow',
  range: LIMITS.expectedFlowM3h,
  requiredMessage: 'Enter how much the pump delivers.',
} as const;

export const METHOD_FIELD_PROPS = {
  label: 'Take readings',
  options: [
    { value: 'acoustic', label: 'By sound' },
    { value: 'manual', label: 'By tape' },
  ],
} as const;

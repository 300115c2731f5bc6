import type { ServiceEventKind } from '@well/domain/records';

export const SERVICE_EVENT_LABELS: Record<ServiceEventKind, string> = {
  cleaning: 'Cleaning',
  pump_replacement: 'Pump replacement',
  casing_inspection: 'Casing inspection',
  casing_repair: 'Casing repair',
  deepening: 'Deepening',
  baseline_reset: 'New baseline',
};

import type { ServiceEventKind } from '../records/index.ts';

export const SERVICE_EVENT_LABELS: Record<ServiceEventKind, string> = {
  cleaning: 'Cleaning',
  pump_replacement: 'Pump replacement',
  casing_inspection: 'Casing inspection',
  casing_repair: 'Casing repair',
  deepening: 'Deepening',
  baseline_reset: 'New baseline',
};

/** What each kind of event means for the diagnoses. */
export const SERVICE_EVENT_HINTS: Record<ServiceEventKind, string> = {
  cleaning: 'Measure the depth and the yield afterwards to see what the cleaning achieved.',
  pump_replacement:
    'The pump check starts afresh. Edit the well if the new pump has another flow or depth.',
  casing_inspection: 'This clears an earlier casing leak warning.',
  casing_repair: 'This clears an earlier casing leak warning.',
  deepening:
    'All diagnoses start afresh, without earlier readings or the passport’s levels and yield.',
  baseline_reset:
    'Accept the well’s state as its new normal. Diagnoses then ignore earlier readings and the passport’s levels and yield.',
};

import type { ReminderInterval } from '@well/domain/reminders';
import { formatLocalTimestamp } from '@well/domain/records';
import type { Formatter } from '@well/domain/units';

export const INTERVAL_LABELS: Record<ReminderInterval, string> = {
  monthly: 'Monthly',
  quarterly: 'Quarterly',
};

export function formatReminderDate(time: Date, formatter: Formatter): string {
  return formatter.formatDate(formatLocalTimestamp(time));
}

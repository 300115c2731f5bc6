import type { Formatter } from '@well/domain/units';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useState } from 'react';
import { Card } from '../../ui/card.tsx';
import { LinkRow } from '../../ui/list-row.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import type { WellLog } from '../wells/well-loader.tsx';
import { ReminderSheet } from './reminder-sheet.tsx';
import { formatReminderDate, INTERVAL_LABELS } from './reminder-text.ts';
import { useWellReminder, type WellReminder } from './use-well-reminder.ts';

function describeReminder(reminder: WellReminder, formatter: Formatter): string {
  const { isLoading, interval, nextTime, needsPermission } = reminder;
  if (isLoading) return 'Loading…';
  if (!interval || !nextTime) return 'Off';
  if (needsPermission) return 'Paused · Notifications are off';
  return `${INTERVAL_LABELS[interval]} · Next on ${formatReminderDate(nextTime, formatter)}`;
}

export function ReminderCard({ log }: { log: WellLog }) {
  const formatter = useFormatter();
  const reminder = useWellReminder(log);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card isList style={{ marginTop: SPACING.md }}>
      <LinkRow
        icon={reminder.needsPermission ? BellOff : Bell}
        tone={reminder.needsPermission ? 'watch' : undefined}
        title="Remind me to measure"
        description={describeReminder(reminder, formatter)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReminderSheet reminder={reminder} onDismiss={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

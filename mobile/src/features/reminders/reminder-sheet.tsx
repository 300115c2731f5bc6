import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { OpenSettingsButton } from '../common/open-settings-button.tsx';
import { WriteErrorNotice } from '../common/write-error-notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatReminderDate, INTERVAL_LABELS } from './reminder-text.ts';
import type { WellReminder } from './use-well-reminder.ts';

const INTERVAL_OPTIONS = [
  { value: undefined, label: 'Off' },
  { value: 'monthly', label: INTERVAL_LABELS.monthly },
  { value: 'quarterly', label: INTERVAL_LABELS.quarterly },
] as const;

function ReminderStatus({ reminder }: { reminder: WellReminder }) {
  const formatter = useFormatter();
  const { interval, nextTime, needsPermission, isPermissionBlocked, saveAction } = reminder;
  if (saveAction.hasFailed) return <WriteErrorNotice />;
  if (!nextTime) return <Notice tone="neutral" icon={BellOff} message="No reminder is set." />;
  if (!needsPermission) {
    const message = `Next on ${formatReminderDate(nextTime, formatter)}.`;
    return <Notice tone="ok" icon={Bell} message={message} />;
  }
  return (
    <>
      <Notice
        tone="watch"
        icon={BellOff}
        title="Notifications are off"
        message="Your choice is saved. The reminder starts once you allow notifications for this app."
      />
      {isPermissionBlocked ? (
        <OpenSettingsButton variant="primary" />
      ) : (
        <Button label="Allow notifications" onPress={() => saveAction.startAction(interval)} />
      )}
    </>
  );
}

type ReminderSheetProps = { reminder: WellReminder; onDismiss: () => void };

export function ReminderSheet({ reminder, onDismiss }: ReminderSheetProps) {
  return (
    <Sheet title="Remind me to measure" onDismiss={onDismiss}>
      <Text color="textMuted">
        Regular readings show a problem early. This phone counts from the well’s last measurement,
        and reminds you again until you measure.
      </Text>
      <SegmentedControl
        label="How often"
        options={INTERVAL_OPTIONS}
        value={reminder.interval}
        onChange={reminder.saveAction.startAction}
      />
      <ReminderStatus reminder={reminder} />
      <Button
        variant={reminder.needsPermission ? 'secondary' : 'primary'}
        label="Done"
        onPress={onDismiss}
      />
    </Sheet>
  );
}

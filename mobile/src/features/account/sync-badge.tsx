import { useRouter } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { Badge } from '../../ui/badge.tsx';
import { MIN_TOUCH_TARGET_SIZE } from '../../ui/theme/metrics.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useIsOnline } from '../common/use-is-online.ts';
import { useAccount, useSyncStatus } from './account-context.ts';
import { describeSyncStatus } from './sync-text.ts';

export function SyncBadge() {
  const router = useRouter();
  const isOnline = useIsOnline();
  const status = useSyncStatus();
  const { session } = useAccount();
  if (!status) return isOnline ? null : <Badge tone="neutral" icon={CloudOff} label="Offline" />;

  const { tone, icon, label } = describeSyncStatus(status, session);
  return (
    <Touchable
      label={`Sync status: ${label}`}
      onPress={() => router.navigate('/settings')}
      style={{ minHeight: MIN_TOUCH_TARGET_SIZE, justifyContent: 'center', flexShrink: 1 }}
    >
      <Badge tone={tone} icon={icon} label={label} />
    </Touchable>
  );
}

export function PendingBadge() {
  return <Badge tone="neutral" icon={CloudUpload} label="Pending" />;
}

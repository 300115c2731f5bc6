import { formatCount } from '@well/domain/text';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { Session } from '../../sync/session/session-store.ts';
import type { SyncStatus } from '../../sync/types.ts';
import type { Tone } from '../../ui/theme/colors.ts';

type SyncText = { tone: Tone; icon: LucideIcon; label: string; message: string };

export function countUnsyncedChanges({ pendingIds, rejectedRecords }: SyncStatus): number {
  return new Set([...pendingIds, ...rejectedRecords.map(({ id }) => id)]).size;
}

export function describeSyncStatus(status: SyncStatus, session: Session): SyncText {
  const count = countUnsyncedChanges(status);
  const localText = count === 0 ? '' : `${formatCount(count, 'change')} saved only on this phone. `;

  if (session.type === 'account' && !session.tokens) {
    return {
      tone: 'watch',
      icon: CloudAlert,
      label: 'Sign-in expired',
      message: `${localText}Sign in again to sync.`,
    };
  }
  if (status.rejectedRecords.length > 0 || status.orphanedWells.length > 0) {
    return {
      tone: 'warning',
      icon: CloudAlert,
      label: 'Not synced',
      message: `${localText}Some entries need your attention.`,
    };
  }
  if (status.activity === 'offline') {
    return {
      tone: 'neutral',
      icon: CloudOff,
      label: 'Offline',
      message: `${localText}Sync continues when you are back online.`,
    };
  }
  if (status.activity === 'syncing') {
    return { tone: 'neutral', icon: RefreshCw, label: 'Syncing', message: 'You can keep working.' };
  }
  if ([...status.failedUploads.values()].includes('quota_exceeded')) {
    return {
      tone: 'watch',
      icon: CloudAlert,
      label: 'Storage full',
      message: `${localText}Your account has no room for more photos.`,
    };
  }
  if (status.activity === 'failed') {
    return {
      tone: 'watch',
      icon: CloudAlert,
      label: 'Sync failed',
      message: `${localText}The app will try again by itself.`,
    };
  }
  return count > 0
    ? { tone: 'neutral', icon: CloudUpload, label: `${count} pending`, message: localText.trim() }
    : {
        tone: 'neutral',
        icon: CloudCheck,
        label: 'Synced',
        message: 'Everything on this phone is saved to your account.',
      };
}

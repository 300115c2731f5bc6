import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncStatus } from '../../sync/types.ts';

/** Returns the badge of a photo that has not reached the server. */
export function getUploadBadge(photoId: string, status: SyncStatus | undefined) {
  const failure = status?.failedUploads.get(photoId);
  if (failure) {
    const label = failure === 'quota_exceeded' ? 'Storage full' : 'Upload failed';
    return { tone: 'warning', icon: CloudAlert, label } as const;
  }
  if (!status?.pendingIds.has(photoId)) return undefined;
  const label = status.activity === 'syncing' ? 'Uploading' : 'Pending';
  return { tone: 'neutral', icon: CloudUpload, label } as const;
}

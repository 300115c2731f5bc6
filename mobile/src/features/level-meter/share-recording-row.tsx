import { encodeRecording } from '@well/domain/recordings';
import Share2 from 'lucide-react-native/icons/share-2';
import { useServices } from '../../platform/services-context.ts';
import { LinkRow } from '../../ui/list-row.tsx';
import { useAsyncAction } from '../common/use-async-action.ts';
import { concatenateBuffers } from './level-recorder.ts';
import type { FinishedState } from './meter-states.ts';

export function ShareRecordingRow({ state: { recording, takenAt } }: { state: FinishedState }) {
  const { shareFile } = useServices();
  const shareAction = useAsyncAction(() =>
    shareFile({
      name: `well-echo-${takenAt.slice(0, 19).replace(/[T:]/g, '-')}.wav`,
      mimeType: 'audio/wav',
      content: encodeRecording(concatenateBuffers(recording.buffers), recording.settings),
    }),
  );
  return (
    <LinkRow
      icon={Share2}
      tone={shareAction.hasFailed ? 'warning' : 'info'}
      title="Share recording"
      description={
        shareAction.hasFailed
          ? 'Could not share it. Check free storage and try again.'
          : 'The sound, including any voices, and the meter’s settings'
      }
      onPress={shareAction.startAction}
    />
  );
}

import MicOff from 'lucide-react-native/icons/mic-off';
import { Button } from '../../ui/button.tsx';
import { MessageState } from '../../ui/message-state.tsx';
import { OpenSettingsButton } from '../common/open-settings-button.tsx';
import type { MeterController } from './meter-controller.ts';
import { ManualEntryButton } from './meter-controls.tsx';
import { MeterFrame } from './meter-frame.tsx';

type PermissionDeniedViewProps = {
  meter: MeterController;
  canAskAgain: boolean;
};

export function PermissionDeniedView({ meter, canAskAgain }: PermissionDeniedViewProps) {
  return (
    <MeterFrame
      meter={meter}
      footer={
        <>
          <ManualEntryButton meter={meter} />
          <OpenSettingsButton variant="primary" />
        </>
      }
    >
      <MessageState
        icon={MicOff}
        title="Microphone access is off"
        message="The meter needs the microphone to hear the echo from the water. It listens only while measuring. Allow access, or enter a level from a tape."
      >
        {canAskAgain && (
          <Button variant="text" label="Ask again" onPress={meter.requestPermission} />
        )}
      </MessageState>
    </MeterFrame>
  );
}

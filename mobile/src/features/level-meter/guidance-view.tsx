import Activity from 'lucide-react-native/icons/activity';
import Mic from 'lucide-react-native/icons/mic';
import { useWatch } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { FormNumberField } from '../forms/form-number-field.tsx';
import { GuidanceCard } from './guidance-card.tsx';
import type { MeterController } from './meter-controller.ts';
import { LevelKindControl, ManualEntryButton } from './meter-controls.tsx';
import { AIR_TEMP_FIELD_PROPS } from './meter-form.ts';
import { MeterFrame } from './meter-frame.tsx';
import { TapeCorrectionNotice } from './tape-correction-notice.tsx';
import { WellSizeFields } from './well-size-fields.tsx';

const KIND_HINTS = {
  static_level: 'Keep the pump off while you measure.',
  dynamic_level: 'Keep the pump running while you measure.',
};

type GuidanceViewProps = { meter: MeterController; needsPermission: boolean };

export function GuidanceView({ meter, needsPermission }: GuidanceViewProps) {
  const { control, log } = meter;
  const [kind, airTempC] = useWatch({ control, name: ['kind', 'airTempC'] });
  return (
    <MeterFrame
      meter={meter}
      footer={
        <>
          <Row wrap gap="sm">
            {!meter.isEmbedded && (
              <Button
                grow
                variant="secondary"
                icon={Activity}
                label="Track live"
                onPress={meter.startTracking}
              />
            )}
            <ManualEntryButton meter={meter} />
          </Row>
          <Button label="Measure" onPress={meter.startMeasurement} />
        </>
      }
    >
      {meter.isEmbedded ? (
        <Notice tone="info" message={KIND_HINTS[kind]} />
      ) : (
        <LevelKindControl meter={meter} />
      )}
      {needsPermission && (
        <Notice
          tone="info"
          icon={Mic}
          message="Your phone will ask for the microphone, to hear the echoes. The sound stays on this phone."
        />
      )}
      <WellSizeFields meter={meter} />
      <FormNumberField control={control} {...AIR_TEMP_FIELD_PROPS} />
      {log && <TapeCorrectionNotice well={log.well} airTempC={airTempC} />}
      <GuidanceCard />
    </MeterFrame>
  );
}

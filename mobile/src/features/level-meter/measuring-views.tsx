import { CHIRP_COUNT, type LevelEstimate } from '@well/domain/acoustics';
import { useWatch } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { FadeIn } from '../../ui/fade-in.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { EchoCard } from './echo-card.tsx';
import type { MeterController } from './meter-controller.ts';
import { MeterFrame } from './meter-frame.tsx';
import { PhoneOverWell } from './phone-over-well.tsx';

function CancelButton({ meter }: { meter: MeterController }) {
  return <Button variant="secondary" label="Cancel" onPress={meter.stopRecording} />;
}

export function CountdownView({
  meter,
  remainingS,
}: {
  meter: MeterController;
  remainingS: number;
}) {
  return (
    <MeterFrame meter={meter} footer={<CancelButton meter={meter} />}>
      <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
        <PhoneOverWell />
        <Column aria-live="polite">
          <FadeIn key={remainingS}>
            <Text variant="display">{remainingS}</Text>
          </FadeIn>
        </Column>
        <Text variant="subheading" align="center">
          Move the phone over the opening
        </Text>
      </Column>
    </MeterFrame>
  );
}

/** Has no live region: a screen reader's voice would be recorded as noise. */
export function ProgressView({
  meter,
  estimate,
}: {
  meter: MeterController;
  estimate?: LevelEstimate;
}) {
  const totalDepthM = useWatch({ control: meter.control, name: 'totalDepthM' });
  const flatTrace = { depthStepM: totalDepthM ?? 1, amplitudes: [0, 0] };
  const chirpLevelsM = estimate?.chirpLevelsM ?? [];
  return (
    <MeterFrame meter={meter} footer={<CancelButton meter={meter} />}>
      <Column gap="sm" align="center" justify="center" style={{ flexGrow: 1 }}>
        <PhoneOverWell isAnimated />
        <Text role="heading" variant="heading">
          Listening…
        </Text>
        <Text color="textMuted" align="center">
          Chirp {Math.min(CHIRP_COUNT, chirpLevelsM.length + 1)} of {CHIRP_COUNT}. Hold still and
          keep quiet.
        </Text>
      </Column>
      <EchoCard
        trace={estimate?.trace.amplitudes.length ? estimate.trace : flatTrace}
        echoes={[]}
        chirpLevelsM={chirpLevelsM}
      />
    </MeterFrame>
  );
}

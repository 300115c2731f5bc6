import type { Measurement } from '@well/domain/records';
import { describeTapeCorrection } from '@well/domain/text';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import { Notice } from '../../ui/notice.tsx';
import { useFormatter } from '../preferences/preferences-provider.tsx';

export function AcousticOriginNotice({ measurement }: { measurement: Measurement }) {
  const formatter = useFormatter();
  const { confidence, spreadM, airTempC, soundSpeedFactor } = measurement;
  const sentences = [
    spreadM !== undefined && `Spread ${formatter.formatQuantity(spreadM, 'length')}.`,
    airTempC !== undefined &&
      `Air in well ${formatter.formatShortQuantity(airTempC, 'temperature')}.`,
    soundSpeedFactor !== undefined && `${describeTapeCorrection(soundSpeedFactor, formatter)}.`,
    'If you change the level, it counts as entered by hand.',
  ];
  return (
    <Notice
      tone="info"
      icon={AudioWaveform}
      title={`Measured by sound, ${confidence} confidence`}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

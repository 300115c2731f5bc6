import type { Measurement } from '@well/domain/records';
import {
  describeMethod,
  formatMeasurementValue,
  MEASUREMENT_KIND_LABELS,
  listQualifiers,
} from '@well/domain/text';
import { useRouter } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Ruler from 'lucide-react-native/icons/ruler';
import Timer from 'lucide-react-native/icons/timer';
import { useServices } from '../../platform/services-context.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { LogRow } from './log-row.tsx';

const KIND_ICONS = {
  static_level: Ruler,
  dynamic_level: Ruler,
  depth: ArrowDownToLine,
  yield: Timer,
};

export function MeasurementRow({ measurement }: { measurement: Measurement }) {
  const router = useRouter();
  const formatter = useFormatter();
  const { id, wellId, kind, method, takenAt } = measurement;
  const dateText = formatter.formatRecentDate(takenAt, useServices().getCurrentTime());
  return (
    <LogRow
      recordId={id}
      icon={method === 'acoustic' ? AudioWaveform : KIND_ICONS[kind]}
      title={MEASUREMENT_KIND_LABELS[kind]}
      description={`${dateText} · ${describeMethod(measurement, formatter)}`}
      figure={formatMeasurementValue(measurement, formatter)}
      qualifiers={listQualifiers(measurement)}
      note={measurement.note}
      onPress={() => router.navigate(`/wells/${wellId}/measurements/${id}`)}
    />
  );
}

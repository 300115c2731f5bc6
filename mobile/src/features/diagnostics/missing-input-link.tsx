import type { MissingInput } from '@well/domain/diagnostics';
import { useRouter } from 'expo-router';
import { Button } from '../../ui/button.tsx';

const LINKS: Record<MissingInput, { label: string; path: string }> = {
  depth: { label: 'Add a depth measurement', path: 'measurements/new?kind=depth' },
  static_level: { label: 'Measure the static level', path: 'level-meter' },
  dynamic_level: { label: 'Measure yield and dynamic level', path: 'yield-calculator' },
  yield: { label: 'Measure the yield', path: 'yield-calculator' },
  pumpIntakeM: { label: 'Add the pump’s intake depth', path: 'edit?field=pumpIntakeM' },
  pumpRatedFlowM3h: { label: 'Add the pump’s rated flow', path: 'edit?field=pumpRatedFlowM3h' },
};

export function MissingInputLink({ wellId, input }: { wellId: string; input: MissingInput }) {
  const router = useRouter();
  const { label, path } = LINKS[input];
  return (
    <Button
      variant="secondary"
      label={label}
      onPress={() => router.navigate(`/wells/${wellId}/${path}`)}
    />
  );
}

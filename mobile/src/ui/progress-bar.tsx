import { View } from 'react-native';
import { RADII } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

const BAR_STYLE = { height: 6, borderRadius: RADII.pill };

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const colors = useColors();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR_STYLE, { backgroundColor: colors.border }]}
    >
      <View style={[BAR_STYLE, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

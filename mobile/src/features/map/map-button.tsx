import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { MIN_TOUCH_TARGET_SIZE, RADII } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { Touchable } from '../../ui/touchable.tsx';

type MapButtonProps = { label: string; icon: LucideIcon; isBusy?: boolean; onPress: () => void };

export function MapButton({ label, icon, isBusy = false, onPress }: MapButtonProps) {
  const colors = useColors();
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={{
        width: MIN_TOUCH_TARGET_SIZE,
        height: MIN_TOUCH_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.button,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
        boxShadow: `0 1px 4px ${colors.shadow}`,
      }}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon icon={icon} size={22} color="primary" />
      )}
    </Touchable>
  );
}

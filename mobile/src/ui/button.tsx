import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { TONES } from './theme/colors.ts';
import { MAIN_ACTION_HEIGHT, MIN_TOUCH_TARGET_SIZE, RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { Touchable } from './touchable.tsx';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: TONES.info,
  destructive: TONES.warning,
  text: { foreground: 'primary', background: undefined },
} as const;

type ButtonProps = {
  label: string;
  /** The button is disabled while this is undefined. */
  onPress: (() => void) | undefined;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** Shares the free width of a Row. */
  grow?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  grow = false,
}: ButtonProps) {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={!onPress || isBusy}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        {
          flexGrow: grow ? 1 : 0,
          paddingHorizontal: background && !grow ? SPACING.lg : SPACING.xs,
          minHeight: isPrimary ? MAIN_ACTION_HEIGHT : MIN_TOUCH_TARGET_SIZE,
          backgroundColor: background && colors[background],
        },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon icon={icon} color={foreground} />}
      <Text variant={isPrimary && !grow ? 'subheading' : 'label'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = { label: string; icon: LucideIcon; onPress: () => void };

export function IconButton({ label, icon, onPress }: IconButtonProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.iconButton}>
      <Icon icon={icon} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  iconButton: {
    width: MIN_TOUCH_TARGET_SIZE,
    height: MIN_TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

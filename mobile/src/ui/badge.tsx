import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { TONES, type Tone } from './theme/colors.ts';
import { RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { TONE_ICONS } from './tone-icons.ts';

type BadgeProps = { tone: Tone; label: string; icon?: LucideIcon };

/** Shows a state as an icon, a word and a colour together. */
export function Badge({ tone, label, icon = TONE_ICONS[tone] }: BadgeProps) {
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: useColors()[background] }]}>
      <Icon icon={icon} size={15} color={foreground} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    minHeight: 28,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
  },
});

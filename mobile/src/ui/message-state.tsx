import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconTile } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import type { Tone } from './theme/colors.ts';
import { SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { useIsShortWindow } from './use-is-short-window.ts';

type MessageStateProps = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
};

/** An empty or error state, centred in the free space. */
export function MessageState({ icon, tone, title, message, children }: MessageStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {!isShortWindow && <IconTile icon={icon} tone={tone} size={64} />}
      <Column accessible aria-live="polite" gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState() {
  return (
    <Column justify="center" style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={useColors().primary} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  text: { width: '100%', maxWidth: 320 },
});

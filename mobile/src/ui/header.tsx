import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/metrics.ts';
import { useCloseScreen } from './use-close-screen.ts';

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row gap="sm" justify="space-between" style={styles.tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {children}
    </Row>
  );
}

type StackHeaderProps = {
  title: string;
  subtitle?: string;
  /** A task, such as a form, shows a close button in place of the back button. */
  isTask?: boolean;
  /** Replaces the default action of leaving the screen. */
  onClose?: () => void;
  children?: ReactNode;
};

export function StackHeader({ title, subtitle, isTask, onClose, children }: StackHeaderProps) {
  const closeScreen = useCloseScreen();
  return (
    <Row style={styles.stackHeader}>
      <IconButton
        label={isTask ? 'Close' : 'Back'}
        icon={isTask ? X : ChevronLeft}
        onPress={onClose ?? closeScreen}
      />
      <Column fill style={{ paddingRight: SPACING.sm }}>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: { minHeight: 64, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  stackHeader: { minHeight: 64, padding: SPACING.xs },
});

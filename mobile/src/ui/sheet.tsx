import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

const ENTER_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 80 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out' as const,
};

type SheetProps = { title: string; onDismiss: () => void; children: ReactNode };

/** A modal bottom sheet, which is open while it is mounted. */
export function Sheet({ title, onDismiss, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.scrim }}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onDismiss}
          style={{ flexGrow: 1, minHeight: insets.top + SPACING.xl }}
        />
        <Animated.View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface },
            !isMotionReduced && ENTER_ANIMATION,
          ]}
        >
          <Row justify="space-between" style={styles.header}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <IconButton label="Dismiss" icon={X} onPress={onDismiss} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});

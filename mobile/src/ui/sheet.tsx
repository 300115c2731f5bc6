import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button.tsx';
import { FadeIn } from './fade-in.tsx';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

const ENTER_OFFSET_Y = 80;

type SheetProps = { title: string; onDismiss: () => void; children: ReactNode };

/** A modal bottom sheet, which is open while it is mounted. */
export function Sheet({ title, onDismiss, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <FadeIn offsetY={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Pressable
          accessible={false}
          focusable={false}
          onPress={onDismiss}
          style={{ flexGrow: 1, minHeight: insets.top + SPACING.xl }}
        />
        <FadeIn
          offsetY={ENTER_OFFSET_Y}
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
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
        </FadeIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  header: { paddingTop: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});

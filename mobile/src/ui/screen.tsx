import { useIsFocused } from 'expo-router';
import { createContext, use, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout.tsx';
import { Snackbar } from './snackbar.tsx';
import { SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';

/** Keeps the hint or error below a focused field visible. */
const FOCUSED_FIELD_MARGIN = 56;
/** A taller footer, such as an error notice in large text, scrolls and leaves room for the body. */
const MAX_FOOTER_HEIGHT_FRACTION = 0.5;

const FooterHeightContext = createContext(0);

type ScreenProps = {
  header?: ReactNode;
  /** The main actions, which stay above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export function Screen({ header, footer, children }: ScreenProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const maxFooterHeight = useWindowDimensions().height * MAX_FOOTER_HEIGHT_FRACTION;
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Column fill style={{ paddingTop: insets.top, backgroundColor: colors.background }}>
      {header}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <Column fill>{children}</Column>
      </FooterHeightContext>
      {isFocused && <Snackbar />}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={{ paddingBottom: insets.bottom, backgroundColor: colors.surface }}
        >
          <ScrollView
            persistentScrollbar
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="always"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { maxHeight: maxFooterHeight, borderColor: colors.border }]}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
    </Column>
  );
}

/** The scrolling body of a Screen. It keeps the focused field above the keyboard and footer. */
export function ScrollBody({ children }: { children: ReactNode }) {
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.body}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 0, borderTopWidth: 1 },
  footerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  body: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});

import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Row } from './layout.tsx';
import { Text } from './text.tsx';
import { MIN_TOUCH_TARGET_SIZE, RADII, SPACING } from './theme/metrics.ts';
import { useColors } from './theme/use-colors.ts';
import { Touchable } from './touchable.tsx';

const TIMEOUT_MS = 4000;
const TIMEOUT_WITH_ACTION_MS = 10_000;

type SnackbarMessage = { text: string; action?: { label: string; onPress: () => void } };

const MessageContext = createContext<SnackbarMessage | null>(null);
const SetMessageContext = createContext<((message: SnackbarMessage | null) => void) | null>(null);

/** Holds the message above the navigator, so that it outlives the screen that showed it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  useEffect(() => {
    if (message === null) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutMs = message.action ? TIMEOUT_WITH_ACTION_MS : TIMEOUT_MS;
    const timer = setTimeout(() => setMessage(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <SetMessageContext value={setMessage}>
      <MessageContext value={message}>{children}</MessageContext>
    </SetMessageContext>
  );
}

/** Returns the function that shows a message, or hides the current one when passed null. */
export function useSnackbar() {
  const setMessage = use(SetMessageContext);
  if (setMessage === null) throw new Error('useSnackbar requires a SnackbarProvider');
  return setMessage;
}

export function Snackbar() {
  const colors = useColors();
  const message = use(MessageContext);
  const setMessage = useSnackbar();
  if (message === null) return null;

  const { text, action } = message;
  return (
    <Row justify="space-between" style={[styles.bar, { backgroundColor: colors.text }]}>
      <Text color="background" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            setMessage(null);
            action.onPress();
          }}
        >
          <Text variant="label" color="primaryContainer">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: SPACING.lg, marginVertical: SPACING.sm, borderRadius: RADII.field },
  text: { paddingHorizontal: SPACING.lg, paddingVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
});

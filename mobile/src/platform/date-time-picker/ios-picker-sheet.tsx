import NativePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, PlatformColor, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../services.ts';

function ToolbarButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

/** The iOS picker is an inline view that reports every change, so a sheet adds Cancel and Done. */
export function IosPickerSheet({
  mode,
  value,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const [selection, setSelection] = useState(value);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <Pressable accessible={false} onPress={onDismiss} style={styles.backdrop} />
      <View
        onAccessibilityEscape={onDismiss}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.toolbar}>
          <ToolbarButton label="Cancel" onPress={onDismiss} />
          <ToolbarButton label="Done" onPress={() => onConfirm(selection)} />
        </View>
        <NativePicker
          display="spinner"
          mode={mode}
          value={selection}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelection(date)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: PlatformColor('darkText'),
    opacity: 0.4,
  },
  sheet: {
    marginTop: 'auto',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { minHeight: 56, justifyContent: 'center', paddingHorizontal: 20 },
  pressedButton: { opacity: 0.5 },
  buttonLabel: { fontSize: 17, fontWeight: '600', color: PlatformColor('label') },
  picker: { alignSelf: 'center' },
});

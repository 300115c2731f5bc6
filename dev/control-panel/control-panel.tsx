import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useColors } from '../../mobile/src/ui/theme/use-colors.ts';
import type { DevControls } from '../fakes/dev-controls.ts';
import { ControlSheet } from './control-sheet.tsx';

type ControlPanelProps = { controls: DevControls; hasDeviceSensors?: boolean };

export function ControlPanel({ controls, hasDeviceSensors = false }: ControlPanelProps) {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen) {
    // The panel renders outside the router, and so outside the router's SafeAreaProvider.
    return (
      <SafeAreaProvider style={StyleSheet.absoluteFill}>
        <ControlSheet
          controls={controls}
          hasDeviceSensors={hasDeviceSensors}
          onDismiss={() => setIsOpen(false)}
        />
      </SafeAreaProvider>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label="Dev controls"
      onPress={() => setIsOpen(true)}
      style={[styles.handle, { backgroundColor: colors.textMuted }]}
    />
  );
}

const styles = StyleSheet.create({
  // The handle fits within the screens' 16 dp margin, so it covers no control.
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 12,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    opacity: 0.4,
  },
});

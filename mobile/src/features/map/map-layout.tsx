import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/layout.tsx';
import { RADII, SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';

/** The map continues behind the panel's rounded corners. */
export const PANEL_OVERLAP = RADII.card;

type MapLayoutProps = {
  map: ReactNode;
  legend: ReactNode;
  /** Shown over the map. In the panel they would resize the map, which starts another request. */
  notices: ReactNode;
  buttons: ReactNode;
  /** The content of the bottom panel. */
  children: ReactNode;
};

export function MapLayout({ map, legend, notices, buttons, children }: MapLayoutProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <Column fill>
        {map}
        <Column gap="sm" style={[styles.legend, { top: insets.top + SPACING.md }]}>
          {legend}
          {notices}
        </Column>
        <Column gap="sm" style={styles.buttons}>
          {buttons}
        </Column>
      </Column>
      <Column
        style={[
          styles.panel,
          { backgroundColor: colors.surface, boxShadow: `0 0 8px ${colors.shadow}` },
        ]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.panelContent}>
          {children}
        </ScrollView>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  legend: { position: 'absolute', left: SPACING.lg, right: SPACING.lg },
  buttons: { position: 'absolute', right: SPACING.lg, bottom: PANEL_OVERLAP + SPACING.lg },
  panel: {
    maxHeight: '50%',
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  panelContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});

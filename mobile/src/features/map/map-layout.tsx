import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../ui/layout.tsx';
import { RADII, SPACING } from '../../ui/theme/metrics.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { useIsShortWindow } from '../../ui/use-is-short-window.ts';

/** The map continues behind the panel's rounded corners. */
export const PANEL_OVERLAP = RADII.card;

type MapLayoutProps = {
  map: ReactNode;
  /** Shown over the map, or in the panel when it would cover most of the map. */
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
  const isShortWindow = useIsShortWindow();
  const ButtonGroup = isShortWindow ? Row : Column;
  return (
    <Column fill style={{ backgroundColor: colors.background }}>
      <Column fill>
        {map}
        <Column
          gap="sm"
          justify="space-between"
          style={[styles.overlay, { top: insets.top + SPACING.md }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ gap: SPACING.sm }}
          >
            {!isShortWindow && legend}
            {notices}
          </ScrollView>
          <ButtonGroup gap="sm" style={{ alignSelf: 'flex-end' }}>
            {buttons}
          </ButtonGroup>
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
          {isShortWindow && <Column style={{ paddingBottom: SPACING.md }}>{legend}</Column>}
        </ScrollView>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    bottom: PANEL_OVERLAP + SPACING.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    maxHeight: '50%',
    marginTop: -PANEL_OVERLAP,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  panelContent: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
});

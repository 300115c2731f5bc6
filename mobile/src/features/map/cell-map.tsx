import { useMemo, useState, type ComponentType } from 'react';
import type { MapViewProps } from '../../platform/map/types.ts';
import { useColors } from '../../ui/theme/use-colors.ts';
import { PANEL_OVERLAP } from './map-layout.tsx';
import { createMapSources, type MapContent } from './map-sources.ts';
import type { Viewport } from './use-viewport.ts';
import { createWideCellLabels } from './wide-cell-labels.tsx';

type CellMapProps = MapContent &
  Pick<MapViewProps, 'styleUrl' | 'onIdle' | 'onPress' | 'onError'> & {
    MapView: ComponentType<MapViewProps>;
    viewport: Viewport;
  };

export function CellMap(props: CellMapProps) {
  const { MapView, viewport, cells, selectedCell, wells, gpsFix, ...viewProps } = props;
  const colors = useColors();
  const sources = useMemo(
    () => createMapSources({ cells, selectedCell, wells, gpsFix }, colors),
    [cells, selectedCell, wells, gpsFix, colors],
  );
  // After a remount the map resumes where the user left it, until there is a new target.
  const [initialViewport] = useState(viewport);
  const hasNewTarget = viewport.targetCamera !== initialViewport.targetCamera;
  return (
    <MapView
      sources={sources}
      markers={createWideCellLabels(cells, viewport.region)}
      camera={hasNewTarget ? viewport.targetCamera : initialViewport.currentCamera}
      bottomInset={PANEL_OVERLAP}
      {...viewProps}
    />
  );
}

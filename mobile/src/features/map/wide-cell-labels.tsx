import type { MapCell } from '@well/domain/map';
import { sortBy } from 'es-toolkit';
import type { MapCamera, MapMarker } from '../../platform/map/types.ts';
import { Card } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatDistance } from './cell-text.ts';
import { computeDistanceM, getCellKey, getCenter, isWideCell } from './geography.ts';

/** Below this zoom a label is wider than its cell at middle latitudes. */
const MIN_LABEL_ZOOM = 9.8;
/** Each label is a native view, which the map repositions on every frame. */
const MAX_LABEL_COUNT = 24;

function WideCellLabel({ cell }: { cell: MapCell }) {
  const sizeText = formatDistance(cell.cellSizeM, useFormatter());
  return (
    <Column style={{ paddingTop: SPACING.sm }}>
      <Card style={{ paddingHorizontal: SPACING.sm, paddingVertical: 2 }}>
        <Text variant="caption" maxFontSizeMultiplier={1}>{`Wider area, ${sizeText}`}</Text>
      </Card>
    </Column>
  );
}

/** Returns a label at the northern edge of each 8 km cell near the camera. */
export function createWideCellLabels(cells: MapCell[], { center, zoom }: MapCamera): MapMarker[] {
  if (zoom < MIN_LABEL_ZOOM) return [];
  return sortBy(cells.filter(isWideCell), [
    (cell) => computeDistanceM(center, getCenter(cell.bounds)),
  ])
    .slice(0, MAX_LABEL_COUNT)
    .map((cell) => {
      const [, , , north] = cell.bounds;
      return {
        id: getCellKey(cell),
        coordinates: { lat: north, lon: getCenter(cell.bounds).lon },
        element: <WideCellLabel cell={cell} />,
      };
    });
}

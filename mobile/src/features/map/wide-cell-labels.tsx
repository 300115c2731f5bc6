import type { MapCell } from '@well/domain/map';
import type { Coordinates, MapMarker } from '../../platform/map/types.ts';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACING } from '../../ui/theme/metrics.ts';
import { useFormatter } from '../preferences/preferences-provider.tsx';
import { formatDistance } from './cell-text.ts';
import { getCellKey, isWideCell, wrapLongitude } from './geography.ts';
import type { Region } from './request-bounds.ts';

/** The fractions of the map's size that a cell must cover for its label to fit. */
const MIN_WIDTH_FRACTION = 0.36;
const MIN_HEIGHT_FRACTION = 0.12;
/** The fraction of the map's height that the attribution and the panel's edge cover. */
const ATTRIBUTION_FRACTION = 0.1;

function WideCellLabel({ cell }: { cell: MapCell }) {
  const sizeText = formatDistance(cell.cellSizeM, useFormatter());
  return (
    <Card style={{ paddingHorizontal: SPACING.sm, paddingVertical: 2 }}>
      <Text variant="caption" maxFontSizeMultiplier={1}>{`Wider area, ${sizeText}`}</Text>
    </Card>
  );
}

/** An 8 km cell is often larger than the screen, so its label is set in its visible part. */
function getLabelCoordinates({ bounds }: MapCell, region: Region): Coordinates | undefined {
  const { center, latSpanDeg, lonSpanDeg } = region;
  const [cellWest, cellSouth, cellEast, cellNorth] = bounds;
  const west = Math.max(cellWest, wrapLongitude(center.lon) - lonSpanDeg / 2);
  const east = Math.min(cellEast, wrapLongitude(center.lon) + lonSpanDeg / 2);
  const south = Math.max(cellSouth, center.lat - latSpanDeg * (0.5 - ATTRIBUTION_FRACTION));
  const north = Math.min(cellNorth, center.lat + latSpanDeg / 2);
  const canFitLabel =
    (east - west) / lonSpanDeg >= MIN_WIDTH_FRACTION &&
    (north - south) / latSpanDeg >= MIN_HEIGHT_FRACTION;
  // The lower quarter is clear of the legend and of the marker at the map's centre.
  return canFitLabel ? { lat: south + (north - south) / 4, lon: (west + east) / 2 } : undefined;
}

export function createWideCellLabels(cells: MapCell[], region: Region): MapMarker[] {
  return cells.filter(isWideCell).flatMap((cell) => {
    const coordinates = getLabelCoordinates(cell, region);
    if (!coordinates) return [];
    return [{ id: getCellKey(cell), coordinates, element: <WideCellLabel cell={cell} /> }];
  });
}

import type { MapCell } from '@well/domain/map';
import { partition } from 'es-toolkit';
import type { FeatureCollection } from 'geojson';
import type { Coordinates, MapSource } from '../../platform/map/types.ts';
import type { Colors } from '../../ui/theme/colors.ts';
import { isWideCell } from './geography.ts';
import { classifyTrend } from './trend-classes.ts';

export type MapContent = {
  cells: MapCell[];
  selectedCell?: MapCell;
  wells: Coordinates[];
  gpsFix?: Coordinates;
};

function createPolygons(cells: MapCell[], colors: Colors): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: cells.map(({ bounds: [west, south, east, north], trendMPerYear }) => {
      const fillColor = colors[classifyTrend(trendMPerYear).color];
      const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ];
      return {
        type: 'Feature',
        properties: { fillColor, hasTrend: trendMPerYear !== null },
        geometry: { type: 'Polygon', coordinates: [ring] },
      };
    }),
  };
}

function createPoints(points: Coordinates[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: points.map(({ lat, lon }) => ({
      type: 'Feature',
      properties: {},
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  };
}

/** Returns the GeoJSON and the layers of the overlay, from the lowest to the highest. */
export function createMapSources(
  { cells, selectedCell, wells, gpsFix }: MapContent,
  colors: Colors,
): MapSource[] {
  const [wideCells, smallCells] = partition(cells, isWideCell);
  return [
    {
      id: 'wide-cells',
      data: createPolygons(wideCells, colors),
      layers: [
        {
          id: 'wide-cell-fill',
          type: 'fill',
          paint: { fillColor: ['get', 'fillColor'], fillOpacity: 0.18 },
        },
        {
          id: 'wide-cell-border',
          type: 'line',
          paint: { lineColor: ['get', 'fillColor'], lineWidth: 5, lineOpacity: 0.7 },
        },
        {
          id: 'wide-cell-outline',
          type: 'line',
          paint: { lineColor: colors.text, lineWidth: 1.5, lineDasharray: [3, 2] },
        },
      ],
    },
    {
      id: 'small-cells',
      data: createPolygons(smallCells, colors),
      layers: [
        {
          id: 'small-cell-fill',
          type: 'fill',
          paint: { fillColor: ['get', 'fillColor'], fillOpacity: 0.88 },
        },
        {
          id: 'small-cell-outline',
          type: 'line',
          paint: {
            // Up to zoom 9 a cell is a few pixels wide, so its outline must carry the colour.
            lineColor: [
              'step',
              ['zoom'],
              ['case', ['get', 'hasTrend'], ['get', 'fillColor'], colors.controlBorder],
              10,
              ['case', ['get', 'hasTrend'], colors.surface, colors.controlBorder],
            ],
            lineWidth: 1.5,
          },
        },
      ],
    },
    {
      id: 'selected-cell',
      data: createPolygons(selectedCell ? [selectedCell] : [], colors),
      layers: [
        {
          id: 'selected-cell-outline',
          type: 'line',
          paint: { lineColor: colors.text, lineWidth: 3 },
        },
      ],
    },
    {
      id: 'own-wells',
      data: createPoints(wells),
      layers: [
        {
          id: 'own-well-marker',
          type: 'circle',
          paint: {
            circleRadius: 6,
            circleColor: colors.text,
            circleStrokeWidth: 2.5,
            circleStrokeColor: colors.surface,
          },
        },
      ],
    },
    {
      id: 'gps-fix',
      data: createPoints(gpsFix ? [gpsFix] : []),
      layers: [
        {
          id: 'gps-fix-halo',
          type: 'circle',
          paint: { circleRadius: 20, circleColor: colors.water, circleOpacity: 0.3 },
        },
        {
          id: 'gps-fix-marker',
          type: 'circle',
          paint: {
            circleRadius: 7,
            circleColor: colors.water,
            circleStrokeWidth: 3,
            circleStrokeColor: colors.switchThumb,
          },
        },
      ],
    },
  ];
}

import type { MapCell } from '@well/domain/map';
import type { Well } from '@well/domain/records';
import { minBy } from 'es-toolkit';
import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../platform/services-context.ts';
import type { ApiClient } from '../../sync/api-client.ts';
import { Card } from '../../ui/card.tsx';
import { TabHeader } from '../../ui/header.tsx';
import { Column, Divider, Row } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { CellList } from './cell-list.tsx';
import { CellMap } from './cell-map.tsx';
import { findPressedCell, getCellKey, hasLocation } from './geography.ts';
import { MapButton } from './map-button.tsx';
import { MapLayout } from './map-layout.tsx';
import { MapLegend } from './map-legend.tsx';
import { CellsNotice, LocationNotice } from './map-notices.tsx';
import { expandRegion } from './request-bounds.ts';
import { SelectionDetails } from './selection-details.tsx';
import { SharingSwitch } from './sharing-switch.tsx';
import { useMapCells } from './use-map-cells.ts';
import { useMyLocation } from './use-my-location.ts';
import { useViewport } from './use-viewport.ts';

/** The list cannot be panned, so it covers at least about 55 km from north to south. */
const MIN_LIST_SPAN_DEG = 0.5;

type RegionalMapProps = { api: ApiClient; serverUrl: string; wells: Well[] };

/** Shows the published cells on a map or in a list, which share one region. */
export function RegionalMap({ api, serverUrl, wells }: RegionalMapProps) {
  const { MapView } = useServices();
  const theme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [mode, setMode] = useState<'map' | 'list' | 'mapFailed'>('map');
  const [pressedCell, setPressedCell] = useState<MapCell>();
  const isList = MapView === undefined || mode !== 'map';

  const locatedWells = useMemo(() => wells.filter(hasLocation), [wells]);
  const firstWell = minBy(locatedWells, (well) => Date.parse(well.createdAt));
  const { viewport, centerViewport, updateViewport } = useViewport(firstWell);
  const myLocation = useMyLocation(centerViewport);
  const { gpsFix } = myLocation;
  const result = useMapCells(
    api,
    isList ? expandRegion(viewport.region, MIN_LIST_SPAN_DEG) : viewport.region,
  );

  const locationButton = (
    <MapButton
      label="My location"
      icon={LocateFixed}
      isBusy={myLocation.isPending}
      onPress={myLocation.requestFix}
    />
  );
  const notices = (
    <>
      <LocationNotice myLocation={myLocation} />
      <CellsNotice result={result} />
    </>
  );

  if (isList) {
    return (
      <Screen
        header={
          <TabHeader title="Map">
            <Row gap="sm">
              {locationButton}
              {MapView && (
                <MapButton label="Show map" icon={MapIcon} onPress={() => setMode('map')} />
              )}
            </Row>
          </TabHeader>
        }
      >
        <CellList query={result.query} origin={gpsFix ? { ...gpsFix, name: 'you' } : firstWell}>
          {mode === 'mapFailed' && (
            <Notice
              tone="info"
              title="The map could not be drawn"
              message="The same areas are listed here."
            />
          )}
          {notices}
          <Card isList>
            <SharingSwitch wells={wells} />
          </Card>
        </CellList>
      </Screen>
    );
  }

  const { zoom } = viewport.currentCamera;
  // The selection follows the latest response, in which the cell may have changed or be absent.
  const selectedCell =
    pressedCell && result.cells.find((cell) => getCellKey(cell) === getCellKey(pressedCell));
  return (
    <MapLayout
      map={
        <CellMap
          key={theme}
          MapView={MapView}
          styleUrl={`${serverUrl}/map/style.json?theme=${theme}`}
          viewport={viewport}
          cells={result.cells}
          selectedCell={selectedCell}
          wells={locatedWells}
          gpsFix={gpsFix}
          onIdle={updateViewport}
          onPress={(point) => setPressedCell(findPressedCell(result.cells, point, zoom))}
          onError={() => setMode('mapFailed')}
        />
      }
      legend={<MapLegend hasWells={locatedWells.length > 0} />}
      notices={notices}
      buttons={
        <>
          <MapButton label="Show list" icon={List} onPress={() => setMode('list')} />
          {locationButton}
        </>
      }
    >
      <SelectionDetails cell={selectedCell} result={result} zoom={zoom} />
      <Column>
        <Divider />
        <SharingSwitch wells={wells} />
      </Column>
    </MapLayout>
  );
}

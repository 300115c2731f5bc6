import { fireEvent, screen } from '@testing-library/react-native';
import { firstValueFrom } from 'rxjs';
import { createAccountOptions } from '../support/account-options.ts';
import { buildWellContent } from '../support/factories.ts';
import { buildMapCell } from '../support/map-cells.ts';
import { renderApp } from '../support/render-app.tsx';
import { pressButton, toggleSwitch } from '../support/screen-actions.ts';
import { TestMapView } from '../support/test-map-view.tsx';

const LOCATION = { lat: 52.20512, lon: 0.12134, locationSource: 'gps' };
const SHARE_SWITCH = 'Share my wells anonymously';

/** Signs in to the real server, and answers only /map/cells from the returned cellsEndpoint. */
async function renderMap({
  cells = [buildMapCell()],
  isTruncated = false,
  status = 200,
  wells = [LOCATION],
  settings = {},
  hasMapView = true,
  controls = {},
} = {}) {
  const { server, services } = await createAccountOptions('dev-owner');
  const cellsEndpoint = { status, bboxes: [] };
  async function sendRequest(url, init) {
    const [, bbox] = url.split('/map/cells?bbox=');
    if (bbox === undefined) return server.sendRequest(url, init);
    cellsEndpoint.bboxes.push(bbox);
    return new Response(JSON.stringify({ cells, isTruncated }), { status: cellsEndpoint.status });
  }
  const app = await renderApp({
    server: { ...server, sendRequest },
    services: { ...services, MapView: hasMapView ? TestMapView : undefined },
    controls,
    initialUrl: '/map',
    seed: async (database) => {
      await database.settings.update(settings);
      await database.wells.insertMany(wells.map((well) => buildWellContent(well)));
    },
  });
  await screen.findByRole('switch', { name: SHARE_SWITCH });
  return { ...app, cellsEndpoint };
}

function getMapView() {
  return screen.getByTestId('map-view');
}

async function pressMap(coordinates) {
  await screen.findByText(/^Tap a square/);
  await fireEvent(getMapView(), 'press', coordinates);
}

async function readShareToMap(database) {
  return (await firstValueFrom(database.settings.observe())).shareToMap;
}

describe('availability', () => {
  it('explains a build without a server', async () => {
    await renderApp({ initialUrl: '/map' });

    expect(await screen.findByText('No map in this version')).toBeOnTheScreen();
  });

  it('asks a guest to sign in', async () => {
    await renderApp({ ...(await createAccountOptions()), initialUrl: '/map' });

    expect(await screen.findByText('Sign in to see the map')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    await renderMap({ controls: { isOffline: true } });

    expect(screen.getByText('Map needs a connection')).toBeOnTheScreen();
  });

  it('loads after a reconnection', async () => {
    const { controls } = await renderMap({ controls: { isOffline: true } });

    await controls.setState({ isOffline: false });

    expect(await screen.findByText(/^Tap a square/)).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const { cellsEndpoint } = await renderMap({ status: 500 });
    await screen.findByText('Could not load the areas');
    cellsEndpoint.status = 200;

    await pressButton('Try again');

    expect(await screen.findByText(/^Tap a square/)).toBeOnTheScreen();
  });
});

describe('map', () => {
  it.each([
    ['metric', ['500 × 500 m', '18 m', '45 m', 'Falling 0.6 m a year']],
    ['us', ['0.3 × 0.3 mi', '59 ft', '148 ft', 'Falling 2.0 ft a year']],
  ])('shows the selected cell in %s units', async (unitSystem, expectedTexts) => {
    await renderMap({ settings: { unitSystem } });

    await pressMap(LOCATION);

    for (const text of [...expectedTexts, 'About half', /Values are rounded/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('selects the 500 m cell inside an 8 km cell', async () => {
    await renderMap({ cells: [buildMapCell({ cellSizeM: 8000, count: 30 }), buildMapCell()] });

    await pressMap(LOCATION);

    expect(screen.getByText('7 wells in this area')).toBeOnTheScreen();
  });

  it.each([
    [0.127, 1],
    [0.14, 0],
  ])(
    'after a press at longitude %d beside a small cell shows %d cells',
    async (lon, expectedCount) => {
      await renderMap();

      await pressMap({ lat: LOCATION.lat, lon });

      expect(screen.queryAllByText('7 wells in this area')).toHaveLength(expectedCount);
    },
  );

  it.each([
    ['Wider area, 8 km', { cells: [buildMapCell({ cellSizeM: 8000 })] }],
    ['No shared areas here yet', { cells: [] }],
    ['Some areas are not shown', { isTruncated: true }],
  ])('says "%s"', async (expectedText, options) => {
    await renderMap(options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('marks each own well that has a location', async () => {
    await renderMap({ wells: [LOCATION, {}] });

    const { data } = getMapView().props.sources.find(({ id }) => id === 'own-wells');

    expect(data.features.map(({ geometry }) => geometry.coordinates)).toEqual([
      [0.12134, 52.20512],
    ]);
  });

  it('requests a rounded bbox after a pan', async () => {
    const { cellsEndpoint } = await renderMap();
    const camera = { center: { lat: 48.123, lon: 11.577 }, zoom: 12 };

    await fireEvent(getMapView(), 'idle', [11.567, 48.113, 11.587, 48.133], camera);

    expect(cellsEndpoint.bboxes.at(-1)).toBe('11.5,48,11.7,48.2');
  });
});

describe('my location', () => {
  it('moves the camera to the GPS fix', async () => {
    await renderMap({ wells: [] });

    await pressButton('My location');

    expect(getMapView().props.camera.center).toMatchObject({ lat: 52.20534, lon: 0.12181 });
  });

  it.each([
    [{ locationAnswer: 'denied' }, 'Location access is off'],
    [{ gpsResult: 'failure' }, 'Could not find your location'],
  ])('with %j says "%s"', async (controls, expectedText) => {
    await renderMap({ controls });

    await pressButton('My location');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('cell list', () => {
  it('replaces the map without a token, nearest first', async () => {
    const cells = [9, 3, 5].map((count) => buildMapCell({ count, columnOffset: count }));
    await renderMap({ cells, hasMapView: false });

    const titles = await screen.findAllByText(/wells in this area/);

    expect(titles.map((title) => parseInt(title.props.children))).toEqual([3, 5, 9]);
  });

  it('replaces the map when tiles fail', async () => {
    await renderMap();

    await fireEvent(getMapView(), 'error');

    expect(await screen.findByText('7 wells in this area')).toBeOnTheScreen();
    expect(screen.getByText('The map could not be drawn')).toBeOnTheScreen();
  });

  it('returns to the camera that the user left', async () => {
    await renderMap();
    const camera = { center: { lat: 48, lon: 11 }, zoom: 8 };
    await fireEvent(getMapView(), 'idle', [10, 47, 12, 49], camera);

    await pressButton('Show list');
    await pressButton('Show map');

    expect(getMapView().props.camera).toEqual(camera);
  });
});

describe('sharing', () => {
  it('stays off when the consent is declined', async () => {
    const { database } = await renderMap();

    await toggleSwitch(SHARE_SWITCH);
    await pressButton('Not now');

    expect(screen.getByRole('switch', { name: SHARE_SWITCH })).not.toBeChecked();
    expect(await readShareToMap(database)).toBeFalsy();
  });

  it('counts the shared, excluded and unlocated wells after the consent', async () => {
    await renderMap({ wells: [LOCATION, LOCATION, { ...LOCATION, excludeFromMap: true }, {}] });

    await toggleSwitch(SHARE_SWITCH);
    await pressButton('Share my wells');

    expect(
      await screen.findByText(/^2 wells shared, 1 left out, 1 without a location\./),
    ).toBeOnTheScreen();
  });

  it('requires the confirmation that clients agree', async () => {
    const { database } = await renderMap({ wells: [{ ...LOCATION, clientLabel: 'Novak' }] });
    await toggleSwitch(SHARE_SWITCH);
    expect(screen.getByRole('button', { name: 'Share my wells' })).toBeDisabled();

    await toggleSwitch('My clients agree');
    await pressButton('Share my wells');

    await screen.findByRole('switch', { name: SHARE_SWITCH, checked: true });
    expect(await readShareToMap(database)).toBe(true);
  });

  it('can be turned off while offline', async () => {
    const { database, controls } = await renderMap();
    await toggleSwitch(SHARE_SWITCH);
    await pressButton('Share my wells');
    await screen.findByRole('switch', { name: SHARE_SWITCH, checked: true });
    await controls.setState({ isOffline: true });

    await toggleSwitch(SHARE_SWITCH);

    await screen.findByRole('switch', { name: SHARE_SWITCH, checked: false });
    expect(await readShareToMap(database)).toBe(false);
  });

  it('reports a failed write', async () => {
    const { controls } = await renderMap();
    await toggleSwitch(SHARE_SWITCH);
    await controls.setState({ isWriteFailing: true });

    await pressButton('Share my wells');

    expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  });
});

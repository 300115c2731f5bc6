import { MapView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { render, waitFor } from '@testing-library/react-native';
import { createMapView } from '../../mobile/src/platform/map/create-map-view.ts';

jest.mock('@rnmapbox/maps', () => ({
  Camera: () => null,
  MapView: jest.fn(() => null),
  setAccessToken: jest.fn(() => Promise.resolve()),
  setTelemetryEnabled: jest.fn(),
}));

function renderMapView(onError = jest.fn()) {
  const DeferredMapView = createMapView()!;
  return render(
    <DeferredMapView
      styleUrl="http://localhost/map/style.json"
      sources={[]}
      markers={[]}
      camera={{ center: { lat: 0, lon: 0 }, zoom: 0 }}
      bottomInset={0}
      onIdle={jest.fn()}
      onPress={jest.fn()}
      onError={onError}
    />,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(process.env, { EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN: 'test-token' });
});

it('does not initialize the Mapbox SDK at launch', () => {
  expect(createMapView()).toBeDefined();

  expect(setAccessToken).not.toHaveBeenCalled();
});

it('disables telemetry before the first map renders', async () => {
  await renderMapView();
  await waitFor(() => expect(MapView).toHaveBeenCalled());

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(jest.mocked(setTelemetryEnabled).mock.invocationCallOrder[0]).toBeLessThan(
    jest.mocked(MapView).mock.invocationCallOrder[0]!,
  );
});

it('calls onError when the initialization fails', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.mocked(setAccessToken).mockRejectedValueOnce(new Error('setAccessToken failed'));
  const onError = jest.fn();

  await renderMapView(onError);

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});

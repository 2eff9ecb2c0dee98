import { setTelemetryEnabled } from '@rnmapbox/maps';
import { metresBetween } from '@rotalight/core/attendance/fence';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createMap } from './map';

jest.mock('@rnmapbox/maps', () => ({
  Camera: 'Camera',
  CircleLayer: 'CircleLayer',
  FillLayer: 'FillLayer',
  LineLayer: 'LineLayer',
  MapView: 'MapView',
  ShapeSource: 'ShapeSource',
  setAccessToken: async token => token,
  setTelemetryEnabled: jest.fn(),
}));

const fence = { lat: 51.5, lng: -0.12, geofenceRadiusM: 100 };

async function showMap(token = 'pk.test') {
  const { SiteMap } = createMap(token);
  const onUnavailable = jest.fn();
  render(<SiteMap fence={fence} onUnavailable={onUnavailable} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return onUnavailable;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('with no token, the map gives up and draws no Mapbox view', async () => {
  const onUnavailable = await showMap(null);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.toJSON()).toBeNull();
});

test('a map that never loads gives up', async () => {
  const onUnavailable = await showMap();

  jest.runAllTimers();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('a map that loads in time stays', async () => {
  const onUnavailable = await showMap();

  fireEvent(screen.root, 'didFinishLoadingMap');
  jest.runAllTimers();

  expect(onUnavailable).not.toHaveBeenCalled();
});

test("the fence is drawn at the site's radius", async () => {
  await showMap();

  const { shape } = screen.root.findByProps({ id: 'fence' }).props;
  const distances = shape.geometry.coordinates[0].map(([lng, lat]) =>
    Math.round(metresBetween(fence, { lat, lng })),
  );
  expect(new Set(distances)).toEqual(new Set([100]));
});

test("Mapbox's telemetry is turned off", async () => {
  await showMap();

  expect(setTelemetryEnabled).toHaveBeenLastCalledWith(false);
});

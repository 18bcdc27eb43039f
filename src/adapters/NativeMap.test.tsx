import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../test/renderScreen';
import type { MapPin, MapProps } from './map';
import { NativeMap } from './NativeMap';

// Host components, so that the tests read the props that the native views would receive.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'Circle',
  PROVIDER_GOOGLE: 'google',
}));

const pin: MapPin = {
  id: 'need-1',
  lat: 35.34,
  lng: 25.14,
  label: '€300',
  count: 1,
  accessibilityLabel: 'Pin',
  isSelected: false,
};
const props: MapProps = {
  accessibilityLabel: 'Map',
  center: { lat: 60, lng: 25 },
  radiusKm: 30,
  pins: [pin],
  bottomInset: 120,
  onSelectPin: jest.fn(),
  onScaleChange: jest.fn(),
};

const getMap = (): ReturnType<typeof screen.getByLabelText> => screen.getByLabelText('Map');

async function renderMap(): Promise<void> {
  await renderWithProviders(<NativeMap {...props} />);
}

afterEach(() => jest.useRealTimers());

test('opens on a region that holds the whole radius', async () => {
  await renderMap();

  // At 60° of latitude a degree of longitude is half as long as one of latitude.
  expect(getMap().props.initialRegion).toEqual({
    latitude: 60,
    longitude: 25,
    latitudeDelta: expect.closeTo(0.594),
    longitudeDelta: expect.closeTo(1.187),
  });
});

test('selects a pressed marker', async () => {
  await renderMap();

  fireEvent.press(screen.getByLabelText('Pin'));

  expect(props.onSelectPin).toHaveBeenCalledWith('need-1');
});

test('clears the selection on a press outside the markers', async () => {
  await renderMap();

  fireEvent.press(getMap(), { nativeEvent: { action: 'press' } });

  expect(props.onSelectPin).toHaveBeenCalledWith(null);
});

test('keeps the selection when a marker press also reaches the map', async () => {
  await renderMap();

  fireEvent.press(getMap(), { nativeEvent: { action: 'marker-press' } });

  expect(props.onSelectPin).not.toHaveBeenCalled();
});

test('reports the scale in km per point after a zoom', async () => {
  await renderMap();

  fireEvent(getMap(), 'regionChangeComplete', { longitudeDelta: 1 });

  // The test window is 750 points wide.
  expect(props.onScaleChange).toHaveBeenCalledWith(expect.closeTo(55.6 / 750, 4));
});

test('sets no padding before the map is ready', async () => {
  await renderMap();

  expect(getMap().props.mapPadding).toBeUndefined();
});

test('pads the ready map by the bottom inset', async () => {
  await renderMap();

  fireEvent(getMap(), 'mapReady');

  expect(getMap().props.mapPadding).toMatchObject({ bottom: 120 });
});

test("stops tracking a marker's view once it is drawn", async () => {
  jest.useFakeTimers();
  await renderMap();

  act(() => jest.advanceTimersByTime(500));

  expect(screen.getByLabelText('Pin')).toHaveProp('tracksViewChanges', false);
});

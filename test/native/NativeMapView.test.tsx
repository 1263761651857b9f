import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import { NativeMapView } from '../../src/native/NativeMapView';
import type {
  MapMarker,
  MapViewHandle,
  MapViewProps,
} from '../../src/services/map';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  class MapView extends View {
    animateToRegion = mockAnimateToRegion;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const REGION = { lat: 25, lon: 121.5, latDelta: 0.2, lonDelta: 0.1 };
const NATIVE_REGION = {
  latitude: 25,
  longitude: 121.5,
  latitudeDelta: 0.2,
  longitudeDelta: 0.1,
};
const COORDINATE = { latitude: 24, longitude: 121 };
const CLINIC: MapMarker = {
  id: 'clinic',
  lat: 24,
  lon: 121,
  view: <Text>Pin</Text>,
  anchor: 'bottom',
  accessibilityLabel: 'Clinic',
};

function renderMap(props: Partial<MapViewProps>) {
  render(
    <NativeMapView
      initialRegion={REGION}
      markers={[]}
      isDark={false}
      accessibilityLabel="Map"
      {...props}
    />,
  );
  return screen.getByLabelText('Map');
}

it('opens at the initial region', () => {
  expect(renderMap({})).toHaveProp('initialRegion', NATIVE_REGION);
});

it("keeps the provider's logo above a covering panel", () => {
  expect(renderMap({ bottomInset: 24 }).props.mapPadding.bottom).toBe(24);
});

it('reports the region after a gesture', () => {
  const onRegionChange = jest.fn();

  fireEvent(
    renderMap({ onRegionChange }),
    'regionChangeComplete',
    NATIVE_REGION,
  );

  expect(onRegionChange).toHaveBeenCalledWith(REGION);
});

it('animates to a region', () => {
  const ref = createRef<MapViewHandle>();
  renderMap({ ref });

  ref.current?.animateToRegion(REGION);

  expect(mockAnimateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 350);
});

it('reports the coordinates of a tap', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), {
    nativeEvent: { coordinate: COORDINATE },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 24, lon: 121 });
});

it('does not report a tap on a marker as a tap on the map', () => {
  const onPress = jest.fn();

  fireEvent.press(renderMap({ onPress }), {
    nativeEvent: { action: 'marker-press', coordinate: COORDINATE },
  });

  expect(onPress).not.toHaveBeenCalled();
});

it('reports a tap on a marker', () => {
  const onPress = jest.fn();
  renderMap({ markers: [{ ...CLINIC, onPress }] });

  fireEvent.press(screen.getByRole('button', { name: 'Clinic' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each([
  ['bottom', -20],
  ['center', 0],
] as const)(
  'offsets a 40-point marker anchored at its %s by %i on Apple Maps',
  (anchor, y) => {
    renderMap({ markers: [{ ...CLINIC, anchor }] });

    fireEvent(screen.getByText('Pin'), 'layout', {
      nativeEvent: { layout: { height: 40 } },
    });

    expect(screen.getByLabelText('Clinic')).toHaveProp('centerOffset', {
      x: 0,
      y,
    });
  },
);

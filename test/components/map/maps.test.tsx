import { fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ClusteredMap } from '../../../src/components/map/ClusteredMap';
import { PickerMap } from '../../../src/components/map/PickerMap';
import { TAIWAN_REGION } from '../../../src/components/map/region';
import { StoresContext } from '../../../src/hooks/useStores';
import { AppStores } from '../../../src/stores/AppStores';
import { createFakeServices } from '../../support/fakeServices';

const POINTS = [
  { id: 'daan', lat: 25.026, lon: 121.543 },
  { id: 'xinyi', lat: 25.033, lon: 121.565 },
];
const MAP_PROPS = { initialRegion: TAIWAN_REGION, accessibilityLabel: 'Map' };

/** Reports the target of a camera move as the new region, as a real map does. */
function MovingMapView({ ref, ...props }) {
  const { MapView } = FAKE_SERVICES;
  useImperativeHandle(ref, () => ({ animateToRegion: props.onRegionChange }));
  return <MapView {...props} />;
}

const FAKE_SERVICES = createFakeServices();

function renderMap(element, MapView = MovingMapView) {
  const stores = new AppStores({ ...FAKE_SERVICES, MapView });
  render(
    <StoresContext value={stores}>
      <I18nextProvider i18n={stores.i18n}>{element}</I18nextProvider>
    </StoresContext>,
  );
}

function renderClusteredMap(props = {}, MapView?) {
  renderMap(
    <ClusteredMap
      {...MAP_PROPS}
      points={POINTS}
      getLabel={({ id }) => id}
      getIcon={() => 'circle'}
      onSelect={jest.fn()}
      {...props}
    />,
    MapView,
  );
}

function getMarkerLabels() {
  return screen
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);
}

describe('ClusteredMap', () => {
  it('zooms in until a tapped cluster splits', () => {
    renderClusteredMap();

    fireEvent.press(screen.getByRole('button', { name: '2 places' }));

    expect(getMarkerLabels().sort()).toEqual(['daan', 'xinyi']);
  });

  it('draws the selected point above the cluster that covers it', () => {
    renderClusteredMap({ selectedPoint: POINTS[0] });

    expect(getMarkerLabels()).toEqual(['2 places', 'daan']);
  });

  it("marks the user's position", () => {
    renderClusteredMap({ userPosition: { lat: 24, lon: 121 } });

    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
  });

  it('explains a missing map provider', () => {
    renderClusteredMap({}, null);

    expect(
      screen.getByText("The map isn't available on this phone."),
    ).toBeOnTheScreen();
  });
});

describe('PickerMap', () => {
  it('reports the tapped coordinates', () => {
    const onPick = jest.fn();
    renderMap(<PickerMap {...MAP_PROPS} position={null} onPick={onPick} />);

    fireEvent(screen.getByTestId('map'), 'press', { lat: 24, lon: 121 });

    expect(onPick).toHaveBeenCalledWith({ lat: 24, lon: 121 });
  });

  it('replaces the hint with a pin once a position is picked', () => {
    renderMap(
      <PickerMap {...MAP_PROPS} position={POINTS[0]} onPick={jest.fn()} />,
    );

    expect(getMarkerLabels()).toEqual(['Chosen position']);
    expect(screen.queryByText('Tap to drop a pin')).toBeNull();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { loadStores, renderApp } from '../../support/renderApp';
import { openEditor, searchPlace } from '../../support/tripActions';

async function openPicker(services = createFakeServices()) {
  await openEditor(undefined, services);
  await pressControl('Add a stop');
}

describe('PlacePicker', () => {
  it("lists a category's points", async () => {
    await openPicker();

    await pressControl('Port', 'radio');

    expect(
      screen.getByRole('button', {
        name: 'Badouzi Fishing Port, Port · Zhongzheng, Keelung',
      }),
    ).toBeVisible();
  });

  it('returns a point tapped on the map', async () => {
    await openPicker();

    fireEvent(screen.getByTestId('map'), 'press', {
      lat: 23.577,
      lon: 120.962,
    });
    await pressControl('Use this place');

    expect(screen.getByLabelText('Stop name')).toHaveDisplayValue('Xinyi');
  });

  it('refuses a point outside the coverage', async () => {
    await openPicker();

    fireEvent(screen.getByTestId('map'), 'press', { lat: 26.2, lon: 127.7 });

    expect(screen.getByText(/^There is no forecast here/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Use this place' })).toBeNull();
  });

  it('suggests a search when location is denied', async () => {
    const services = createFakeServices();
    services.location.permission = 'blocked';
    await openPicker(services);

    await pressControl('Use my location');

    expect(
      screen.getByText(
        "Couldn't get your position. Search for the place instead.",
      ),
    ).toBeVisible();
  });

  it('finds townships offline and without a map', async () => {
    const services = { ...createFakeServices(), MapView: null };
    services.api.isOffline = true;
    await openPicker(services);

    await searchPlace('台北市大安區');

    expect(
      screen.getByRole('button', { name: "Da'an, District · Taipei City" }),
    ).toBeVisible();
  });

  it('finds forecast points offline after a restart', async () => {
    const services = createFakeServices();
    await openPicker(services);
    screen.unmount();
    services.api.isOffline = true;
    services.device.time += 7 * 86_400_000;
    await renderApp(await loadStores(services), 'TripEditor', {});

    await pressControl('Add a stop');

    expect(
      screen.getByRole('button', { name: /^Yushan, Mountain/ }),
    ).toBeVisible();
  });

  it('says when nothing matches', async () => {
    await openPicker();

    await searchPlace('qqqq');

    expect(screen.getByText(/^Nothing matches “qqqq”/)).toBeVisible();
  });
});

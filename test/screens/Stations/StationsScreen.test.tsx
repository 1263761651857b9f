import { fireEvent, screen } from '@testing-library/react-native';
import {
  createContentServices,
  createStation,
  openScreen,
} from '../../support/content';
import { pressControl } from '../../support/interactions';

const TAIPEI = createStation({
  id: '466920',
  name: 'Taipei Weather Station',
  county: 'Taipei City',
  lat: 25.0377,
  lon: 121.5149,
  history: 'Founded in 1896.',
});

function listStations() {
  return screen
    .queryAllByRole('button', { name: /Station, .* away$/ })
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

function search(query) {
  fireEvent.changeText(screen.getByLabelText('Find a station'), query);
}

let services;
beforeEach(() => {
  services = createContentServices({ stations: [createStation(), TAIPEI] });
});

it('lists the nearest station first', async () => {
  await openScreen(services, 'Stations');

  expect(listStations()).toEqual([
    'Taipei Weather Station',
    'Yushan Weather Station',
  ]);
});

it('opens a station from the list', async () => {
  await openScreen(services, 'Stations');

  await pressControl(/^Taipei Weather Station, /);

  expect(screen.getByText('Founded in 1896.')).toBeOnTheScreen();
});

it('shows only the station of a pressed marker', async () => {
  await openScreen(services, 'Stations');

  fireEvent.press(screen.getByLabelText('Yushan Weather Station'));

  expect(listStations()).toEqual(['Yushan Weather Station']);
});

it('searches by county', async () => {
  await openScreen(services, 'Stations');

  search('nantou');

  expect(listStations()).toEqual(['Yushan Weather Station']);
});

it('says when nothing matches', async () => {
  await openScreen(services, 'Stations');

  search('Tokyo');

  expect(screen.getByText(/^No station matches “Tokyo”/)).toBeOnTheScreen();
});

it('keeps the list without a map provider', async () => {
  await openScreen({ ...services, MapView: null }, 'Stations');

  expect(listStations()).toHaveLength(2);
});

it('loads the list on Retry', async () => {
  services.api.isOffline = true;
  await openScreen(services, 'Stations');
  services.api.isOffline = false;

  await pressControl('Retry');

  expect(listStations()).toHaveLength(2);
});

describe('the Home tile', () => {
  it('names the nearest station and its distance', async () => {
    await openScreen(services);

    expect(
      screen.getByText(/^Taipei Weather Station\s\d\.\d km away$/),
    ).toBeOnTheScreen();
  });

  it('has a line before any station has loaded', async () => {
    services.api.isOffline = true;
    await openScreen(services);

    expect(
      screen.getByText('Tour the weather stations in 360°'),
    ).toBeOnTheScreen();
  });
});

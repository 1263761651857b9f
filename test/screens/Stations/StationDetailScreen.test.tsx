import { screen } from '@testing-library/react-native';
import {
  createActivity,
  createContentServices,
  createStation,
  openScreen,
} from '../../support/content';
import { pressControl } from '../../support/interactions';
import { createSnapshot } from '../../support/snapshots';

async function openStation(overrides = {}, configure = () => {}) {
  const services = createContentServices({
    stations: [createStation(overrides)],
  });
  configure(services);
  await openScreen(services, 'StationDetail', { stationId: '467550' });
}

function openWithEvent(date, endDate) {
  return openStation(
    {
      activities: [
        createActivity({ kind: 'event', title: 'Open day', date, endDate }),
      ],
    },
    ({ device }) => {
      device.time = Date.parse('2027-01-11T09:00:00+08:00');
    },
  );
}

it.each([
  'Nantou County · altitude 3,845 m',
  'Solar power came in 1990.',
  'Observers clear the ice.',
])('shows "%s"', async (text) => {
  await openStation();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('labels an illustration', async () => {
  await openStation();

  expect(screen.getByText('Illustration')).toBeOnTheScreen();
});

it('does not label a photograph', async () => {
  await openStation({ isImageIllustration: false });

  expect(screen.queryByText('Illustration')).toBeNull();
});

it('shows the weather at the station, not at home', async () => {
  await openStation({}, ({ api }) =>
    api.respond('/weather', ({ query }) =>
      createSnapshot({ tempC: Number(query.lat) === 23.49 ? -3 : 25 }),
    ),
  );

  expect(screen.getByText('−3°')).toBeOnTheScreen();
});

it('keeps the guide when the weather fails', async () => {
  await openStation({}, ({ api }) => api.respond('/weather', {}));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByText('Built in 1943.')).toBeOnTheScreen();
});

it('opens a related article', async () => {
  await openStation({ relatedArticleIds: ['unpublished', 'tides'] });

  await pressControl(/^Two tides a day/);

  expect(screen.getByText('The sea rises twice.')).toBeOnTheScreen();
});

it('shows the distance and the credit of an imported sight', async () => {
  await openStation({
    activities: [createActivity({ distanceKm: 8.6 })],
    activitiesAttribution: 'Tourism Administration',
  });

  expect(screen.getByText('8.6 km')).toBeOnTheScreen();
  expect(screen.getByText('Tourism Administration')).toBeOnTheScreen();
});

it.each([
  ['2027-01-16', null, 'Sat 16 January'],
  ['2027-01-16', '2027-02-01', '16 Jan – 1 Feb'],
  ['2027-01-02', '2027-02-01', 'Until 1 Feb'],
])('dates an event from %s to %s as "%s"', async (date, endDate, expected) => {
  await openWithEvent(date, endDate);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('hides an event that has ended', async () => {
  await openWithEvent('2027-01-02', '2027-01-10');

  expect(screen.queryByText('Open day')).toBeNull();
});

it('offers no panorama for a station that was unpublished', async () => {
  await openStation({ id: 'another' });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open panorama' })).toBeNull();
});

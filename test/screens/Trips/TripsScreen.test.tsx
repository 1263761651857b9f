import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { loadOnboardedStores, renderApp } from '../../support/renderApp';
import { openTrips } from '../../support/tripActions';
import { createDraft, createStop, createStops } from '../../support/trips';
import { createWarning } from '../../support/warnings';

const TODAY_TRIP = createDraft({
  startDate: '2027-07-14',
  stops: [createStop({ date: '2027-07-14' })],
});
const PAST_TRIP = createDraft({
  title: 'Spring',
  startDate: '2027-04-01',
  endDate: '2027-04-02',
});

function createWarnedServices() {
  const services = createFakeServices();
  services.api.respond('/warnings', [createWarning()]);
  return services;
}

describe('Trips', () => {
  it('groups trips by status', async () => {
    await openTrips([PAST_TRIP, createDraft({ title: 'Next' }), TODAY_TRIP]);

    const texts = screen.getAllByText(
      /^(Ongoing|Upcoming|Past|Spring|Next|Summer trip)$/,
    );

    expect(texts.map(({ props }) => props.children)).toEqual([
      'Ongoing',
      'Summer trip',
      'Upcoming',
      'Next',
      'Past',
      'Spring',
    ]);
  });

  it('shows the limit message instead of the editor at 20 trips', async () => {
    await openTrips(Array(20).fill(createDraft()));

    await pressControl('Add a trip');

    expect(
      screen.getByText(
        'You can keep up to 20 trips. Delete one to add another.',
      ),
    ).toBeOnTheScreen();
    expect(screen.queryByText('New trip')).toBeNull();
  });

  it("fetches only a trip's next stop", async () => {
    const { services } = await openTrips([
      createDraft({ stops: createStops(30) }),
    ]);

    const latitudes = services.api
      .getRequests('/weather')
      .map(({ query }) => query.lat);

    expect(latitudes.filter((lat) => lat < 25)).toEqual([24]);
  });

  it('fetches only the first trips of 20', async () => {
    const stops = createStops(20);

    const { services } = await openTrips(
      stops.map((stop) => createDraft({ stops: [stop] })),
    );

    expect(
      services.api
        .getRequests('/weather')
        .filter(({ query }) => query.lat < 25),
    ).toHaveLength(5);
  });

  it('says that warnings cannot notify when notifications are blocked', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'blocked';

    await openTrips([TODAY_TRIP], services);

    expect(
      screen.getByRole('button', { name: 'Open system settings' }),
    ).toBeVisible();
  });

  it("does not pass the valley's temperature off as a summit's", async () => {
    await openTrips([
      createDraft({ stops: [createStop({ activity: 'mountain' })] }),
    ]);

    expect(screen.queryByText('24–29°')).toBeNull();
  });

  it('names the stop that is under a warning', async () => {
    await openTrips([TODAY_TRIP], createWarnedServices());

    expect(screen.getByText('Heavy rain advisory · Forest Park')).toBeVisible();
  });
});

describe("Home's Travel tile", () => {
  async function openHome(draft, services = createFakeServices()) {
    const stores = await loadOnboardedStores(services);
    await stores.trips.saveTrip(draft);
    await renderApp(stores);
  }

  it("shows the next trip and its first stop's temperature", async () => {
    await openHome(createDraft({ stops: [createStop()] }));

    expect(
      screen.getByRole('button', { name: /Summer trip.*Tomorrow · 24–29°/s }),
    ).toBeVisible();
  });

  it('shows a warning in place of the temperature', async () => {
    await openHome(TODAY_TRIP, createWarnedServices());

    expect(
      screen.getByRole('button', { name: /Summer trip.*Heavy rain advisory/s }),
    ).toBeVisible();
  });

  it('names a later trip that is under a warning', async () => {
    const stores = await loadOnboardedStores(createWarnedServices());
    await stores.trips.saveTrip(createDraft({ startDate: '2027-07-10' }));
    await stores.trips.saveTrip({ ...TODAY_TRIP, title: 'Picnic' });

    await renderApp(stores);

    expect(screen.getByText('Picnic Heavy rain advisory')).toBeVisible();
  });

  it('invites a new trip when all are past', async () => {
    await openHome(PAST_TRIP);

    expect(screen.getByText('Plan your next trip')).toBeVisible();
  });
});

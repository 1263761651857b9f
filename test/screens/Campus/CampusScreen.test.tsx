import { act, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { LONGAN_SCHOOL, createSchools } from '../../support/schools';
import {
  createHours,
  createSnapshot,
  createSource,
} from '../../support/snapshots';
import { createWarning } from '../../support/warnings';
import { renderCampus } from './renderCampus';

let mockIsDirectoryLoaded = false;
jest.mock('../../../src/data/generated/schools.json', () => {
  mockIsDirectoryLoaded = true;
  return [];
});

function swipeCard(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('swipe-Remove Longan Elementary'), [
      { translationX, velocityX: 0 },
    ]),
  );
}

describe('Campus', () => {
  it('invites the user to add a first school', async () => {
    await renderCampus('Campus', { schools: [] });

    expect(screen.getByText('No schools yet')).toBeOnTheScreen();
  });

  it('shows the rain rate of a school', async () => {
    await renderCampus('Campus', { snapshot: { rainMm: 6.5 } });

    expect(
      screen.getByLabelText('Rain 6.5 millimetres an hour'),
    ).toBeOnTheScreen();
  });

  it('says when an umbrella is needed', async () => {
    const snapshot = { hourly: createHours({ rainChance: 70 }) };

    await renderCampus('Campus', { snapshot });

    expect(screen.getByText('Umbrella: 70% rain at pick-up')).toBeOnTheScreen();
  });

  it.each([
    ['observation', { fetchedAt: '2027-07-14T02:00:00+08:00' }],
    [
      'forecast',
      {
        dataSources: {
          ...createSnapshot().dataSources,
          forecast: createSource({ time: '2027-07-12T09:00:00+08:00' }),
        },
      },
    ],
  ])('gives no advice from an outdated %s', async (_source, snapshot) => {
    await renderCampus('Campus', { snapshot });

    expect(
      screen.queryByText(/Short sleeves/, { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('badges only the school inside a warning’s area', async () => {
    const schools = [
      LONGAN_SCHOOL,
      { ...LONGAN_SCHOOL, id: 'elementary-1', townshipCode: '63000050' },
    ];

    await renderCampus('Campus', { schools, warnings: [createWarning()] });

    expect(screen.getAllByText(/^Heavy rain advisory/)).toHaveLength(1);
  });

  it('loads the weather on Retry after a failure', async () => {
    const services = createFakeServices();
    services.api.isOffline = true;
    await renderCampus('Campus', { services });
    services.api.isOffline = false;

    await pressControl('Retry');

    expect(screen.getByText('28°')).toBeOnTheScreen();
  });

  it('fetches only the first cards of 20 schools', async () => {
    const { services } = await renderCampus('Campus', {
      schools: createSchools(20),
    });

    const schoolRequests = services.api
      .getRequests('/weather')
      .filter(({ query }) => query.lat < 25);
    expect(schoolRequests).toHaveLength(5);
  });

  it('removes a school in edit mode', async () => {
    await renderCampus('Campus');

    await pressControl('Edit schools');
    await pressControl('Remove Longan Elementary');

    expect(screen.getByText('No schools yet')).toBeOnTheScreen();
  });

  it('removes a school with the button that a swipe reveals', async () => {
    await renderCampus('Campus');

    swipeCard(-90);
    await pressControl('Remove Longan Elementary');

    expect(screen.getByText('No schools yet')).toBeOnTheScreen();
  });

  it('keeps the button hidden after a short swipe', async () => {
    await renderCampus('Campus');

    swipeCard(-20);

    expect(screen.queryByRole('button', { name: /^Remove/ })).toBeNull();
  });

  it('offers the system settings when notifications are blocked', async () => {
    const services = createFakeServices();
    services.notifications.permission = 'blocked';
    await renderCampus('Campus', { services });

    await pressControl('Open system settings');

    expect(services.device.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('Campus tile on Home', () => {
  it('shows the first school’s temperature and advice', async () => {
    await renderCampus(null);

    expect(
      screen.getByText('Longan Elementary\n28° · Short sleeves'),
    ).toBeOnTheScreen();
  });

  it('names a later school that is under a warning', async () => {
    const schools = [
      { ...createSchools(1)[0], townshipCode: '63000050' },
      LONGAN_SCHOOL,
    ];

    await renderCampus(null, { schools, warnings: [createWarning()] });

    expect(
      screen.getByText('Longan Elementary\nHeavy rain advisory'),
    ).toBeOnTheScreen();
  });

  it('does not evaluate the school directory', async () => {
    await renderCampus(null);

    expect(mockIsDirectoryLoaded).toBe(false);
  });
});

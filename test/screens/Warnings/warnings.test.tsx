import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/fakeServices';
import {
  flushUpdates,
  loadOnboardedStores,
  renderApp,
} from '../../support/renderApp';
import { LONGAN_SCHOOL } from '../../support/schools';
import {
  createUpdateMessage,
  createWarning,
  getTimeAfterHours,
} from '../../support/warnings';

const RAIN = createWarning();
const TYPHOON = createWarning({
  kind: 'typhoon',
  severity: 'warning',
  title: { 'zh-TW': '陸上颱風警報', en: 'Typhoon land warning' },
});
const BANQIAO_RAIN = createWarning({
  episodeId: 'heavy_rain-65000',
  townshipCodes: ['65000010'],
});

let services;
let stores;

async function renderWithWarnings(warnings, route?, params?) {
  services.api.respond('/warnings', warnings);
  await renderApp(stores, route, params);
}

async function tapNotification(id) {
  act(() => services.notifications.emitPress(id));
  await flushUpdates();
}

beforeEach(async () => {
  services = createFakeServices();
  stores = await loadOnboardedStores(services);
});

describe('banner', () => {
  it('shows the most severe warning with a count of the rest', async () => {
    await renderWithWarnings([RAIN, TYPHOON, BANQIAO_RAIN]);

    expect(
      screen.getByRole('button', {
        name: "Warning: Typhoon land warning, Da'an · until today 15:40, 1 more",
      }),
    ).toBeOnTheScreen();
  });

  it('shows a pushed warning at once', async () => {
    await renderWithWarnings([]);

    act(() => services.push.emitMessage(createUpdateMessage([RAIN])));

    expect(await screen.findByText('Heavy rain advisory')).toBeOnTheScreen();
  });

  it('counts the warnings elsewhere when there are none here', async () => {
    await renderWithWarnings([BANQIAO_RAIN]);

    expect(
      screen.getByText('No warnings here · 1 elsewhere'),
    ).toBeOnTheScreen();
  });

  it('says that warnings could not be checked while offline', async () => {
    services.api.isOffline = true;

    await renderWithWarnings([]);

    expect(screen.getByText('Warnings could not be checked')).toBeOnTheScreen();
    expect(screen.queryByText(/No warnings/)).toBeNull();
  });

  it('does not say "No warnings" from the check before a long suspension', async () => {
    await renderWithWarnings([]);
    services.api.respond('/warnings', () => new Promise(() => {}));
    services.device.time = Date.parse(getTimeAfterHours(8));

    act(() => services.device.emitResume());
    await flushUpdates();

    expect(screen.getByText('Checking for warnings…')).toBeOnTheScreen();
  });

  it('names the kinds whose feed is overdue', async () => {
    services.api.respond('/warnings', [], {
      'x-overdue-warning-kinds': 'heavy_rain,earthquake',
    });

    await renderApp(stores);

    expect(
      screen.getByText('No recent data: Heavy rain, Earthquake'),
    ).toBeOnTheScreen();
  });
});

describe('list', () => {
  it('opens from the banner, with this township, saved places and the rest in order', async () => {
    await stores.campus.addSchool({
      ...LONGAN_SCHOOL,
      townshipCode: '65000010',
    });
    const yilanRain = createWarning({
      episodeId: 'heavy_rain-10002',
      townshipCodes: ['10002010'],
    });
    await renderWithWarnings([yilanRain, BANQIAO_RAIN, RAIN]);

    fireEvent.press(
      screen.getByRole('button', { name: /^Advisory: Heavy rain/ }),
    );

    expect(
      (await screen.findAllByRole('button', { name: /Until today/ })).map(
        ({ props }) => props.accessibilityLabel,
      ),
    ).toEqual([
      "Advisory: Heavy rain advisory, Taipei City: Da'an, Until today 15:40",
      'Advisory: Heavy rain advisory, Longan Elementary, Until today 15:40',
      'Advisory: Heavy rain advisory, Yilan County: Yilan City, Until today 15:40',
    ]);
  });

  it('shows that a retry is under way', async () => {
    services.api.isOffline = true;
    await renderWithWarnings([], 'Warnings');
    services.api.isOffline = false;
    services.api.respond('/warnings', () => new Promise(() => {}));

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeBusy();
  });

  it('says that there are no warnings after a retry succeeds', async () => {
    services.api.isOffline = true;
    await renderWithWarnings([], 'Warnings');
    services.api.isOffline = false;

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('No warnings in Taiwan')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it("opens from the list with CWA's text", async () => {
    await renderWithWarnings([RAIN], 'Warnings');

    fireEvent.press(
      screen.getByRole('button', { name: /^Advisory: Heavy rain/ }),
    );

    expect(
      await screen.findByText('臺北市有局部大雨發生的機率。'),
    ).toBeOnTheScreen();
  });

  it('shows the issue, onset and expiry times', async () => {
    const warning = createWarning({
      onsetAt: getTimeAfterHours(15),
      expiresAt: getTimeAfterHours(24),
    });

    await renderWithWarnings([warning], 'WarningDetail', {
      warningId: warning.id,
    });

    expect(
      screen
        .getAllByText(/^(Today|Tomorrow) /)
        .map(({ props }) => props.children),
    ).toEqual(['Tomorrow 00:40', 'Tomorrow 09:40', 'Today 08:40']);
  });

  it('opens from a notification', async () => {
    await renderWithWarnings([RAIN]);

    await tapNotification(RAIN.id);

    expect(
      screen.getByRole('heading', { name: 'What to do' }),
    ).toBeOnTheScreen();
  });

  it('opens from the notification that launched the app, offline', async () => {
    await stores.warnings.receiveUpdate({ warnings: [RAIN], cancelledIds: [] });
    services.api.isOffline = true;
    services.notifications.onPress = (handler) => {
      void Promise.resolve(RAIN.id).then(handler);
      return () => {};
    };

    await renderApp(await loadOnboardedStores(services));

    expect(await screen.findByText(RAIN.text)).toBeOnTheScreen();
  });

  it('shows the current level for the notification of a downgraded warning', async () => {
    await renderWithWarnings([RAIN]);

    await tapNotification('heavy_rain-63000-2');

    expect(
      screen.getByRole('heading', { name: 'Heavy rain advisory' }),
    ).toBeOnTheScreen();
  });

  it('does not claim that a warning has ended while offline', async () => {
    services.api.isOffline = true;
    await renderWithWarnings([]);

    await tapNotification(RAIN.id);

    expect(screen.getByText('This warning may have ended')).toBeOnTheScreen();
  });

  it('says that a warning has ended when its notification is tapped late', async () => {
    await renderWithWarnings([]);

    await tapNotification(RAIN.id);

    expect(screen.getByText('This warning has ended')).toBeOnTheScreen();
  });
});

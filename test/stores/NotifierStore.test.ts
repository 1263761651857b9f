import { createFakeServices } from '../support/fakeServices';
import { loadStores } from '../support/renderApp';
import { LONGAN_SCHOOL, createSchools, saveSchools } from '../support/schools';
import {
  createUpdateMessage,
  createWarning,
  flushPromises,
  getTimeAfterHours,
} from '../support/warnings';

const ADVISORY = createWarning();
const UPGRADE = createWarning({ level: 2 });
const BANQIAO_CODE = '65000010';

let services;
let stores;
let stopNotifier;

async function launchApp() {
  stopNotifier?.();
  stores = await loadStores(services);
  stopNotifier = stores.notifier.start();
  await flushPromises();
}

async function pushWarnings(warnings, cancelledIds?) {
  services.push.emitMessage(createUpdateMessage(warnings, cancelledIds));
  await flushPromises();
}

function listDisplayedIds() {
  return services.notifications.display.mock.calls.map(([{ id }]) => id);
}

beforeEach(async () => {
  services = createFakeServices();
  await launchApp();
  await stores.campus.addSchool(LONGAN_SCHOOL);
});

afterEach(() => stopNotifier());

describe('matching', () => {
  it('names the place, the end time and what to do', async () => {
    await pushWarnings([ADVISORY]);

    expect(services.notifications.display).toHaveBeenCalledWith({
      id: 'heavy_rain-63000-1',
      kind: 'heavy_rain',
      channelName: 'Heavy rain',
      title: 'Heavy rain advisory',
      body: 'Longan Elementary · until 14 Jul 15:40\nStay away from rivers, slopes and underpasses.',
    });
  });

  it('notifies once for a county-wide warning over several schools', async () => {
    await saveSchools(stores, createSchools(2));

    await pushWarnings([
      createWarning({ townshipCodes: ['63000020', '63000030', '63000040'] }),
    ]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });

  it('notifies for a warning that covers only the 20th school', async () => {
    const schools = createSchools(19);
    schools[18].townshipCode = BANQIAO_CODE;
    await saveSchools(stores, schools);

    await pushWarnings([createWarning({ townshipCodes: [BANQIAO_CODE] })]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });

  it.each([
    [
      'an earthquake elsewhere',
      { kind: 'earthquake', townshipCodes: [BANQIAO_CODE] },
    ],
    ['an expired warning', { expiresAt: getTimeAfterHours(0) }],
    ['a malformed warning', { expiresAt: 'soon' }],
  ])('is silent for %s', async (_description, overrides) => {
    await pushWarnings([createWarning(overrides)]);

    expect(listDisplayedIds()).toEqual([]);
  });

  it('is silent for a school with alerts off', async () => {
    await stores.campus.setAlertsOn(LONGAN_SCHOOL.id, false);

    await pushWarnings([ADVISORY]);

    expect(listDisplayedIds()).toEqual([]);
  });

  it('lists a disabled kind without notifying', async () => {
    await stores.settings.setNotifyType('heavy_rain', false);

    await pushWarnings([ADVISORY]);

    expect([stores.warnings.active, listDisplayedIds()]).toEqual([
      [ADVISORY],
      [],
    ]);
  });

  it('notifies when a warning grows to cover the school', async () => {
    await pushWarnings([createWarning({ townshipCodes: ['63000020'] })]);

    await pushWarnings([ADVISORY]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });
});

describe('a warning already in force', () => {
  const BANQIAO_SCHOOL = {
    ...LONGAN_SCHOOL,
    id: 'banqiao',
    townshipCode: BANQIAO_CODE,
  };
  const BANQIAO_RAIN = createWarning({ townshipCodes: [BANQIAO_CODE] });

  it('notifies as soon as a place in its area is saved', async () => {
    await pushWarnings([BANQIAO_RAIN]);

    await stores.campus.addSchool(BANQIAO_SCHOOL);
    await flushPromises();

    expect(listDisplayedIds()).toEqual([BANQIAO_RAIN.id]);
  });

  it('stays silent for a new place while it cannot be confirmed', async () => {
    await pushWarnings([BANQIAO_RAIN]);
    services.api.isOffline = true;
    await stores.warnings.refresh();

    await stores.campus.addSchool(BANQIAO_SCHOOL);
    await flushPromises();

    expect(listDisplayedIds()).toEqual([]);
  });

  it('notifies as soon as its kind is enabled', async () => {
    await stores.settings.setNotifyType('heavy_rain', false);
    await pushWarnings([ADVISORY]);

    await stores.settings.setNotifyType('heavy_rain', true);
    await flushPromises();

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });

  it('does not notify again in another language', async () => {
    await pushWarnings([ADVISORY]);

    await stores.settings.update({ language: 'zh-TW' });
    await flushPromises();

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });
});

describe('episodes', () => {
  it('notifies once for one id by socket and poll at once, then after a restart', async () => {
    services.api.respond('/warnings', [ADVISORY]);

    await Promise.all([stores.warnings.refresh(), pushWarnings([ADVISORY])]);
    await launchApp();

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });

  it('updates the text of a reissue silently', async () => {
    await pushWarnings([ADVISORY]);

    await pushWarnings([createWarning({ text: '雨勢持續。' })]);

    expect([stores.warnings.active[0].text, listDisplayedIds()]).toEqual([
      '雨勢持續。',
      [ADVISORY.id],
    ]);
  });

  it('replaces the notification on an upgrade', async () => {
    await pushWarnings([ADVISORY]);

    await pushWarnings([UPGRADE], [ADVISORY.id]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id, UPGRADE.id]);
    expect(services.notifications.cancel.mock.calls).toEqual([[ADVISORY.id]]);
  });

  it('leaves the notification as it is on a downgrade', async () => {
    await pushWarnings([UPGRADE]);

    await pushWarnings([ADVISORY], [UPGRADE.id]);

    expect(listDisplayedIds()).toEqual([UPGRADE.id]);
    expect(services.notifications.cancel).not.toHaveBeenCalled();
  });

  it('shows only the highest of two levels that arrive together', async () => {
    await pushWarnings([ADVISORY, UPGRADE]);

    expect(listDisplayedIds()).toEqual([UPGRADE.id]);
  });

  it('removes the notification of a cancelled warning', async () => {
    await pushWarnings([ADVISORY]);

    await pushWarnings([], [ADVISORY.id]);

    expect(services.notifications.cancel.mock.calls).toEqual([[ADVISORY.id]]);
  });

  it('removes the notification of a warning lifted while the app was closed', async () => {
    await pushWarnings([ADVISORY]);

    await (await loadStores(services)).notifier.syncInBackground();

    expect(services.notifications.cancel.mock.calls).toEqual([[ADVISORY.id]]);
  });

  it('keeps the notification of a warning that ran until its end time', async () => {
    await pushWarnings([ADVISORY]);
    services.device.time = Date.parse(getTimeAfterHours(7));

    await stores.warnings.refresh();

    expect(services.notifications.cancel).not.toHaveBeenCalled();
  });

  it('notifies again for a new episode', async () => {
    await pushWarnings([ADVISORY]);

    await pushWarnings([createWarning({ episodeId: 'next' })], [ADVISORY.id]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id, 'next-1']);
  });
});

describe('catching up', () => {
  it.each([
    ['the app resumes', () => services.device.emitResume()],
    ['the network returns', () => services.device.emitReconnect()],
    [
      'the socket reconnects after an API restart',
      () => services.push.emitMessage({ type: 'token', token: 'new' }),
    ],
    [
      'a background task runs',
      async () => (await loadStores(services)).notifier.syncInBackground(),
    ],
  ])(
    'notifies once for a missed warning when %s',
    async (_event, emitEvent) => {
      services.api.respond('/warnings', [ADVISORY]);

      await emitEvent();
      await flushPromises();
      await emitEvent();
      await flushPromises();

      expect(listDisplayedIds()).toEqual([ADVISORY.id]);
    },
  );

  it('notifies on a phone whose clock is a week fast', async () => {
    const date = new Date(services.device.time).toUTCString();
    services.device.time += 7 * 86_400_000;
    services.api.respond('/warnings', [ADVISORY], { date });

    await launchApp();

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });

  it('tries again after the system failed to display', async () => {
    services.notifications.display.mockRejectedValueOnce(new Error('busy'));
    await pushWarnings([ADVISORY]);

    await pushWarnings([ADVISORY]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id, ADVISORY.id]);
  });

  it('notifies once while storage is full', async () => {
    services.storage.isFull = true;

    await pushWarnings([ADVISORY]);
    await pushWarnings([ADVISORY]);

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });

  it('saves a delivery once storage has room again', async () => {
    services.api.respond('/warnings', [ADVISORY]);
    services.storage.isFull = true;
    await stores.warnings.refresh();
    services.storage.isFull = false;
    await stores.warnings.refresh();

    await launchApp();

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });
});

describe('permission', () => {
  it('stores the token when notifications are allowed', () => {
    expect(stores.settings.current.pushToken).toBe('test-token');
  });

  it('clears the token when notifications are refused', async () => {
    services.notifications.permission = 'blocked';

    await launchApp();

    expect(stores.settings.current.pushToken).toBeNull();
  });

  it('notifies for a warning in force once permission is granted', async () => {
    services.notifications.permission = 'blocked';
    services.api.respond('/warnings', [ADVISORY]);
    await launchApp();
    expect(listDisplayedIds()).toEqual([]);

    services.notifications.permission = 'granted';
    services.device.emitResume();
    await flushPromises();

    expect(listDisplayedIds()).toEqual([ADVISORY.id]);
  });
});

import notifee, { EventType } from '@notifee/react-native';
import { createNotificationService } from '../../src/native/notifications';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const library = notifee as unknown as Record<keyof typeof notifee, jest.Mock>;

const RAIN = {
  id: 'rain-1',
  kind: 'heavy_rain',
  channelName: '豪大雨',
  title: '大雨特報',
  body: '龍安國小，至今天 20:00',
} as const;
const RAIN_NOTIFICATION = { id: 'rain-1', data: { warningId: 'rain-1' } };
const RAIN_PRESS = {
  type: EventType.PRESS,
  detail: { notification: RAIN_NOTIFICATION },
};

function getDisplayed() {
  return library.displayNotification.mock.calls.map(
    ([notification]) => notification,
  );
}

function setTray(ids: string[]) {
  library.getDisplayedNotifications.mockResolvedValue(
    ids.map((id) => ({
      notification: {
        id,
        android: {
          groupId: 'heavy_rain',
          groupSummary: id.startsWith('summary:'),
        },
      },
    })),
  );
}

async function subscribeToPresses(service = createNotificationService()) {
  const handler = jest.fn();
  const unsubscribe = service.onPress(handler);
  await new Promise(setImmediate);
  return { handler, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('android');
  library.getInitialNotification.mockResolvedValue(null);
});

describe('display', () => {
  it("names the kind's channel in the app's language", async () => {
    await createNotificationService().display(RAIN);

    expect(library.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'heavy_rain', name: '豪大雨' }),
    );
  });

  it('groups a warning under a summary on Android', async () => {
    await createNotificationService().display(RAIN);

    expect(getDisplayed()).toMatchObject([
      { id: 'rain-1', title: '大雨特報', android: { groupId: 'heavy_rain' } },
      { android: { groupId: 'heavy_rain', groupSummary: true } },
    ]);
  });

  it('groups a warning by thread on iOS', async () => {
    setPlatform('ios');

    await createNotificationService().display(RAIN);

    expect(getDisplayed()).toMatchObject([
      { id: 'rain-1', ios: { threadId: 'heavy_rain' } },
    ]);
  });

  it.each([
    ['android', '&lt;b>A &amp; B<br>20:00'],
    ['ios', '<b>A & B\n20:00'],
  ] as const)('keeps markup in a name as text on %s', async (os, expected) => {
    setPlatform(os);

    await createNotificationService().display({
      ...RAIN,
      body: '<b>A & B\n20:00',
    });

    expect(getDisplayed()[0].body).toBe(expected);
  });

  it('rejects when the system refuses the notification', async () => {
    library.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));

    await expect(createNotificationService().display(RAIN)).rejects.toThrow(
      'Not allowed',
    );
  });
});

describe('cancel', () => {
  it('removes the summary with its last warning', async () => {
    setTray(['rain-1', 'summary:heavy_rain']);

    await createNotificationService().cancel('rain-1');

    expect(library.cancelDisplayedNotifications).toHaveBeenCalledWith([
      'rain-1',
      'summary:heavy_rain',
    ]);
  });

  it('keeps the summary of another warning', async () => {
    setTray(['rain-1', 'rain-2', 'summary:heavy_rain']);

    await createNotificationService().cancel('rain-1');

    expect(library.cancelDisplayedNotifications).toHaveBeenCalledWith([
      'rain-1',
    ]);
  });
});

describe('onPress', () => {
  it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
    'reports a tap from %s',
    async (source) => {
      const { handler } = await subscribeToPresses();

      await library[source].mock.lastCall[0](RAIN_PRESS);

      expect(handler.mock.calls).toEqual([['rain-1']]);
    },
  );

  it.each([
    ['a dismissal', { ...RAIN_PRESS, type: EventType.DISMISSED }],
    [
      'a tap on a summary',
      { ...RAIN_PRESS, detail: { notification: { id: 'summary:heat' } } },
    ],
  ])('ignores %s', async (_name, event) => {
    const { handler } = await subscribeToPresses();

    await library.onForegroundEvent.mock.lastCall[0](event);

    expect(handler).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the Android app', async () => {
    library.getInitialNotification.mockResolvedValueOnce({
      notification: RAIN_NOTIFICATION,
    });

    const { handler } = await subscribeToPresses();

    expect(handler.mock.calls).toEqual([['rain-1']]);
  });

  it('reports an earlier tap to the first handler only', async () => {
    const service = createNotificationService();
    await library.onBackgroundEvent.mock.lastCall[0](RAIN_PRESS);

    const first = await subscribeToPresses(service);
    const second = await subscribeToPresses(service);

    expect(first.handler.mock.calls).toEqual([['rain-1']]);
    expect(second.handler).not.toHaveBeenCalled();
  });

  it('stops reporting after unsubscribe', async () => {
    const { handler, unsubscribe } = await subscribeToPresses();

    unsubscribe();
    await library.onForegroundEvent.mock.lastCall[0](RAIN_PRESS);

    expect(handler).not.toHaveBeenCalled();
  });
});

import BackgroundFetch from 'react-native-background-fetch';
import {
  registerHeadlessSync,
  scheduleBackgroundSync,
} from '../../src/native/backgroundSync';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const configure = BackgroundFetch.configure as jest.Mock;
const registerHeadlessTask = BackgroundFetch.registerHeadlessTask as jest.Mock;
const sync = jest.fn();
const warn = jest.spyOn(console, 'warn');

async function scheduleSync() {
  await scheduleBackgroundSync(sync);
  const [options, onEvent, onTimeout] = configure.mock.lastCall;
  return { options, onEvent, onTimeout };
}

beforeEach(() => {
  jest.resetAllMocks();
});

it('keeps running after termination and reboot', async () => {
  const { options } = await scheduleSync();

  expect(options).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

it('does not finish the task while the sync is pending', async () => {
  sync.mockReturnValue(new Promise(() => {}));
  const { onEvent } = await scheduleSync();

  onEvent('task-1');
  await new Promise(setImmediate);

  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
});

it('finishes the task when the sync fails', async () => {
  sync.mockRejectedValue(new Error('Offline'));
  const { onEvent } = await scheduleSync();

  await onEvent('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes the task when it times out', async () => {
  const { onTimeout } = await scheduleSync();

  onTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('only logs when Background App Refresh is off', async () => {
  configure.mockRejectedValue('1');

  await scheduleBackgroundSync(sync);

  expect(warn).toHaveBeenCalledWith('Background sync is unavailable.', '1');
});

it.each([
  [false, 1],
  [true, 0],
])(
  'finishes a headless task with timeout=%p after %i syncs',
  async (timeout, expectedCount) => {
    registerHeadlessSync(sync);

    await registerHeadlessTask.mock.lastCall[0]({ taskId: 'task-1', timeout });

    expect(sync).toHaveBeenCalledTimes(expectedCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);

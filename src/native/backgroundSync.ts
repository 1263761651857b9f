import BackgroundFetch from 'react-native-background-fetch';

type Sync = () => Promise<unknown>;

// The shortest interval that either system allows.
const MINIMUM_INTERVAL_MINUTES = 15;

async function runTask(taskId: string, sync: Sync): Promise<void> {
  try {
    await sync();
  } catch (error) {
    console.warn(`Background sync failed: taskId=${taskId}`, error);
  } finally {
    // The system throttles an app that leaves a task unfinished.
    BackgroundFetch.finish(taskId);
  }
}

/** Android runs this task without an activity once the app has been terminated. */
export function registerHeadlessSync(sync: Sync): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runTask(taskId, sync);
    }
  });
}

export async function scheduleBackgroundSync(sync: Sync): Promise<void> {
  try {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      (taskId) => runTask(taskId, sync),
      (taskId) => BackgroundFetch.finish(taskId),
    );
  } catch (error) {
    // iOS rejects while Background App Refresh is off. The app still syncs on resume.
    console.warn('Background sync is unavailable.', error);
  }
}

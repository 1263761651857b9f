import { act, render } from '@testing-library/react-native';
import { App } from '../../App';
import { getTownship } from '../../src/domain/townships';
import { navigationRef } from '../../src/navigation/Stack';
import { AppStores } from '../../src/stores/AppStores';
import { createFakeServices } from './fakeServices';
import { flushPromises } from './warnings';

export const DAAN_CODE = '63000030';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Stores as after a launch. Passing the same `services` again is a restart. */
export async function loadStores(services = createFakeServices()) {
  const stores = new AppStores(services);
  await stores.load();
  return stores;
}

/** Stores of a user who has finished onboarding and chosen Da'an. */
export async function loadOnboardedStores(services = createFakeServices()) {
  const stores = await loadStores(services);
  await stores.place.selectTownship(getTownship(DAAN_CODE));
  await stores.settings.update({ hasCompletedOnboarding: true });
  return stores;
}

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushUpdates() {
  await act(flushPromises);
}

/** Renders the whole app, and opens `route` above Home if given. */
export async function renderApp(stores, route?, params?) {
  // A real timer of a list or an animation can fire outside `act`. `findBy` and `waitFor` advance these.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  render(<App stores={stores} initialMetrics={PHONE_METRICS} />);
  await flushUpdates();
  if (route) {
    act(() => navigationRef.navigate(route, params));
    await flushUpdates();
  }
}

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from './fakeServices';
import { pressControl } from './interactions';
import { FORECAST_POINTS } from './places';
import { flushUpdates, loadOnboardedStores, renderApp } from './renderApp';

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function searchPlace(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushUpdates();
}

export async function addStop(query, resultName) {
  await pressControl('Add a stop');
  await searchPlace(query);
  await pressControl(resultName);
}

/** Opens Trips with `drafts` saved. */
export async function openTrips(drafts = [], services = createFakeServices()) {
  services.api.respond('/forecast-points', FORECAST_POINTS);
  const stores = await loadOnboardedStores(services);
  for (const draft of drafts) {
    await stores.trips.saveTrip(draft);
  }
  await renderApp(stores, 'Trips');
  return { services, stores };
}

/** Opens the editor on `draft` from its detail screen, or on a new trip. */
export async function openEditor(draft?, services?) {
  const context = await openTrips(draft ? [draft] : [], services);
  if (draft) {
    await pressControl(new RegExp(`^${draft.title}`));
    await pressControl('Edit trip');
  } else {
    await pressControl('Add a trip');
  }
  return context;
}

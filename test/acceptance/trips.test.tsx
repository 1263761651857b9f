import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../support/fakeServices';
import { pressControl } from '../support/interactions';
import { createDays, createSnapshot } from '../support/snapshots';
import {
  addStop,
  enterText,
  openEditor,
  openTrips,
} from '../support/tripActions';
import {
  createDraft,
  createStop,
  createStops,
  openTrip,
} from '../support/trips';

function readStorage({ storage }) {
  return [...storage.items.values()].join();
}

it('acceptance check 1: Empty Trips', async () => {
  await openTrips();

  expect(screen.getByText('No trips yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a trip' })).toBeVisible();
});

it('acceptance check 2: Invalid trip dates', async () => {
  const { services } = await openEditor();
  await enterText('Trip name', 'Reversed');

  await pressControl('End, Thu 15 Jul');
  await pressControl('Mon 12 July');
  await pressControl('Save trip');

  expect(
    screen.getByText("The end date can't be before the start date."),
  ).toBeVisible();
  expect(readStorage(services)).not.toContain('Reversed');
});

it('acceptance check 3: Trip with forecast', async () => {
  const services = createFakeServices();
  const daily = createDays().map((day) =>
    day.date === '2027-07-15'
      ? { ...day, minTempC: 4, maxTempC: 12, rainChance: 70 }
      : day,
  );
  services.api.respond('/weather', ({ query }) =>
    createSnapshot(query.lat === 23.47 ? { daily } : {}),
  );
  await openEditor(undefined, services);
  await enterText('Trip name', 'Summit day');
  await addStop('玉山', /^Yushan, Mountain/);

  await pressControl('Save trip');

  expect(await screen.findByText('4–12°')).toBeVisible();
  expect(screen.getByLabelText('Rain 70%')).toBeVisible();
});

it('acceptance check 4: Trip deletion', async () => {
  const { services } = await openEditor(createDraft({ stops: createStops(3) }));
  expect(readStorage(services)).toContain('Stop 3');

  await pressControl('Delete trip');
  await pressControl('Delete');

  expect(await screen.findByText('No trips yet')).toBeVisible();
  expect(readStorage(services)).not.toMatch(/Summer trip|Stop \d/);
});

it('acceptance check 11: Share card', async () => {
  const { services } = await openTrip([
    createStop({ id: 'park', name: 'Forest Park' }),
    createStop({ id: 'market', name: 'Night market', time: '20:00' }),
  ]);

  await pressControl('Share trip');

  await waitFor(() =>
    expect(services.share.openSheet).toHaveBeenCalledTimes(1),
  );
  expect(services.share.openSheet.mock.calls[0][0].imageUri).toMatch(
    /^image:Summer trip.*Forest Park.*24–29°\|Rain 20%.*Night market.*26°\|Rain 20%/,
  );
});

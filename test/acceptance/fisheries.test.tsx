import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import {
  createCoastalSnapshot,
  createSpotDraft,
  loadStoresWithSpots,
} from '../support/spots';

it('acceptance check 5: Species flag', async () => {
  const { stores, spotId } = await loadStoresWithSpots(
    [createSpotDraft({ speciesIds: ['mahi_mahi'] })],
    { snapshot: createCoastalSnapshot({ seaTempC: 18 }) },
  );

  await renderApp(stores, 'SpotDetail', { spotId });

  expect(screen.getByText(/^Indicative 20–28°/)).toBeOnTheScreen();
  expect(screen.getByText('Out of range')).toBeOnTheScreen();
});

it('acceptance check 9: Spot limit', async () => {
  const { stores } = await loadStoresWithSpots(
    Array(20).fill(createSpotDraft()),
  );
  await renderApp(stores, 'Fisheries');

  await pressControl('Add a spot');

  expect(
    screen.getByText('You can keep up to 20 spots. Delete one to add another.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('New spot')).toBeNull();
});

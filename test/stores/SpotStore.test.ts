import { loadStores } from '../support/renderApp';
import { createSpotDraft, loadStoresWithSpots } from '../support/spots';

it('keeps a spot after a restart', async () => {
  const draft = createSpotDraft({ speciesIds: ['greyfish'] });
  const { services } = await loadStoresWithSpots([draft]);

  const { spots } = await loadStores(services);

  expect(spots.all).toMatchObject([draft]);
});

it('keeps a deleted spot out of storage', async () => {
  const { services, stores, spotId } = await loadStoresWithSpots([
    createSpotDraft(),
  ]);

  await stores.spots.deleteSpot(spotId);

  expect((await loadStores(services)).spots.all).toEqual([]);
});

it('holds the limit when two spots are added at once', async () => {
  const { stores } = await loadStoresWithSpots(
    Array(19).fill(createSpotDraft()),
  );

  await Promise.all([
    stores.spots.saveSpot(createSpotDraft()),
    stores.spots.saveSpot(createSpotDraft()),
  ]);

  expect(stores.spots.all).toHaveLength(20);
});

it('allows an edit when the list is full', async () => {
  const { stores, spotId } = await loadStoresWithSpots(
    Array(20).fill(createSpotDraft()),
  );

  await stores.spots.saveSpot(createSpotDraft({ name: 'Renamed' }), spotId);

  expect(stores.spots.getSpot(spotId).name).toBe('Renamed');
});

import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/interactions';
import { pressTwice } from '../../support/pressTwice';
import { flushUpdates, renderApp } from '../../support/renderApp';
import { createSpotDraft, loadStoresWithSpots } from '../../support/spots';

async function openNewSpot() {
  const context = await loadStoresWithSpots([]);
  await renderApp(context.stores, 'Fisheries');
  await pressControl('Add a spot');
  return context;
}

async function openSavedSpot(values = {}) {
  const context = await loadStoresWithSpots([createSpotDraft(values)]);
  await renderApp(context.stores, 'Fisheries');
  await pressControl(/Shore fishing/);
  await pressControl('Edit spot');
  return context;
}

async function pickBadouzi() {
  await pressControl('Choose a place');
  await pressControl(/^Badouzi Fishing Port/);
}

async function typeName(name) {
  fireEvent.changeText(screen.getByLabelText('Spot name'), name);
  await flushUpdates();
}

describe('a new spot', () => {
  it('is saved with its place, activity and species', async () => {
    const { stores } = await openNewSpot();

    await pickBadouzi();
    await pressControl('Port', 'radio');
    await pressControl('Hairtail', 'checkbox');
    await pressControl('Save spot');

    expect(stores.spots.all).toMatchObject([
      {
        name: 'Badouzi Fishing Port',
        type: 'port',
        lat: 25.1425,
        lon: 121.7905,
        townshipCode: '10017010',
        speciesIds: ['hairtail'],
      },
    ]);
  });

  it('is saved once after a double tap', async () => {
    const { stores } = await openNewSpot();
    await pickBadouzi();

    await pressTwice('Save spot');

    expect(stores.spots.all).toHaveLength(1);
  });

  it('opens after it is saved', async () => {
    await openNewSpot();

    await pickBadouzi();
    await pressControl('Save spot');

    expect(
      screen.getByRole('heading', { name: 'Badouzi Fishing Port' }),
    ).toBeOnTheScreen();
  });

  it('keeps a typed name when the place is picked', async () => {
    await openNewSpot();
    await typeName('My rock');

    await pickBadouzi();

    expect(screen.getByLabelText('Spot name')).toHaveDisplayValue('My rock');
  });

  it('needs a name and a position', async () => {
    const { stores } = await openNewSpot();

    await pressControl('Save spot');

    expect(screen.getByText('Choose where the spot is.')).toBeOnTheScreen();
    expect(screen.getByText('Give the spot a name.')).toBeOnTheScreen();
    expect(stores.spots.all).toEqual([]);
  });

  it('stays in the form when storage is full', async () => {
    const { services } = await openNewSpot();
    await pickBadouzi();
    services.storage.isFull = true;

    await pressControl('Save spot');

    expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Spot name')).toHaveDisplayValue(
      'Badouzi Fishing Port',
    );
  });

  it('is left without a question while untouched', async () => {
    await openNewSpot();

    await pressControl('Back');

    expect(
      screen.getByRole('heading', { name: 'No spots yet' }),
    ).toBeOnTheScreen();
  });

  it('asks before a picked place is lost', async () => {
    await openNewSpot();
    await pickBadouzi();

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a saved spot', () => {
  it('shows its new name after an edit', async () => {
    await openSavedSpot();
    await typeName('North rock');

    await pressControl('Save spot');

    expect(
      screen.getByRole('heading', { name: 'North rock' }),
    ).toBeOnTheScreen();
  });

  it('refuses a sixth species', async () => {
    await openSavedSpot({
      speciesIds: ['milkfish', 'tilapia', 'cobia', 'pompano', 'greyfish'],
    });

    await pressControl('Hairtail', 'checkbox');

    expect(
      screen.getByText(/^You can choose up to 5 species/),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('checkbox', { name: 'Hairtail' }),
    ).not.toBeChecked();
  });

  it('is kept when deletion is cancelled', async () => {
    const { stores } = await openSavedSpot();

    await pressControl('Delete spot');
    await pressControl('Cancel');

    expect(stores.spots.all).toHaveLength(1);
  });

  it('is deleted after confirmation, despite unsaved edits', async () => {
    await openSavedSpot();
    await typeName('North rock');

    await pressControl('Delete spot');
    await pressControl('Delete');

    expect(
      screen.getByRole('heading', { name: 'No spots yet' }),
    ).toBeOnTheScreen();
  });
});

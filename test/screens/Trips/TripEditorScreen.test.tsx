import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl } from '../../support/interactions';
import { pressTwice } from '../../support/pressTwice';
import {
  addStop,
  enterText,
  openEditor,
  searchPlace,
} from '../../support/tripActions';
import { createDraft, createStop, createStops } from '../../support/trips';

const ONE_STOP_TRIP = createDraft({ stops: [createStop()] });

async function saveAndGetStops(stores) {
  await pressControl('Save trip');
  return stores.trips.all[0].stops;
}

describe('Trip Editor', () => {
  it('asks for a name', async () => {
    await openEditor();

    await pressControl('Save trip');

    expect(screen.getByText('Give the trip a name.')).toBeVisible();
  });

  it('takes the start and then the end from the calendar', async () => {
    const { stores } = await openEditor();
    await enterText('Trip name', 'Long trip');

    await pressControl('Start, Thu 15 Jul');
    await pressControl('Fri 30 July');
    await pressControl('Next month');
    await pressControl('Mon 2 August');
    await pressControl('Save trip');

    expect(stores.trips.all).toMatchObject([
      { startDate: '2027-07-30', endDate: '2027-08-02' },
    ]);
  });

  it('saves one trip after a double tap', async () => {
    const { stores } = await openEditor();
    await enterText('Trip name', 'Summit day');

    await pressTwice('Save trip');

    expect(stores.trips.all).toHaveLength(1);
  });

  it('names an unnamed trip after its first stop', async () => {
    const { stores } = await openEditor();

    await addStop('中央尖山', /^Zhongyangjian/);
    await pressControl('Save trip');

    expect(stores.trips.all).toMatchObject([
      { title: 'Zhongyangjian Mountain' },
    ]);
  });

  it('states the limit of 30 days', async () => {
    await openEditor();

    await pressControl('End, Thu 15 Jul');
    await pressControl('Next month');
    await pressControl('Sat 14 August');

    expect(screen.getByText('A trip can last up to 30 days.')).toBeVisible();
  });

  it('states the limit of 30 stops', async () => {
    await openEditor(createDraft({ stops: createStops(30) }));

    await pressControl('Add a stop');

    expect(
      screen.getByText('A trip can have up to 30 stops.'),
    ).toBeOnTheScreen();
  });

  it("saves a stop's name, date, time and activity", async () => {
    const { stores } = await openEditor(createDraft());
    await addStop('玉山', /^Yushan, Mountain/);

    await enterText('Stop name', 'Main Peak');
    await pressControl('Fri 16 Jul', 'radio');
    await pressControl('Set a time', 'radio');
    await act(async () =>
      screen.getByTestId('time-picker').props.onChange('05:30'),
    );
    fireEvent.press(screen.getAllByRole('radio', { name: 'Stargazing' })[1]);

    expect(await saveAndGetStops(stores)).toMatchObject([
      {
        name: 'Main Peak',
        lat: 23.47,
        date: '2027-07-16',
        time: '05:30',
        activity: 'stargazing',
      },
    ]);
  });

  it("takes a stop's date from a calendar on a long trip", async () => {
    const { stores } = await openEditor({
      ...ONE_STOP_TRIP,
      endDate: '2027-07-30',
    });

    await pressControl(/^Forest Park,/);
    await pressControl('Thu 15 Jul', 'radio');
    await pressControl('Thu 29 July');

    expect(await saveAndGetStops(stores)).toMatchObject([
      { date: '2027-07-29' },
    ]);
  });

  it("clears a stop's time", async () => {
    const { stores } = await openEditor(
      createDraft({ stops: [createStop({ time: '10:00' })] }),
    );

    await pressControl(/^Forest Park,/);
    await pressControl('All day', 'radio');

    expect(await saveAndGetStops(stores)).toMatchObject([{ time: null }]);
  });

  it('moves a stop to another place', async () => {
    const { stores } = await openEditor(ONE_STOP_TRIP);

    await pressControl(/^Forest Park,/);
    await pressControl('Change place');
    await searchPlace('玉山');
    await pressControl(/^Yushan, Mountain/);

    expect(await saveAndGetStops(stores)).toMatchObject([
      { id: 'stop', name: 'Yushan', lat: 23.47 },
    ]);
  });

  it("keeps a stop's name when its pin moves", async () => {
    const { stores } = await openEditor(ONE_STOP_TRIP);

    await pressControl(/^Forest Park,/);
    await pressControl('Change place');
    fireEvent(screen.getByTestId('map'), 'press', { lat: 25.02, lon: 121.55 });
    await pressControl('Use this place');

    expect(await saveAndGetStops(stores)).toMatchObject([
      { name: 'Forest Park', lat: 25.02 },
    ]);
  });

  it('sets no time when the time dialog is cancelled', async () => {
    const { stores } = await openEditor(ONE_STOP_TRIP);

    await pressControl(/^Forest Park,/);
    await pressControl('Set a time', 'radio');
    await act(async () => screen.getByTestId('time-picker').props.onClose());

    expect(await saveAndGetStops(stores)).toMatchObject([{ time: null }]);
  });

  it('shifts all stops with a postponed trip', async () => {
    const stops = [
      createStop(),
      createStop({ id: 'last', date: '2027-07-17' }),
    ];
    const { stores } = await openEditor(createDraft({ stops }));

    await pressControl('Start, Thu 15 Jul');
    await pressControl('Thu 22 July');
    await pressControl('Shift all stops together');

    expect(await saveAndGetStops(stores)).toMatchObject([
      { date: '2027-07-22' },
      { date: '2027-07-24' },
    ]);
  });

  it('removes a stop', async () => {
    const { stores } = await openEditor(createDraft({ stops: createStops(2) }));

    await pressControl(/^Stop 1,/);
    await pressControl('Remove stop');

    expect(await saveAndGetStops(stores)).toMatchObject([{ name: 'Stop 2' }]);
  });

  it("shows and clears the error of a stop's empty name", async () => {
    await openEditor(ONE_STOP_TRIP);
    await pressControl(/^Forest Park,/);

    await enterText('Stop name', '');
    expect(screen.getByText('Give the stop a name.')).toBeVisible();
    await enterText('Stop name', 'Park');

    expect(screen.queryByText('Give the stop a name.')).toBeNull();
  });

  it('keeps the typed text when storage is full', async () => {
    const { services } = await openEditor();
    await enterText('Trip name', 'Summit day');
    services.storage.isFull = true;

    await pressControl('Save trip');

    expect(screen.getByDisplayValue('Summit day')).toBeVisible();
  });

  it('asks before leaving with unsaved changes', async () => {
    await openEditor();
    await addStop('玉山', /^Yushan, Mountain/);

    await pressControl('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves at once without changes', async () => {
    await openEditor(ONE_STOP_TRIP);

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Share trip' })).toBeVisible();
  });

  it('returns to the list, not the editor, from a new trip', async () => {
    await openEditor();
    await enterText('Trip name', 'Summit day');
    await pressControl('Save trip');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /^Summit day/ })).toBeVisible();
  });

  it('keeps the trip when deletion is cancelled', async () => {
    const { stores } = await openEditor(ONE_STOP_TRIP);

    await pressControl('Delete trip');
    await pressControl('Cancel');

    expect(stores.trips.all).toHaveLength(1);
  });
});

describe('shortening a trip past a stop', () => {
  async function shortenTrip() {
    const context = await openEditor(
      createDraft({ stops: [createStop({ date: '2027-07-17' })] }),
    );
    await pressControl('End, Sat 17 Jul');
    await pressControl('Fri 16 July');
    return context;
  }

  it('marks the stop', async () => {
    await shortenTrip();

    expect(
      screen.getByText("This date is outside the trip's dates."),
    ).toBeVisible();
  });

  it('is not saved', async () => {
    const { stores } = await shortenTrip();

    await pressControl('Save trip');

    expect(stores.trips.all).toMatchObject([
      { endDate: '2027-07-17', stops: [{ date: '2027-07-17' }] },
    ]);
  });

  it('can move the stop to the new last day', async () => {
    const { stores } = await shortenTrip();

    await pressControl('Move to the nearest trip day');

    expect(
      screen.getByRole('button', { name: /^Forest Park, Fri 16 Jul/ }),
    ).toBeVisible();
    expect(await saveAndGetStops(stores)).toMatchObject([
      { date: '2027-07-16' },
    ]);
  });
});

import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { createSchools } from '../../support/schools';
import { renderCampus } from './renderCampus';

const NANGAN_REGION = {
  lat: 26.141,
  lon: 119.926,
  latDelta: 0.01,
  lonDelta: 0.01,
};

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
}

describe('School Search', () => {
  it('adds a found school to Campus', async () => {
    const { campus } = await renderCampus('SchoolSearch', { schools: [] });

    typeQuery('台北 龍安國民小學');
    await pressControl('Add Longan Elementary');

    expect(campus.savedSchools).toMatchObject([{ name: '龍安國小' }]);
  });

  it('shows the limit message for a 21st school', async () => {
    await renderCampus('SchoolSearch', { schools: createSchools(20) });

    typeQuery('longan');
    await pressControl('Add Longan Elementary');

    expect(
      screen.getByText(
        'You can save up to 20 schools. Remove one to add another.',
      ),
    ).toBeOnTheScreen();
  });

  it('filters the matches by level', async () => {
    await renderCampus('SchoolSearch');
    typeQuery('龍安');

    await pressControl('Preschool', 'radio');

    expect(screen.getByText('2 matches')).toBeOnTheScreen();
  });

  it('offers all levels when the filter hides every match', async () => {
    await renderCampus('SchoolSearch');
    await pressControl('University', 'radio');
    typeQuery('龍安');

    await pressControl('Search all levels');

    expect(screen.getByText('4 matches')).toBeOnTheScreen();
  });

  it('lists the schools around the map’s new centre', async () => {
    await renderCampus('SchoolSearch');

    fireEvent(screen.getByTestId('map'), 'regionChange', NANGAN_REGION);

    expect(screen.getByText('Near Nangan')).toBeOnTheScreen();
    expect(screen.getByText(/^仁愛國小/)).toBeOnTheScreen();
  });

  it('shows the school of a pressed marker', async () => {
    await renderCampus('SchoolSearch');
    await pressControl('Elementary', 'radio');
    fireEvent(screen.getByTestId('map'), 'regionChange', NANGAN_REGION);

    fireEvent.press(screen.getByLabelText("Ren'ai Elementary"));

    expect(screen.getAllByRole('button', { name: /^Add / })).toHaveLength(1);
  });

  it('centres on the user after locating them', async () => {
    await renderCampus('SchoolSearch');

    await pressControl('Use my location');

    expect(screen.getByText('Near you')).toBeOnTheScreen();
  });

  it('suggests searching when location is denied', async () => {
    const services = createFakeServices();
    services.location.permission = 'blocked';
    await renderCampus('SchoolSearch', { services });

    await pressControl('Use my location');

    expect(
      screen.getByText(/Search by name or district instead/),
    ).toBeOnTheScreen();
  });

  it('lists nearby schools without a map provider', async () => {
    const services = { ...createFakeServices(), MapView: null };

    await renderCampus('SchoolSearch', { services });

    expect(screen.getByText("Near Da'an")).toBeOnTheScreen();
  });
});

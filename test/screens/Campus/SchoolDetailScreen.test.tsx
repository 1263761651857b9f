import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../../src/domain/taiwanTime';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { createHours } from '../../support/snapshots';
import { createWarning } from '../../support/warnings';
import { renderCampus } from './renderCampus';

describe('School Detail', () => {
  it('suggests a warm jacket below 15 °C', async () => {
    await renderCampus('SchoolDetail', { snapshot: { tempC: 12 } });

    expect(screen.getByLabelText('Warm jacket, 12° now')).toBeOnTheScreen();
  });

  it('suggests no jacket when temperatures are missing', async () => {
    const snapshot = { tempC: null, hourly: createHours({ tempC: null }) };

    await renderCampus('SchoolDetail', { snapshot });

    expect(screen.queryByText(/jacket/)).toBeNull();
  });

  it('suggests an umbrella under a rain warning, whatever the forecast', async () => {
    await renderCampus('SchoolDetail', { warnings: [createWarning()] });

    expect(
      screen.getByLabelText('Umbrella, Heavy rain advisory'),
    ).toBeOnTheScreen();
  });

  it('suggests an umbrella for a storm between drop-off and pick-up', async () => {
    const hourly = createHours();
    hourly[4].rainChance = 90;

    await renderCampus('SchoolDetail', { snapshot: { hourly } });

    expect(
      screen.getByLabelText('Umbrella, 90% rain during school hours'),
    ).toBeOnTheScreen();
  });

  it('does not rule out an umbrella when the rain forecast is missing', async () => {
    await renderCampus('SchoolDetail', {
      snapshot: { rainChance: 10, hourly: createHours({ rainChance: null }) },
    });

    expect(screen.queryByText('No umbrella')).toBeNull();
  });

  it('gives hints for the next pick-up and drop-off', async () => {
    await renderCampus('SchoolDetail');

    expect(screen.getByText('today 16:00')).toBeOnTheScreen();
    expect(screen.getByText('tomorrow 07:00')).toBeOnTheScreen();
  });

  it('summarizes the chart in Fahrenheit when that is the unit', async () => {
    await renderCampus('SchoolDetail', {
      snapshot: { hourly: createHours({ tempC: 30 }) },
      settings: { temperatureUnit: 'fahrenheit' },
    });

    expect(
      screen.getByRole('img', { name: /^Temperature 86° over/ }),
    ).toBeOnTheScreen();
  });

  it('labels the chart’s axis in Fahrenheit when that is the unit', async () => {
    await renderCampus('SchoolDetail', {
      snapshot: { hourly: createHours({ tempC: 20 }) },
      settings: { temperatureUnit: 'fahrenheit' },
    });

    expect(screen.getByText('69°')).toBeOnTheScreen();
  });

  it('starts the chart of a five-hour-old snapshot at the current hour', async () => {
    const services = createFakeServices();
    services.device.time += 5 * HOUR_MS;

    await renderCampus('SchoolDetail', { services });

    expect(screen.getByText('14:00 · 26° · 20% rain')).toBeOnTheScreen();
  });

  it('labels the forecast that stands in for an old current value', async () => {
    const services = createFakeServices();
    services.device.time += 5 * HOUR_MS;

    await renderCampus('SchoolDetail', { services });

    expect(screen.getByText('14:40 · Forecast')).toBeOnTheScreen();
  });

  it('turns a school’s alerts off', async () => {
    const { campus } = await renderCampus('SchoolDetail');

    await pressControl('Warning alerts', 'switch');

    expect(campus.watchedPlaces).toEqual([]);
  });

  it('saves a school opened from the directory', async () => {
    await renderCampus('SchoolDetail', { schools: [] });

    await pressControl('Add school');

    expect(
      screen.getByRole('switch', { name: 'Warning alerts' }),
    ).toBeChecked();
  });

  it('offers to add a school back after its removal', async () => {
    await renderCampus('SchoolDetail');

    await pressControl('Remove school');

    expect(
      screen.getByRole('button', { name: 'Add school' }),
    ).toBeOnTheScreen();
  });

  it('says when a school’s position is approximate', async () => {
    await renderCampus('SchoolDetail', { schoolId: 'university-3002' });

    expect(screen.getByText(/exact position isn't listed/)).toBeOnTheScreen();
  });

  it('says when the id is not in the directory', async () => {
    await renderCampus('SchoolDetail', { schoolId: 'elementary-000000' });

    expect(screen.getByText('School not found')).toBeOnTheScreen();
  });
});

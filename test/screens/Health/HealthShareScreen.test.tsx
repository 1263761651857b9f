import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../support/fakeServices';
import { pressControl } from '../../support/interactions';
import { loadOnboardedStores, renderApp } from '../../support/renderApp';
import { createDays, createSnapshot } from '../../support/snapshots';

async function openShare(weather = {}, settings = {}) {
  const services = createFakeServices();
  services.api.respond('/weather', createSnapshot(weather));
  const stores = await loadOnboardedStores(services);
  await stores.settings.update(settings);
  await renderApp(stores, 'HealthShare');
  return services;
}

async function shareCard({ share }) {
  await pressControl('Share card');
  await waitFor(() => expect(share.openSheet).toHaveBeenCalled());
  return share.openSheet.mock.calls[0][0];
}

describe('Health share', () => {
  it('shares the most urgent tip as text', async () => {
    const services = await openShare({ uv: 6 });

    expect((await shareCard(services)).message).toBe(
      "Health tip\nDa'an, Taipei · Wed 14 July\n\n" +
        'UV · Moderate · Now · Index 6\nWear a hat and sunscreen outdoors, even under cloud.\n\n' +
        'Sunisle · Updated 09:35 · Source: Central Weather Administration',
    );
  });

  it('draws the chosen topic on the image', async () => {
    const services = await openShare({ uv: 6 });

    await pressControl('Air pollution', 'radio');

    expect((await shareCard(services)).imageUri).toContain('Now · AQI 38');
  });

  it('addresses a reminder to the relative, with the note', async () => {
    const services = await openShare();

    await pressControl('Care reminder', 'tab');
    fireEvent.changeText(
      screen.getByLabelText('Their name (optional)'),
      ' 阿嬤 ',
    );
    fireEvent.changeText(
      screen.getByLabelText('Your message (optional)'),
      '<b>週末回去看你</b>',
    );

    expect((await shareCard(services)).imageUri).toMatch(
      /Take care, 阿嬤\|.*\|<b>週末回去看你<\/b>\|/,
    );
  });

  it('does not tell a relative that a missing forecast has no risk', async () => {
    const services = await openShare({ daily: [] });

    await pressControl('Care reminder', 'tab');

    expect((await shareCard(services)).message).toContain(
      'No raised health risk so far, but some of the forecast is missing.',
    );
  });

  it("rates a reminder for the relative's age group, in the chosen unit", async () => {
    const services = await openShare(
      { tempC: 13 },
      { temperatureUnit: 'fahrenheit' },
    );

    await pressControl('Care reminder', 'tab');

    expect((await shareCard(services)).message).toContain(
      'Cold stress · High · Now · Temperature 55°\nKeep the room at 68°F',
    );
  });

  it("uses the weather of the relative's district", async () => {
    const services = await openShare();
    services.api.respond('/weather', createSnapshot({ aqi: 130 }));

    await pressControl('Care reminder', 'tab');
    await pressControl("Da'an, Taipei");
    fireEvent.changeText(screen.getByLabelText('Find a district'), '左營');
    await pressControl(/^Zuoying/);

    expect((await shareCard(services)).message).toMatch(
      /Zuoying, Kaohsiung[^]*AQI 130/,
    );
  });

  it('shares the forecast in place of an observation over 6 hours old', async () => {
    const services = await openShare({
      fetchedAt: '2027-07-14T02:00:00+08:00',
      feelsLikeC: 27,
    });

    expect((await shareCard(services)).message).toContain(
      'Today · Feels like 31°',
    );
  });

  it('cannot share a topic without data', async () => {
    await openShare({ aqi: null, daily: createDays({ aqi: null }) });

    await pressControl('Air pollution', 'radio');

    expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
  });
});

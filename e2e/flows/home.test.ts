import assert from 'node:assert/strict';
import { testFlow } from '../support/flow';
import {
  getApiUrl,
  launchApp,
  launchOnboardedApp,
  refreshScreen,
} from '../support/preview';

testFlow(
  "onboarding leads to Home with the server's temperature",
  async (page) => {
    await launchApp(page);

    await page.getByRole('button', { name: 'Use my location' }).click();
    const weatherResponse = page.waitForResponse(
      `${getApiUrl()}/weather?lat=25.03&lon=121.54`,
    );
    await page.getByRole('button', { name: 'Allow notifications' }).click();

    const { tempC } = await (await weatherResponse).json();
    assert.equal(
      await page.getByRole('heading', { name: /°$/ }).textContent(),
      `${Math.round(tempC)}°`,
    );
  },
);

testFlow(
  'Home keeps its weather offline and recovers when the network returns',
  async (page) => {
    await launchOnboardedApp(page);
    await page.getByText(/^Updated/).waitFor();

    await page.context().setOffline(true);
    await refreshScreen(page);
    await page.getByText(/^Offline · Updated/).waitFor();
    await page.context().setOffline(false);

    await page.getByText(/^Updated/).waitFor();
    assert.equal(await page.getByText(/^Offline/).count(), 0);
  },
);

import type { Page } from 'playwright-core';
import { addDays, getTaiwanDate } from '../../src/domain/taiwanTime';
import type { TripDraft } from '../../src/domain/trip';
import type { ShareContent } from '../../src/services/share';

/** The Taiwan date `dayCount` days from now. */
export function getRelativeDate(dayCount: number): string {
  return addDays(getTaiwanDate(Date.now()), dayCount);
}

export async function saveTrip(page: Page, draft: TripDraft): Promise<string> {
  const tripId = await page.evaluate(
    (value) => window.sunisle.stores.trips.saveTrip(value),
    draft,
  );
  if (tripId === null) {
    throw new Error(`saveTrip refused title=${draft.title}`);
  }
  return tripId;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

/** Presses Share and resolves to what the app handed to the system sheet. */
export async function shareTrip(page: Page): Promise<ShareContent | undefined> {
  await pressButton(page, 'Share trip');
  const share = await page.waitForFunction(
    () => window.sunisle.systemLog.shares[0],
  );
  return share.jsonValue();
}

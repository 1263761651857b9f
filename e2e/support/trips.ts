import type { Page } from 'playwright-core';
import { addDays, getTaiwanDate } from '../../src/domain/taiwanTime';
import type { TripDraft } from '../../src/domain/trip';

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

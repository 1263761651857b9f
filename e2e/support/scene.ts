import type { Page } from 'playwright-core';

/** One screen in one state. Each file in e2e/scenes exports `scenes`. */
export interface Scene {
  name: string;
  /** Launches the app in English and reaches the state. Other variants are applied afterwards. */
  prepare(page: Page): Promise<void>;
  /** Makes the viewport taller, to show what a phone would scroll to. */
  height?: number;
}

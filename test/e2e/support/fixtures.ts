import { test as baseTest, expect } from '@playwright/test';
import { closeClients } from '../../support/clients';
import type { Phone } from './phone';
import { createPhonePool, type PhoneOptions } from './phonePool';
import { LIGHT_VARIANT, saveScreenshot, type ScreenshotVariant } from './screenshots';

interface Fixtures {
  variant: ScreenshotVariant;
  /** Opens a phone. The test fails if its app throws or logs an error. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Writes test-results/screenshots/<variant>/<name>.png, and checks the screen with axe. */
  takeScreenshot(phone: Phone, name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  variant: [LIGHT_VARIANT, { option: true }],

  openPhone: async ({ browser, variant }, provide) => {
    const pool = createPhonePool(browser);
    const defaults = variant.phoneOptions;
    await provide((options = {}) =>
      pool.openPhone({
        ...defaults,
        ...options,
        settings: { ...defaults.settings, ...options.settings },
      }),
    );
    const errors = await pool.closePhones();
    await closeClients();
    expect(errors, 'errors thrown or logged by the app').toEqual([]);
  },

  takeScreenshot: async ({ variant }, provide) => {
    await provide((phone, name) => saveScreenshot(phone, name, variant));
  },
});

export { expect };

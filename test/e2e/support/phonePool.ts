import type { Browser } from '@playwright/test';
import type { PhoneSettings } from '../../../dev/browser/phone/phoneSettings';
import { type Account, createUser } from '../../support/clients';
import { Phone } from './phone';

export interface PhoneOptions {
  /** Null starts signed out. The default is a new user named Alex. */
  user?: Account | null;
  /** The link that launches the app. */
  link?: string;
  settings?: Partial<PhoneSettings>;
  /** The device's language tag. A signed-in app uses the profile's language. */
  locale?: string;
  timezoneId?: string;
  colorScheme?: 'light' | 'dark';
  reducedMotion?: 'reduce' | 'no-preference';
  viewport?: { width: number; height: number };
}

/** Opens each phone in a browser context of its own, and closes them together. */
export function createPhonePool(browser: Browser) {
  const phones: Phone[] = [];

  async function openPhone({ user, link, settings, ...contextOptions }: PhoneOptions = {}) {
    const account = user === undefined ? await createUser() : user;
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      isMobile: true,
      hasTouch: true,
      locale: 'en-GB',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...contextOptions,
    });
    const phone = new Phone(await context.newPage(), account);
    phones.push(phone);
    await phone.restart({ email: account?.email, link, settings });
    return phone;
  }

  /** Closes the open phones and returns their unexpected errors. */
  async function closePhones(): Promise<string[]> {
    const errors = phones.flatMap(phone => phone.listUnexpectedErrors());
    await Promise.all(phones.splice(0).map(phone => phone.close()));
    return errors;
  }

  return { openPhone, closePhones };
}

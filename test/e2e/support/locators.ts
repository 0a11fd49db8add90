import type { Locator, Page } from '@playwright/test';

/** A string matches the whole name. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

export function getSheet(page: Page, title: string): Locator {
  return page.getByRole('dialog', { name: title });
}

export function getField(scope: Page | Locator, label: string): Locator {
  return scope.getByRole('textbox', { name: label, exact: true });
}

/** Skips the screens beneath the current one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp, { exact = false } = {}): Locator {
  return page.getByText(text, { exact }).filter({ visible: true });
}

/** Returns the card of a line or a member, or a row of Balance such as "Jo pays you, 5.00 EUR". */
export function getGroup(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

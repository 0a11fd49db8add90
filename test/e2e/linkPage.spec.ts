import { existsSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';
import { parseInvitationLink } from '../../domain/trips/joinCode';
import firebaseConfig from '../../firebase.json';
import { buildSite } from '../../hosting/buildSite';
import { COMPLETE_SETTINGS } from '../support/releaseSettings';

const SITE_HEADERS = Object.fromEntries(
  firebaseConfig.hosting.headers
    .find(rule => rule.source === '**')
    .headers.map(({ key, value }) => [key, value]),
);

test.use({
  baseURL: `https://${COMPLETE_SETTINGS.linkDomain}`,
  permissions: ['clipboard-read', 'clipboard-write'],
});

// Answers every request from the built site, with the rewrite and the headers of firebase.json.
test.beforeEach(async ({ context }, testInfo) => {
  const siteDirectory = testInfo.outputPath('site');
  buildSite(COMPLETE_SETTINGS, siteDirectory);
  await context.route('**/*', route => {
    const { pathname } = new URL(route.request().url());
    const isFile = pathname !== '/' && existsSync(path.join(siteDirectory, pathname));
    return route.fulfill({
      path: path.join(siteDirectory, isFile ? pathname : 'index.html'),
      headers: SITE_HEADERS,
    });
  });
});

const readClipboard = page => page.evaluate(() => navigator.clipboard.readText());

test('the invitation page shows and copies the code', async ({ page }) => {
  await page.goto('/join/k7m2qx');
  await expect(page.getByText('K7M2QX', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Copy code' }).click();
  await expect.poll(() => readClipboard(page)).toBe('K7M2QX');
});

test('the invitation page offers a link that the app accepts', async ({ page }) => {
  await page.goto('/join/K7M2QX');
  const appLink = await page.getByRole('link', { name: 'Open in Tabaway' }).getAttribute('href');
  expect(parseInvitationLink(appLink)).toBe('K7M2QX');
});

test('the invitation page links to both stores', async ({ page }) => {
  await page.goto('/join/K7M2QX');
  await expect(page.getByRole('link', { name: 'App Store' })).toHaveAttribute(
    'href',
    /id1234567890$/,
  );
  await expect(page.getByRole('link', { name: 'Google Play' })).toHaveAttribute(
    'href',
    /id=app\.tabaway$/,
  );
});

test('the invitation page does not display a malformed code', async ({ page }) => {
  await page.goto('/join/<b>K7M');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('This invitation is incomplete');
  await expect(page.getByText('K7M')).toHaveCount(0);
});

test('a sign-in link opened in a browser can be copied', async ({ page }) => {
  await page.goto('/?mode=signIn&oobCode=code-1&apiKey=key');
  await page.getByRole('button', { name: 'Copy link' }).click();
  await expect.poll(() => readClipboard(page)).toBe(page.url());
});

test.describe('with the locale de-CH', () => {
  test.use({ locale: 'de-CH' });

  test('the invitation page is in German', async ({ page }) => {
    await page.goto('/join/K7M2QX');
    await expect(page.getByRole('button', { name: 'Code kopieren' })).toBeVisible();
  });
});

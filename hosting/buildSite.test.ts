import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { INTERFACE_LANGUAGES } from '../domain/languages';
import { COMPLETE_SETTINGS } from '../test/support/releaseSettings';
import { buildSite } from './buildSite';
import { MESSAGES } from './public/messages';

const outputDirectory = mkdtempSync(join(tmpdir(), 'tabaway-site-'));
const readOutput = path => readFileSync(join(outputDirectory, path), 'utf8');

beforeAll(() => buildSite(COMPLETE_SETTINGS, outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('associates sign-in and invitation paths with the iOS app', () => {
  const { applinks } = JSON.parse(readOutput('.well-known/apple-app-site-association'));
  expect(applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.app.tabaway'],
      components: [{ '/': '/__/auth/links*' }, { '/': '/join/*' }],
    },
  ]);
});

test('associates the domain with the Android signing certificates', () => {
  const [{ target }] = JSON.parse(readOutput('.well-known/assetlinks.json'));
  expect(target).toEqual({
    namespace: 'android_app',
    package_name: 'app.tabaway',
    sha256_cert_fingerprints: COMPLETE_SETTINGS.android.certificateFingerprints,
  });
});

test('replaces every placeholder of the page', () => {
  expect(readOutput('index.html')).not.toContain('{{');
});

test.each(INTERFACE_LANGUAGES)('the page has every message in %s', language => {
  expect(Object.keys(MESSAGES[language])).toEqual(Object.keys(MESSAGES.en));
});

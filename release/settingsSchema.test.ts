import { COMPLETE_SETTINGS } from '../test/support/releaseSettings';
import { parseSettings } from './settingsSchema';

const { firebase, android } = COMPLETE_SETTINGS;

test.each(['android', 'ios', 'hosting'])('accepts complete settings for %s', target => {
  expect(parseSettings(target, COMPLETE_SETTINGS).linkDomain).toBe('links.example.com');
});

test.each([
  ['android', 'firebase.projectId', { firebase: { ...firebase, projectId: 'demo-tabaway' } }],
  ['android', 'android.keystorePath', { android: { ...android, keystorePath: '' } }],
  ['ios', 'firebase.apiKey', { firebase: { ...firebase, apiKey: '' } }],
  ['ios', 'linkDomain', { linkDomain: 'https://links.example.com' }],
  ['ios', 'privacyPolicyUrl', { privacyPolicyUrl: 'example.com/privacy' }],
  ['ios', 'ios.teamId', { ios: { teamId: '' } }],
  ['hosting', 'android.certificateFingerprints', { android: { certificateFingerprints: [] } }],
])('the error for %s names an invalid %s', (target, path, overrides) => {
  expect(() => parseSettings(target, { ...COMPLETE_SETTINGS, ...overrides })).toThrow(
    `${path}: expected`,
  );
});

test('one error lists every invalid setting', () => {
  const settings = { ...COMPLETE_SETTINGS, linkDomain: '', bugsnagApiKey: '' };
  expect(() => parseSettings('android', settings)).toThrow(/linkDomain.*\n.*bugsnagApiKey/);
});

test('an Android build needs no iOS settings', () => {
  const settings = { ...COMPLETE_SETTINGS, ios: { teamId: '', appStoreId: '' } };
  expect(() => parseSettings('android', settings)).not.toThrow();
});

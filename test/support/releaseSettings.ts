export const COMPLETE_SETTINGS = {
  applicationId: 'app.tabaway',
  version: '1.0.0',
  buildNumber: 1,
  firebase: { projectId: 'tabaway-example', apiKey: 'example-key', appId: '1:2:web:3a' },
  linkDomain: 'links.example.com',
  privacyPolicyUrl: 'https://example.com/privacy',
  bugsnagApiKey: 'a'.repeat(32),
  android: {
    keystorePath: 'upload.keystore',
    keyAlias: 'upload',
    certificateFingerprints: [Array(32).fill('AB').join(':')],
  },
  ios: { teamId: 'ABCDE12345', appStoreId: '1234567890' },
};

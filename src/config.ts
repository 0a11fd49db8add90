import releaseSettings from '../release/settings.json';
import type { AppSettings } from './services/services';

export const FIREBASE_OPTIONS = releaseSettings.firebase;
export const BUGSNAG_API_KEY = releaseSettings.bugsnagApiKey;

export const APP_SETTINGS: AppSettings = {
  linkOrigin: `https://${releaseSettings.linkDomain}`,
  applicationId: releaseSettings.applicationId,
  privacyPolicyUrl: releaseSettings.privacyPolicyUrl,
};

import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { memoizeLoader } from './common/memoizeLoader';
import { createFunctions } from './createFunctions';
import { createBancaDItaliaFeed } from './rates/bancaDItaliaFeed';
import { createEcbFeed } from './rates/ecbFeed';
import { downloadText } from './rates/rateFeed';
import { loadReceiptReader } from './scans/loadReceiptReader';

const emailHashKey = defineSecret('EMAIL_HASH_KEY');
const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID', { default: '' });
const appStoreAppId = defineInt('APP_STORE_APP_ID', { default: 0 });
const appStoreRootCertificates = defineString('APP_STORE_ROOT_CERTIFICATES', {
  default: '',
  description: 'Apple root certificates: base64-encoded DER, separated by commas',
});
const playPackageName = defineString('PLAY_PACKAGE_NAME', { default: '' });

async function loadAppStoreVerifier() {
  const bundleId = appStoreBundleId.value();
  const appAppleId = appStoreAppId.value();
  const certificateList = appStoreRootCertificates.value();
  if (!bundleId || !appAppleId || !certificateList) {
    return null;
  }
  const rootCertificates = certificateList.split(',').map(text => Buffer.from(text, 'base64'));
  const { createAppStoreVerifier } = await import('./purchases/appStoreVerifier');
  return createAppStoreVerifier({
    bundleId,
    appAppleId,
    rootCertificates,
    enableOnlineChecks: true,
  });
}

async function loadPlayStoreVerifier() {
  const packageName = playPackageName.value();
  if (!packageName) {
    return null;
  }
  const { createPlayClient, createPlayStoreVerifier } =
    await import('./purchases/playStoreVerifier');
  return createPlayStoreVerifier(packageName, createPlayClient());
}

initializeApp();
setGlobalOptions({ memory: '512MiB' });

// Firebase deploys each property of a CommonJS module's exports under its name.
module.exports = createFunctions({
  // No storage vendor is chosen: page bytes travel with the request and no picture is kept.
  mediaStore: null,
  loadReceiptReader,
  storeVerifiers: new Map([
    ['appStore', memoizeLoader(loadAppStoreVerifier)],
    ['playStore', memoizeLoader(loadPlayStoreVerifier)],
  ]),
  rateFeeds: [createEcbFeed(downloadText), createBancaDItaliaFeed(downloadText)],
  emailHashKey: { getValue: () => emailHashKey.value(), secrets: [emailHashKey] },
});

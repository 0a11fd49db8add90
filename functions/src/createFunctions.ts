import { onDocumentUpdated } from 'firebase-functions/firestore';
import { type CallableOptions, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { createProfile } from './accounts/createProfile';
import { deleteAccount } from './accounts/deleteAccount';
import { syncDisplayName } from './accounts/syncDisplayName';
import { applyCommand } from './commands/applyCommand';
import { defineCallable } from './common/defineCallable';
import { redeemPassCredit } from './purchases/redeemPassCredit';
import { handleAppStoreNotification, pollRefunds } from './purchases/refundFeeds';
import type { StoreVerifiers } from './purchases/storeVerifier';
import { verifyPurchase } from './purchases/verifyPurchase';
import { getRates } from './rates/getRates';
import type { RateFeed } from './rates/rateFeed';
import { refreshRates } from './rates/refreshRates';
import { readReceipt, type ScanServices } from './scans/readReceipt';
import { translateBills } from './translation/translateBills';
import { createTrip } from './trips/createTrip';
import { joinTrip, previewInvitation } from './trips/invitations';
import { manageTrip } from './trips/manageTrip';

/** Everything outside the functions. An entry point builds it, after initializing the admin app. */
export interface FunctionServices extends ScanServices {
  storeVerifiers: StoreVerifiers;
  /** In order of precedence: the first rate stored for a currency and day is kept. */
  rateFeeds: readonly RateFeed[];
  /** `secrets` are bound to the one function that calls `getValue`. */
  emailHashKey: { getValue(): string; secrets: CallableOptions['secrets'] };
}

/** The reader uses both cores and about 1 GB, so an instance reads one receipt at a time. */
const READER_OPTIONS = { concurrency: 1, cpu: 2, memory: '4GiB', timeoutSeconds: 180 } as const;
/** For functions that may hold a whole trip, the glossaries or the ECB's history in memory. */
const LARGE_OPTIONS = { concurrency: 4, memory: '1GiB', timeoutSeconds: 300 } as const;

export function createFunctions(services: FunctionServices) {
  const { mediaStore, storeVerifiers, rateFeeds, emailHashKey } = services;
  return {
    createProfile: defineCallable(
      'createProfile',
      (caller, profile) => createProfile(caller, profile, emailHashKey.getValue()),
      { secrets: emailHashKey.secrets },
    ),
    deleteAccount: defineCallable(
      'deleteAccount',
      caller => deleteAccount(caller, mediaStore),
      LARGE_OPTIONS,
    ),
    syncDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') !== data?.after.get('displayName')) {
          await syncDisplayName(params.userId);
        }
      },
    ),

    createTrip: defineCallable('createTrip', createTrip),
    previewInvitation: defineCallable('previewInvitation', previewInvitation),
    joinTrip: defineCallable('joinTrip', joinTrip),
    manageTrip: defineCallable(
      'manageTrip',
      (caller, request) => manageTrip(caller, request, rateFeeds),
      LARGE_OPTIONS,
    ),
    applyCommand: defineCallable('applyCommand', (caller, request) =>
      applyCommand(caller, request, mediaStore),
    ),

    readReceipt: defineCallable(
      'readReceipt',
      (caller, request) => readReceipt(caller, request, services),
      READER_OPTIONS,
    ),
    translateBills: defineCallable('translateBills', translateBills, LARGE_OPTIONS),

    getRates: defineCallable(
      'getRates',
      (_caller, { queries }) => getRates(queries, rateFeeds),
      LARGE_OPTIONS,
    ),
    // The ECB publishes at about 16:00.
    refreshRates: onSchedule(
      { schedule: 'every day 17:00', timeZone: 'Europe/Berlin', ...LARGE_OPTIONS },
      () => refreshRates(rateFeeds),
    ),

    verifyPurchase: defineCallable('verifyPurchase', (caller, request) =>
      verifyPurchase(caller, request, storeVerifiers),
    ),
    redeemPassCredit: defineCallable('redeemPassCredit', redeemPassCredit),
    appStoreNotifications: onRequest(async (request, response) => {
      response.sendStatus(await handleAppStoreNotification(request.body, storeVerifiers));
    }),
    pollRefunds: onSchedule({ schedule: 'every 6 hours', timeoutSeconds: 540 }, () =>
      pollRefunds(storeVerifiers),
    ),
  };
}

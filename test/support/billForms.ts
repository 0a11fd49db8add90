import { createLineValues } from '../../src/forms/lineForm';
import { createAmountFormatter } from '../../src/utils/formatAmount';
import { DEFAULT_DAY, DEFAULT_MEMBER_IDS, DEFAULT_TIME } from './builders';

export const CONTENT_OPTIONS = { homeCurrency: 'EUR', defaultMerchant: 'Bill' };

/** Its `createId` returns "id-1", "id-2" and so on. */
export function buildFormContext(overrides = {}) {
  let idCount = 0;
  return {
    today: DEFAULT_DAY,
    defaultCurrency: 'EUR',
    homeCurrency: 'EUR',
    ownMemberId: 'alex',
    activeMemberIds: DEFAULT_MEMBER_IDS,
    userLanguage: 'en',
    formatter: createAmountFormatter('en'),
    createId: () => `id-${++idCount}`,
    ...overrides,
  };
}

export function buildLineValues(overrides = {}) {
  return { ...createLineValues('line-1'), text: 'Beer', priceText: '4.50', ...overrides };
}

export function buildReceiptLine({ qty = 1, amount = 1000, ...overrides } = {}) {
  return {
    textOriginal: 'Kaffee Crème',
    textTranslated: 'Coffee with cream',
    qty,
    unitPrice: Math.round(amount / qty),
    amount,
    discount: 0,
    needsReview: false,
    ...overrides,
  };
}

/** A German receipt, read for an English user, whose lines are 7.10 short of its total. */
export function buildScan(readingOverrides = {}) {
  return {
    id: 'scan-1',
    userId: 'user-alex',
    tripId: 'trip-1',
    source: 'free',
    status: 'done',
    ms: 2000,
    isDraft: true,
    imageKeys: [],
    createdAt: DEFAULT_TIME,
    reading: {
      merchant: 'Berghaus Alpenblick',
      date: '2026-02-09',
      currency: 'CHF',
      total: 11000,
      language: 'de',
      targetLanguage: 'en',
      lines: [
        { textOriginal: 'Käsefondue', textTranslated: 'Cheese fondue', amount: 5800 },
        { qty: 3, amount: 1440 },
        {
          textOriginal: 'Gemischter Salat',
          textTranslated: 'Mixed salad',
          qty: 2,
          amount: 1900,
          needsReview: true,
        },
        {
          textOriginal: 'Apfelstrudel m. Vanillesauce',
          textTranslated: 'Apple strudel with vanilla sauce',
          amount: 1150,
        },
      ].map(buildReceiptLine),
      adjustments: [],
      ...readingOverrides,
    },
  };
}

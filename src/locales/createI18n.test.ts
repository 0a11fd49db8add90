import { createI18n } from './createI18n';

describe('the English messages that the product specifies', () => {
  const { t } = createI18n('en');

  test.each([
    ['balance:actions.markPaid', 'Mark paid'],
    ['balance:title', 'Balance'],
    ['balance:views.direct', 'Direct'],
    ['balance:views.simplified', 'Simplified'],
    ['claim:claimFor.label', 'Claim for…'],
    ['claim:close.action', 'Close bill'],
    ['claim:notPicked.title', 'Not picked yet'],
    ['claim:split.splitOne', 'Split one'],
    ['common:actions.undo', 'Undo'],
    ['errors:joinCodeNotFound', 'No trip with that code.'],
    ['errors:readingFailed', "Couldn't read – retry or type lines"],
    ['home:actions.addBill', 'Add bill'],
    ['home:actions.balance', 'Balance'],
    ['home:actions.members', 'Members'],
    ['home:notPicked.title', 'Not picked yet'],
    ['home:ownBalance.owed.heading', 'You are owed 42.10 EUR'],
    ['home:ownBalance.owed.label', 'You are owed'],
    ['home:ownBalance.owing.heading', 'You owe 42.10 EUR'],
    ['home:ownBalance.owing.label', 'You owe'],
    ['members:addByName.title', 'Add by name'],
    ['purchases:tripPass.title', 'Trip Pass'],
    ['scan:addBill.typeIt', 'Type it'],
    ['scan:offline.title', 'Scanning needs internet'],
    ['scan:progress.reading', 'Reading…'],
    ['scan:sources.camera', 'Scan receipt'],
    ['sync:notSynced', 'Not synced'],
    ['trips:list.emptyTitle', 'No trips yet'],
    ['trips:list.join', 'Join'],
    ['trips:list.newTrip', 'New trip'],
    ['trips:pickName.imNew', "I'm new"],
    ['trips:pickName.thatsMe', "That's me"],
  ])('%s is exactly "%s"', (key, expected) => {
    expect(t(key, { amount: '42.10 EUR' })).toBe(expected);
  });
});

test.each([
  ['de-CH', 'Reisen'],
  ['pt-BR', 'Viagens'],
  ['ja', 'Trips'],
])('the language tag %s selects the message "%s"', (languageTag, expected) => {
  expect(createI18n(languageTag).t('tabs.trips')).toBe(expected);
});

test.each([
  ['pl', 1, '1 rachunek'],
  ['pl', 3, '3 rachunki'],
  ['pl', 12, '12 rachunków'],
  ['pl', 22, '22 rachunki'],
  ['fr', 0, '0 dépense'],
  ['pt', 0, '0 despesas'],
])('in %s a count of %d selects the plural form "%s"', (language, count, expected) => {
  expect(createI18n(language).t('trips:card.billCount', { count })).toBe(expected);
});

import { chooseMenuAction, getPart, openBill, seedClaimTrip } from './support/claiming';
import { expect, test } from './support/fixtures';
import { getButton, getGroup, getVisibleText } from './support/locators';
import { openTrip } from './support/openTrip';

const CAFE = {
  merchant: 'Café',
  lines: [{ text: 'Coffee', qty: 3, amount: 900, claimedBy: ['Mia'] }],
};

async function openBillPage(openPhone, user, merchant) {
  const { page } = await openPhone({ user });
  await openBill(page, merchant);
  return page;
}

async function openOnBothPhones(openPhone, billSeed) {
  const { alex, mia } = await seedClaimTrip([billSeed]);
  return Promise.all([alex, mia].map(user => openBillPage(openPhone, user, billSeed.merchant)));
}

test('a closed bill shares its rest and takes no claims until reopened', async ({ openPhone }) => {
  const [alexPage, miaPage] = await openOnBothPhones(openPhone, CAFE);

  await getButton(alexPage, 'Close bill').click();
  await expect(
    getVisibleText(alexPage, "2 items aren't picked yet", { exact: true }),
  ).toBeVisible();
  await getButton(alexPage, /^Share it equally/).click();
  await expect(getPart(miaPage)).toContainText('4.50 EUR');
  await expect(getButton(miaPage, 'Add Coffee')).toBeHidden();

  await getButton(alexPage, 'Reopen bill').click();
  await expect(getPart(miaPage)).toContainText('3.00 EUR');
  await expect(getButton(miaPage, 'Add Coffee')).toBeEnabled();
});

test('a member who neither added nor paid a bill cannot change it', async ({ openPhone }) => {
  const { mia } = await seedClaimTrip([CAFE]);
  const page = await openBillPage(openPhone, mia, 'Café');

  await expect(getButton(page, 'Done')).toBeVisible();
  await expect(getButton(page, 'Close bill')).toBeHidden();
  await getButton(page, 'More options').click();
  await expect(getButton(page, 'Who pays what')).toBeVisible();
  await expect(getButton(page, /^(Edit|Delete) bill/)).toHaveCount(0);
});

test('deleting an amount bill tells a member who has it open', async ({ openPhone }) => {
  const [alexPage, miaPage] = await openOnBothPhones(openPhone, { merchant: 'Taxi', total: 3600 });

  await chooseMenuAction(alexPage, 'Delete bill');
  await getButton(alexPage.getByRole('dialog', { name: 'Delete Taxi?' }), 'Delete bill').click();

  await expect(getVisibleText(alexPage, 'No bills yet', { exact: true })).toBeVisible();
  await expect(getVisibleText(miaPage, 'This bill was deleted', { exact: true })).toBeVisible();
});

test('the breakdown explains a total by lines, tip, rounding and rate', async ({ openPhone }) => {
  const { alex } = await seedClaimTrip([
    {
      merchant: 'Berghaus',
      currency: 'CHF',
      date: '2026-02-10',
      language: 'de',
      adjustments: [{ kind: 'tip', amount: 600 }],
      lines: [
        {
          text: 'Käsefondue',
          translation: 'Cheese fondue',
          amount: 5800,
          claimedBy: ['Alex', 'Mia', 'Sam'],
        },
      ],
    },
  ]);
  const page = await openBillPage(openPhone, alex, 'Berghaus');

  await getButton(page, 'Your part, with 2.00 tip 21.34 CHF ≈ 23.39 EUR').click();

  const card = getGroup(page, 'Alex (you)');
  await expect(card).toContainText(['Cheese fondue', 'Käsefondue', '19.33', '⅓ of 58.00'].join(''));
  await expect(card).toContainText(['Tip', 'Share of 6.00', '2.00'].join(''));
  await expect(card).toContainText(['Rounding', 'Goes to whoever paid', '0.01'].join(''));
  await expect(card).toContainText('1 CHF = 1.0961 EUR');
});

test('"Not picked yet" opens a long bill at the tapped line', async ({ openPhone }) => {
  const lines = Array.from({ length: 12 }, (_, index) => ({
    text: `Dish ${index + 1}`,
    amount: 500,
  }));
  const { mia } = await seedClaimTrip([{ merchant: 'Tapas', lines }]);
  const { page } = await openPhone({ user: mia });
  await openTrip(page);
  await getButton(page, /^Not picked yet/).click();

  await getButton(page, 'Dish 10, 1 left, 5.00 EUR').click();

  await expect(getGroup(page, 'Dish 10')).toBeInViewport({ ratio: 1 });
  await expect(getGroup(page, 'Dish 10')).toHaveCSS('box-shadow', /0px 0px 0px 2px/);
});

test('a bill with no rate leads its payer to the editor', async ({ openPhone }) => {
  const { alex } = await seedClaimTrip([{ ...CAFE, currency: 'KPW' }]);
  const page = await openBillPage(openPhone, alex, 'Café');

  await getButton(page, /^No exchange rate for KPW/).click();

  await expect(getButton(page, /^Save/)).toBeVisible();
});

test('a bill whose rate is still loading does not ask for one', async ({ openPhone }) => {
  const { alex } = await seedClaimTrip([{ ...CAFE, currency: 'CHF' }]);
  const phone = await openPhone({ user: null });
  // The handler never answers, so the request stays pending.
  await phone.page.route('**/getRates', () => {});
  await phone.signIn(alex);

  await openBill(phone.page, 'Café');

  await expect(getGroup(phone.page, 'Coffee')).toBeVisible();
  await expect(
    getVisibleText(phone.page, 'No exchange rate for CHF', { exact: true }),
  ).toBeHidden();
});

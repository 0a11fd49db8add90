import { getPart, openBill, seedClaimTrip, sendClaim } from './support/claiming';
import { expect, test } from './support/fixtures';
import { getButton, getGroup, getVisibleText } from './support/locators';

const COFFEE = { text: 'Coffee', qty: 3, amount: 900 };

function seedCafe(...lines) {
  return seedClaimTrip([{ merchant: 'Café', lines }]);
}

async function openCafe(openPhone, user) {
  const phone = await openPhone({ user });
  await openBill(phone.page, 'Café');
  return phone;
}

function openCafeOnPhones(openPhone, users) {
  return Promise.all(users.map(user => openCafe(openPhone, user)));
}

function getAvatars(page, lineName, names) {
  return getGroup(page, lineName).getByRole('img', { name: names, exact: true });
}

test('acceptance 3: the fourth + on a line of three is disabled', async ({ openPhone }) => {
  const { alex } = await seedCafe(COFFEE);
  const { page } = await openCafe(openPhone, alex);
  const plusButton = getButton(page, 'Add Coffee');

  await plusButton.tap();
  await plusButton.tap();
  await plusButton.tap();

  await expect(plusButton).toBeDisabled();
  await expect(getPart(page)).toContainText('9.00 EUR');
});

test('acceptance 4: two members split one coffee, and two stay not picked', async ({
  openPhone,
}) => {
  const { alex, mia } = await seedCafe(COFFEE);
  const [{ page: alexPage }, { page: miaPage }] = await openCafeOnPhones(openPhone, [alex, mia]);

  await getButton(alexPage, 'Split one').tap();
  await expect(getAvatars(miaPage, 'Coffee', 'Alex')).toBeVisible();
  await getButton(miaPage, 'Split one').tap();

  await expect(getPart(alexPage)).toContainText('1.50 EUR');
  await expect(getPart(miaPage)).toContainText('1.50 EUR');
  await getButton(miaPage, 'Done').click();
  await getButton(miaPage, /^Not picked yet/).click();
  await expect(getButton(miaPage, 'Coffee, 2 left, 6.00 EUR')).toBeVisible();
});

test("acceptance 5: a claimer's avatar shows on another phone within 2 s", async ({
  openPhone,
}) => {
  const { alex, mia } = await seedCafe(COFFEE);
  const [{ page: alexPage }, { page: miaPage }] = await openCafeOnPhones(openPhone, [alex, mia]);

  await getButton(alexPage, 'Add Coffee').tap();

  await expect(getAvatars(miaPage, 'Coffee', 'Alex')).toBeVisible({ timeout: 2000 });
});

test('twenty fast taps all reach another phone, and further taps none', async ({ openPhone }) => {
  const { alex, mia } = await seedCafe({ text: 'Beer', qty: 20, amount: 10_000 });
  const [{ page: alexPage }, { page: miaPage }] = await openCafeOnPhones(openPhone, [alex, mia]);

  // All taps run in one task, so none of them sees a render.
  await getButton(alexPage, 'Add Beer').evaluate((button: HTMLElement) => {
    for (let tapCount = 0; tapCount < 23; tapCount += 1) {
      button.click();
    }
  });

  await expect(getAvatars(miaPage, 'Beer', 'Alex ×20')).toBeVisible();
  await expect(getPart(alexPage)).toContainText('100.00 EUR');
  await expect(alexPage.getByText(/the last Beer/)).toBeHidden();
});

test('two members who tap "Split one" at once share one unit', async ({ openPhone }) => {
  const { alex, mia } = await seedCafe(COFFEE);
  const phones = await openCafeOnPhones(openPhone, [alex, mia]);

  // Offline, neither phone can see the other's tap first.
  await Promise.all(phones.map(phone => phone.goOffline()));
  await Promise.all(phones.map(phone => getButton(phone.page, 'Split one').tap()));
  await Promise.all(phones.map(phone => phone.goOnline()));

  for (const { page } of phones) {
    await expect(getVisibleText(page, 'share one · 1.50 each', { exact: true })).toBeVisible();
    await expect(getVisibleText(page, '2 left', { exact: true })).toBeVisible();
  }
});

test('a member who loses the last unit is told who got it, and shares it', async ({
  openPhone,
}) => {
  const { mia, trip } = await seedCafe({ ...COFFEE, claimedBy: ['Sam', 'Jo'] });
  const phone = await openCafe(openPhone, mia);
  const { page } = phone;
  await phone.goOffline();
  await getButton(page, 'Add Coffee').tap();
  await expect(getGroup(page, 'Coffee').getByLabel('Not synced')).toBeVisible();

  await sendClaim(trip, { lineIndex: 0, memberName: 'Alex' });
  await phone.goOnline();
  await expect(getVisibleText(page, 'Alex got the last Coffee', { exact: true })).toBeVisible();
  await expect(getPart(page)).toContainText('0.00 EUR');

  await getButton(page, 'Share it').click();
  await expect(getPart(page)).toContainText('1.50 EUR');
  await expect(getVisibleText(page, 'Alex got the last Coffee', { exact: true })).toBeHidden();
});

test('a member joins a split, starts another and leaves the first', async ({ openPhone }) => {
  const { mia } = await seedCafe({ ...COFFEE, splits: [['Sam', 'Jo']] });
  const { page } = await openCafe(openPhone, mia);

  await getButton(page, 'Join').tap();
  await expect(getPart(page)).toContainText('1.00 EUR');
  await getButton(page, 'Split another').tap();
  await expect(getPart(page)).toContainText('4.00 EUR');
  await getButton(page, 'Leave').first().tap();
  await expect(getPart(page)).toContainText('3.00 EUR');
});

test('two bottles are shared among chosen people in one action', async ({ openPhone }) => {
  const { alex } = await seedCafe({ text: 'Wine', qty: 2, amount: 6000 });
  const { page } = await openCafe(openPhone, alex);

  await getButton(page, 'Share Wine').click();
  await page.getByRole('checkbox', { name: 'Jo' }).click();
  await getButton(page, 'Share among 3 · 20.00 each').click();

  await expect(getVisibleText(page, 'share 2 · 20.00 each', { exact: true })).toBeVisible();
  await expect(getAvatars(page, 'Wine', /Jo/)).toBeHidden();
  await expect(getPart(page)).toContainText('20.00 EUR');
});

test('a member sees who claimed for them, and removes it', async ({ openPhone }) => {
  const { alex, mia } = await seedCafe(COFFEE);
  const [{ page: alexPage }, { page: miaPage }] = await openCafeOnPhones(openPhone, [alex, mia]);

  await alexPage.getByRole('radio', { name: 'Mia' }).click();
  await expect(getVisibleText(alexPage, "You're claiming for Mia", { exact: true })).toBeVisible();
  await getButton(alexPage, 'Add Coffee for Mia').tap();
  await expect(getVisibleText(miaPage, 'Alex picked this for you', { exact: true })).toBeVisible();

  await getButton(miaPage, 'Not mine').click();
  await expect(getVisibleText(alexPage, '3 left', { exact: true })).toBeVisible();
});

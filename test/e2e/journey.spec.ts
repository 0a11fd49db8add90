import { createUniqueEmail } from '../support/clients';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText } from './support/locators';
import { type Phone, waitForSignInLink } from './support/phone';
import { waitForScannedBill } from './support/scanSteps';

async function signUp(phone: Phone, displayName: string) {
  const { page } = phone;
  const email = createUniqueEmail();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await getButton(page, 'Send me a sign-in link').click();
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible();
  await phone.openLink(await waitForSignInLink(email));
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await getButton(page, 'Continue').click();
}

async function claimUnits({ page }: Phone, unitCountsByItem: Record<string, number>) {
  for (const [item, unitCount] of Object.entries(unitCountsByItem)) {
    for (let unit = 0; unit < unitCount; unit += 1) {
      await getButton(page, new RegExp(`^Add .*${item}`, 'i')).click();
    }
  }
}

test('two people go from the e-mail link to balances that are right to the cent', async ({
  openPhone,
}) => {
  test.slow();
  const [alex, mia] = await Promise.all([openPhone({ user: null }), openPhone({ user: null })]);

  await test.step('both sign in', () => Promise.all([signUp(alex, 'Alex'), signUp(mia, 'Mia')]));

  await test.step('Alex makes a EUR trip and Mia joins by code', async () => {
    await getButton(alex.page, 'New trip').first().click();
    await alex.page.getByRole('textbox', { name: 'Trip name' }).fill('Bologna');
    await getButton(alex.page, 'Create trip').click();
    const joinCode = await getVisibleText(alex.page, /^[A-Z2-9]{6}$/).innerText();
    await getButton(alex.page, 'Done').click();

    await getButton(mia.page, 'Join').first().click();
    await mia.page.getByRole('textbox', { name: 'Trip code' }).fill(joinCode);
    await getButton(mia.page, 'Find trip').click();
    await getButton(mia.page, 'Join trip').click();
  });

  await test.step('Alex scans the receipt and saves the bill', async () => {
    await getButton(alex.page, 'Add bill').first().click();
    await getButton(alex.page, 'Scan receipt').click();
    await alex.chooseSamples('trattoria.jpg');
    await waitForScannedBill(alex.page);
    await expect(getVisibleText(alex.page, /mushroom/i)).toBeVisible();
    await expect(getVisibleText(alex.page, 'Risotto ai funghi')).toBeVisible();
    await getButton(alex.page, 'Save bill').click();
  });

  await test.step("Mia opens the receipt's picture", async () => {
    await getButton(mia.page, /Trattoria del Fico Storto/i).click();
    await getButton(mia.page, 'More options').click();
    await getButton(mia.page, 'See the receipt').click();
    await expect(mia.page.getByRole('img', { name: 'Picture of the receipt' })).toBeAttached();
    await getButton(mia.page, 'Close').click();
  });

  await test.step('both claim, and share the wine', async () => {
    await Promise.all([
      claimUnits(alex, { cover: 2, tagliatelle: 1, pizza: 1, wine: 1, tiramis: 2 }),
      claimUnits(mia, { cover: 2, tagliatelle: 1, risotto: 1, wine: 1, tiramis: 1 }),
    ]);
    await expect(alex.page.getByText('8.00 each')).toBeVisible();
  });

  // Mia: cover 5.00, tagliatelle 13.00, risotto 14.50, half the wine 8.00, tiramisù 6.00.
  await getButton(alex.page, 'Back').click();
  await getButton(mia.page, 'Back').click();
  await expect(
    alex.page.getByRole('heading', { name: /^You are owed 46\.50\sEUR$/ }),
  ).toBeVisible();
  await expect(mia.page.getByRole('heading', { name: /^You owe 46\.50\sEUR$/ })).toBeVisible();
});

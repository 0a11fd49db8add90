import { signInWithEmailLink } from 'firebase/auth';
import { seedTrip } from '../../dev/seed/seedTrip';
import { DEV_APP_SETTINGS } from '../../dev/standIns/emulatorAddress';
import { sendSignInLink } from '../../src/services/firebase/authentication';
import { adminAuth } from '../support/admin';
import { createSignedOutClient, createUniqueEmail, createUser } from '../support/clients';
import { blockFirestore, failNextSignIn, requestSignInLink } from './support/accountFlows';
import { expect, test } from './support/fixtures';
import { getButton, getField, getHeading, getSheet } from './support/locators';
import { waitForSignInLink } from './support/phone';

test('a first sign-in takes a name and defaults to the language of the phone', async ({
  openPhone,
}) => {
  const email = createUniqueEmail();
  const phone = await openPhone({ user: null, locale: 'sv-SE' });
  const { page } = phone;

  await requestSignInLink(page, ` ${email.toUpperCase()} `);
  await phone.openLink(await waitForSignInLink(email));
  await expect(getButton(page, 'Language: Svenska')).toBeVisible();
  await expect(page.getByText('The app itself stays in English.')).toBeVisible();
  await getField(page, 'Your name').fill(' Mia ');
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Hello, Mia', { exact: true })).toBeVisible();
});

test('an invitation and the address survive restarts and signing in', async ({ openPhone }) => {
  const [alex, mia] = await Promise.all([createUser(), createUser({ displayName: 'Mia' })]);
  const trip = await seedTrip({ members: [alex] });
  const phone = await openPhone({ user: null, link: `tabaway://join/${trip.joinCode}` });
  const { page } = phone;
  await expect(page.getByText("You're invited to a trip.")).toBeVisible();
  await requestSignInLink(page, mia.email);
  const link = await waitForSignInLink(mia.email);

  await phone.restart();
  await expect(getHeading(page, 'Check your mail')).toBeVisible();
  await phone.restart({ link });
  await getButton(page, 'Join trip').click();

  await expect(getButton(page, 'Members')).toBeVisible();
  await expect(getHeading(page, trip.name)).toBeVisible();
});

test('a link pasted on another phone signs in only with the address that received it', async ({
  openPhone,
}) => {
  const { email } = await createUser();
  await requestSignInLink((await openPhone({ user: null })).page, email);
  const otherPhone = await openPhone({ user: null });
  const { page } = otherPhone;

  await otherPhone.writeClipboard(`Sign in to Tabaway:\n${await waitForSignInLink(email)}\n`);
  await getButton(page, 'Paste link').click();
  await expect(getHeading(page, 'Confirm your address')).toBeVisible();
  await getField(page, 'E-mail address').fill(createUniqueEmail());
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('This link was sent to a different address.');
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('Hello, Alex')).toBeVisible();
});

test('a mistyped address can be changed', async ({ openPhone }) => {
  const { email } = await createUser();
  const phone = await openPhone({ user: null });
  const { page } = phone;
  await requestSignInLink(page, `x${email}`);

  await getButton(page, 'Change address').click();
  await expect(getField(page, 'E-mail address')).toHaveValue(`x${email}`);
  await requestSignInLink(page, email);
  await phone.openLink(await waitForSignInLink(email));

  await expect(page.getByText('Hello, Alex')).toBeVisible();
});

test('a used link shows an error, and a resent link signs in', async ({ openPhone }) => {
  const { email } = await createUser();
  const phone = await openPhone({ user: null });
  const { page } = phone;
  await requestSignInLink(page, email);
  const usedLink = await waitForSignInLink(email);
  await signInWithEmailLink(createSignedOutClient().auth, email, usedLink);

  await phone.openLink(usedLink);
  await expect(page.getByText('This sign-in link was already used')).toBeVisible();
  await getButton(page, 'Resend link').click();
  await expect(getHeading(page, 'Check your mail')).toBeVisible();
  await phone.openLink(await waitForSignInLink(email));

  await expect(page.getByText('Hello, Alex')).toBeVisible();
});

test('an expired, a truncated and a refused link each say why and offer a resend', async ({
  openPhone,
}) => {
  const { email, userId } = await createUser();
  const phone = await openPhone({ user: null });
  const { page } = phone;
  await requestSignInLink(page, email);
  const link = await waitForSignInLink(email);

  async function expectRejection(url: string, message: string) {
    await phone.openLink(url);
    await expect(page.getByText(message)).toBeVisible();
    await expect(getButton(page, 'Resend link')).toBeVisible();
  }

  await failNextSignIn(page, 'EXPIRED_OOB_CODE');
  await expectRejection(link, 'This sign-in link has expired.');
  await expectRejection(link.slice(0, link.indexOf('%') + 2), "was already used or isn't valid");
  await adminAuth.updateUser(userId, { disabled: true });
  await expectRejection(link, 'Signing in with this address was refused.');
});

test('a sign-in link does not switch a signed-in phone to another account', async ({
  openPhone,
}) => {
  const mia = await createUser({ displayName: 'Mia' });
  await sendSignInLink(mia.auth, DEV_APP_SETTINGS, mia.email, 'en');

  const { page, user } = await openPhone({ link: await waitForSignInLink(mia.email) });

  await expect(page.getByText(`You're already signed in as ${user.email}.`)).toBeVisible();
  await expect(page.getByText('Hello, Alex')).toBeVisible();
});

test('an account that cannot be loaded says so and offers to sign out', async ({ openPhone }) => {
  const phone = await openPhone({ user: null });
  const { page } = phone;
  await blockFirestore(page);

  await phone.signIn(await createUser());
  await expect(getHeading(page, "Can't reach Tabaway yet")).toBeVisible();
  await phone.goOffline();
  await expect(getHeading(page, "You're offline")).toBeVisible();
  await getButton(page, 'Sign out').click();
  await getButton(getSheet(page, 'Sign out?'), 'Sign out').click();

  await expect(getField(page, 'E-mail address')).toBeVisible();
});

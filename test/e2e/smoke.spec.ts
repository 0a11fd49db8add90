import { expect, test } from './support/fixtures';

test('a signed-in user reaches the trips, also after a restart without a connection', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const tripsTab = phone.page.getByRole('tab', { name: 'Trips' });
  await expect(tripsTab).toBeVisible();

  await phone.goOffline();
  await phone.restart();

  await expect(tripsTab).toBeVisible();
});

import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { openTab, signIn, waitForLiveConnection } from './support/steps/app';

test.use({ shouldDismissBanners: false });

test.describe('on the schedule', () => {
  let bookAsOtherCustomer;

  test.beforeEach(async ({ page, business, customer }) => {
    const session = await business.createSession({ capacity: 3 });
    const otherCustomer = await business.createCustomer({ name: 'Jo Park' });
    bookAsOtherCustomer = () => otherCustomer.book(session);
    await signIn(page, customer);
    await openTab(page, 'Schedule');
    await expect(page.getByText('3 left')).toBeVisible();
  });

  test('another customer’s booking changes the availability', async ({ page }) => {
    await bookAsOtherCustomer();

    await expect(page.getByText('2 left')).toBeVisible();
  });

  test('a change made while offline appears after reconnecting', async ({ page }) => {
    await goOffline(page);
    await expect(page.getByRole('status').filter({ hasText: 'You’re offline' })).toBeVisible();
    await bookAsOtherCustomer();

    await goOnline(page);

    await expect(page.getByText('2 left')).toBeVisible();
  });
});

test('a banner opens its charge request in the right business', async ({
  page,
  backend,
  customer,
}) => {
  const spa = await backend.createBusiness({ name: 'Linden Spa' });
  const spaCustomer = await spa.createCustomer({ email: customer.email });
  await Promise.all([waitForLiveConnection(page), signIn(page, customer)]);

  await spaCustomer.createChargeRequest({ reason: 'Robe hire' });
  await page.getByRole('button', { name: /Robe hire/ }).click();

  await expect(page.getByRole('button', { name: 'Decline' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Linden Spa, switch place' })).toBeVisible();
});

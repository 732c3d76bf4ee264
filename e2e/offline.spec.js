import { expect, test } from './support/fixtures';
import { goOffline, makeServerUnreachable } from './support/network';
import { openTab, signIn } from './support/steps/app';

const getBookButton = (page) => page.getByRole('button', { name: 'Book Hot Yoga at 18:00' });
const getQrCode = (page) => page.getByRole('img', { name: 'Check-in QR code' });

test.beforeEach(async ({ page, business, customer }) => {
  await customer.book(await business.createSession());
  await business.createSession({ title: 'Hot Yoga' });
  await signIn(page, customer);
  await expect(page.getByRole('button', { name: 'Show code' })).toBeVisible();
  await openTab(page, 'Schedule');
  await expect(getBookButton(page)).toBeEnabled();
});

test('acceptance check 11: offline, Book is disabled and the QR code is shown', async ({
  page,
}) => {
  await goOffline(page);
  await expect(getBookButton(page)).toBeDisabled();

  await openTab(page, 'Home');
  await page.getByRole('button', { name: 'Show code' }).click();

  await expect(getQrCode(page)).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Last updated' })).toBeVisible();
});

test('a small phone shows the whole QR code below the offline notice', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await goOffline(page);
  await openTab(page, 'Home');

  await page.getByRole('button', { name: 'Show code' }).click();

  await expect(page.getByText('Your code still works.')).toBeVisible();
  await expect(getQrCode(page)).toBeInViewport({ ratio: 1 });
});

test('after a cold start without the server, the code is one tap away', async ({ page }) => {
  await page.waitForFunction(() => Object.values(localStorage).join().includes('checkinCode'));
  await makeServerUnreachable(page);
  await page.reload();

  await page.getByRole('button', { name: 'Show code' }).click();

  await expect(getQrCode(page)).toBeVisible();
});

test('the app recovers by itself when the server is back', async ({ page, customer }) => {
  const makeServerReachable = await makeServerUnreachable(page);
  // The live event makes the app send a request, which fails.
  await customer.addCredit(500);
  await expect(getBookButton(page)).toBeDisabled();

  await makeServerReachable();

  await expect(getBookButton(page)).toBeEnabled();
});

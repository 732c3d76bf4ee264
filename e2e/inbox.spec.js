import { expect, test } from './support/fixtures';
import { signIn } from './support/steps/app';

test('a confirmation in the inbox opens its booking', async ({ page, business, customer }) => {
  await customer.book(await business.createSession());
  await signIn(page, customer);

  await page.getByRole('button', { name: 'Inbox' }).click();
  await page.getByRole('button', { name: 'Vinyasa Flow' }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
});

test('the bell shows a new notification until it has been read', async ({ page, customer }) => {
  await signIn(page, customer);
  await customer.createChargeRequest();

  await page.getByRole('button', { name: 'Inbox, new messages' }).click();
  await expect(page.getByText('New', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

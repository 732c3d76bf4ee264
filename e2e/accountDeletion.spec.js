import { expect, test } from './support/fixtures';
import { openDeletionPreview } from './support/steps/account';
import { signIn } from './support/steps/app';

async function confirmDeletion(page) {
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

test('deletion makes the refund that its preview showed', async ({
  page,
  backend,
  business,
  customer,
}) => {
  const { orderId } = await customer.book(await business.createSession(), { saveCard: true });
  await openDeletionPreview(page, customer);
  await expect(page.getByText('£15.00 refunded to Visa ···· 4242')).toBeVisible();

  await confirmDeletion(page);

  await expect
    .poll(() => backend.devApi.listGatewayIntents(orderId))
    .toMatchObject([{ refundedAmount: 1500 }]);
});

test('a deleted email signs in to an empty account', async ({ page, backend, customer }) => {
  await openDeletionPreview(page, customer);
  await confirmDeletion(page);

  await signIn(page, await backend.signInUser(customer.email));

  await expect(page.getByText('No places yet')).toBeVisible();
});

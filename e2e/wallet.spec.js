import { expect, test } from './support/fixtures';
import { getPhoneCalls, openTab } from './support/steps/app';
import { payWithNewCard, signInToCheckout } from './support/steps/checkout';
import { openWallet } from './support/steps/wallet';

function getPackCard(page) {
  return page.getByRole('button', { name: /^10-class pack/ });
}

test('acceptance check 3: booking a covered class costs 0, takes a credit and names the pack on the receipt', async ({
  page,
  business,
  customer,
}) => {
  await customer.issueEntitlement({ type: 'pack', creditsLeft: 5 });
  await signInToCheckout(page, customer, await business.createSession());

  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await page.getByRole('button', { name: 'View booking' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Wallet');

  await expect(getPackCard(page)).toContainText('4/10');
  await page.getByRole('button', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /Vinyasa Flow.*£0\.00/ }).click();
  await expect(page.getByText('Covered by 10-class pack')).toBeVisible();
});

test('acceptance check 4: cancelling before the cutoff returns the pack credit', async ({
  page,
  business,
  customer,
}) => {
  await customer.issueEntitlement({ type: 'pack', creditsLeft: 5 });
  await customer.book(await business.createSession());
  await openWallet(page, customer);
  await expect(getPackCard(page)).toContainText('4/10');

  await openTab(page, 'Bookings');
  await page.getByRole('button', { name: 'Vinyasa Flow' }).click();
  await page.getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByRole('dialog')).toContainText('Back to your 10-class pack');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByText('You cancelled this booking')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Wallet');

  await expect(getPackCard(page)).toContainText('5/10');
});

test('a bought pack appears in the wallet', async ({ page, business, customer }) => {
  await business.createProduct();
  await openWallet(page, customer);

  await page.getByRole('button', { name: 'Buy a pack' }).click();
  await page.getByRole('button', { name: 'Buy 10-class pack' }).click();
  await payWithNewCard(page);
  await page.getByRole('button', { name: 'Find a time' }).click();
  await openTab(page, 'Wallet');

  await expect(getPackCard(page)).toContainText('10/10');
});

test('a bought voucher moves to the wallet of the user who adds its shared code', async ({
  page,
  openPage,
  business,
  customer,
}) => {
  await business.createProduct({ type: 'voucher', price: business.createMoney(2000) });
  await openWallet(page, customer, 'Vouchers');
  await page.getByRole('button', { name: 'Buy a gift voucher' }).click();
  await page.getByRole('button', { name: 'Buy Gift voucher' }).click();
  await payWithNewCard(page);
  await page.getByRole('button', { name: 'Share as a gift' }).click();
  const shareCall = (await getPhoneCalls(page)).find(({ name }) => name === 'sharing.shareText');
  const [, code] = shareCall.argument.match(/Voucher code: (.+)/);

  const recipientPage = await openPage();
  await openWallet(recipientPage, await business.createCustomer({ name: 'Jo Park' }), 'Vouchers');
  await recipientPage.getByRole('button', { name: 'Add a voucher code' }).click();
  await recipientPage.getByLabel('Voucher code').fill(` ${code.toLowerCase()} `);
  await recipientPage.getByRole('button', { name: 'Add to wallet' }).click();

  await expect(recipientPage.getByText('£20.00')).toBeVisible();
  expect((await customer.http.get('/wallet')).entitlements).toEqual([]);
});

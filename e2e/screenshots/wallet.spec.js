import { captureLoadingState, captureScreen, captureState } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openTab } from '../support/steps/app';
import { openWallet } from '../support/steps/wallet';

/** Books two classes with a guest, and cancels the first. */
async function createOrderHistory(business, customer) {
  const companions = [{ name: 'Sam Okafor', paysOwn: false }];
  const { id } = await customer.book(await business.createSession({ title: 'Hot Yoga' }), {
    companions,
  });
  await customer.http.post(`/bookings/${id}/cancel`, { isRefundExpected: true });
  await customer.book(await business.createSession({ title: 'Reformer Pilates' }), { companions });
}

test('packs and their history', async ({ page, business, customer }) => {
  await customer.issueEntitlement({
    creditsLeft: 5,
    categories: ['class'],
    validTo: business.getTime('00:00', 50),
  });
  await customer.issueEntitlement({
    name: 'Personal training',
    creditsTotal: 5,
    creditsLeft: 2,
    categories: ['session'],
    validTo: business.getTime('09:00', 6),
  });
  await customer.issueEntitlement({ name: 'Intro offer', creditsTotal: 3, creditsLeft: 0 });
  await createOrderHistory(business, customer);
  await openWallet(page, customer);
  await captureState(page, 'wallet-packs', '2 credits expire');

  await page.getByRole('button', { name: '10-class pack' }).click();
  await captureState(page, 'wallet-pack-detail', '+1');
});

test('passes and vouchers', async ({ page, business, customer }) => {
  await customer.issueEntitlement({
    type: 'pass',
    name: 'Off-peak courts',
    categories: ['court'],
    validTo: business.getTime('00:00', 20),
  });
  await customer.issueEntitlement({ type: 'membership', coversCompanions: true });
  await customer.issueEntitlement({
    type: 'pass',
    validFrom: business.getTime('00:00', -60),
    validTo: business.getTime('00:00', -30),
  });
  await customer.issueEntitlement({ type: 'voucher', name: 'Birthday voucher' });
  const product = await business.createProduct({
    type: 'voucher',
    price: business.createMoney(0),
    validityDays: 365,
  });
  const order = await customer.http.post(`/products/${product.id}/orders`);
  const { quoteHash } = await customer.http.post(`/orders/${order.id}/quote`, {});
  await customer.http.post(`/orders/${order.id}/pay`, { quoteHash });
  await openWallet(page, customer, 'Passes & memberships');
  await captureState(page, 'wallet-passes', 'Unlimited');

  await page.getByRole('button', { name: 'Studio membership' }).click();
  await captureScreen(page, 'wallet-membership-detail');

  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'Vouchers');
  await captureScreen(page, 'wallet-vouchers');

  await page.getByRole('button', { name: 'Add a voucher code' }).click();
  await page.getByLabel('Voucher code').fill('GIFT-0000');
  await page.getByRole('button', { name: 'Add to wallet' }).click();
  await captureState(page, 'wallet-voucher-unknown', 'We don’t recognise that code');
});

test('credit and points', async ({ page, business, customer }) => {
  await customer.addCredit(4400);
  const { id } = await customer.createChargeRequest({ reason: 'Grip socks and towel' });
  await customer.http.post(`/charge-requests/${id}/approve`, {});
  await business.staff.post('/staff/ledger-entries', {
    customerId: customer.customerId,
    kind: 'points',
    delta: 340,
    reason: 'Welcome bonus',
  });
  await openWallet(page, customer, 'Credit & points');
  await captureState(page, 'wallet-credit', '−£20.00');

  await goOffline(page);
  await page.getByRole('radio', { name: 'Points' }).click();
  await captureScreen(page, 'wallet-offline');
});

test('long names and a zero-decimal currency', async ({ page, backend }) => {
  const name = 'Thirty-visit hot stone, aromatherapy and deep tissue package';
  const business = await backend.createBusiness({
    name: 'Higashiyama Bathhouse and Wellness Retreat',
    timezone: 'Asia/Tokyo',
    currency: 'JPY',
  });
  const customer = await business.createCustomer();
  await customer.issueEntitlement({
    name,
    creditsTotal: 30,
    creditsLeft: 19,
    categories: ['treatment', 'session'],
  });
  await business.staff.post('/staff/ledger-entries', {
    customerId: customer.customerId,
    kind: 'credit',
    delta: 1250000,
    reason: name,
  });
  await openWallet(page, customer);
  await captureState(page, 'wallet-long-pack', '19/30 left');

  await openTab(page, 'Credit & points');
  await captureState(page, 'wallet-credit-yen', '+¥1,250,000');
});

test('an empty wallet', async ({ page, customer }) => {
  await openWallet(page, customer, 'Credit & points');
  await captureState(page, 'wallet-empty-credit', 'No credit yet');
  await openTab(page, 'Vouchers');
  await captureScreen(page, 'wallet-empty-vouchers');
  await openTab(page, 'Passes & memberships');
  await captureScreen(page, 'wallet-empty-passes');
  await openTab(page, 'Packs');
  await captureScreen(page, 'wallet-empty-packs');

  await page.getByRole('button', { name: 'Buy a pack' }).click();
  await captureState(page, 'products-empty', 'Nothing on sale yet');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Orders' }).click();
  await captureState(page, 'orders-empty', 'No orders yet');
});

test('a wallet that fails to load', async ({ page, customer }) => {
  await failRequests(page, 'GET /wallet');
  await openWallet(page, customer);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'wallet-error');

  await stallRequests(page, 'GET /wallet');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureLoadingState(page, 'wallet-loading');
});

test('products', async ({ page, business, customer }) => {
  await business.createProduct({
    categories: ['class'],
    validityDays: 90,
    description: 'Our most popular way to come twice a week.',
  });
  await business.createProduct({
    type: 'pass',
    validityDays: 30,
    price: business.createMoney(8900),
  });
  await business.createProduct({ type: 'voucher', price: business.createMoney(2000) });
  await openWallet(page, customer);
  await page.getByRole('button', { name: 'Buy a pack' }).click();
  await captureState(page, 'products-list', '£120.00');
});

test('orders and receipts', async ({ page, business, customer }) => {
  await customer.issueEntitlement({ type: 'pack' });
  await createOrderHistory(business, customer);
  await openWallet(page, customer);
  await page.getByRole('button', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'Hot Yoga' }).waitFor();
  await captureScreen(page, 'orders-list');

  await page.getByRole('button', { name: 'Reformer Pilates' }).click();
  await captureState(page, 'receipt-paid', 'Paid with');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Hot Yoga' }).click();
  await captureState(page, 'receipt-refunded', 'Refunded to');
});

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openTab, signIn } from '../support/steps/app';
import { payWithNewCard, pressPay, signInToCheckout } from '../support/steps/checkout';

test('a party with a pack, a member rate and credit', async ({
  page,
  backend,
  business,
  customer,
}) => {
  await customer.book(await business.createSession({ startsAt: business.getTime('18:00', 2) }), {
    saveCard: true,
  });
  await customer.issueEntitlement({ creditsLeft: 1 });
  await customer.issueEntitlement({ type: 'membership', coversCompanions: true });
  await customer.addCredit(400);
  const session = await business.createSession({
    title: 'Reformer Pilates',
    memberPrice: business.createMoney(1000),
  });
  const companions = [
    { name: 'Sam Okafor', paysOwn: false },
    { name: 'Jo Lindqvist', email: backend.createEmail(), paysOwn: true },
  ];
  await customer.http.post('/bookings', { sessionId: session.id, companions });
  await signInToCheckout(page, customer, session);
  await page.getByRole('switch', { name: 'Use credit' }).click();
  await page.getByText('Pay £6.00').waitFor();
  await captureScreen(page, 'checkout-party');

  await pressPay(page);
  await page.getByText('Share the payment link').waitFor();
  await captureScreen(page, 'confirmed-booking');
});

test('a pack and a pass that both fit', async ({ page, business, customer }) => {
  const pack = await customer.issueEntitlement({ creditsLeft: 5 });
  await customer.issueEntitlement({ type: 'pass' });
  const waiver = await business.createWaiver();
  await signInToCheckout(page, customer, await business.createSession({ waiverIds: [waiver.id] }));
  await captureScreen(page, 'checkout-pass-choice');

  await business.staff.post(`/staff/entitlements/${pack.id}/revoke`);
  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await page.getByText('Monthly pass · included').waitFor();
  await captureScreen(page, 'checkout-price-changed');

  await page.getByRole('button', { name: 'Confirm booking' }).click();
  await page.getByText('You’re in').waitFor();
  await captureScreen(page, 'confirmed-booking-waiver');
});

test('vouchers', async ({ page, business, customer }) => {
  await customer.issueEntitlement({ name: 'Court bundle', categories: ['court'] });
  await customer.issueEntitlement({
    type: 'voucher',
    name: 'Birthday voucher',
    valueLeft: business.createMoney(500),
    validTo: business.getTime('00:00', 90),
  });
  await signInToCheckout(page, customer, await business.createSession());
  await captureScreen(page, 'checkout-skipped-pack');

  await page.getByRole('button', { name: '1 in your wallet' }).click();
  await page.getByLabel('Voucher code').fill('GIFT-0000');
  await page.getByRole('button', { name: 'Apply voucher' }).click();
  await page.getByText('We don’t recognise that code').waitFor();
  await captureScreen(page, 'checkout-voucher-sheet');

  await page.getByRole('button', { name: 'Birthday voucher' }).click();
  await page.getByText('£5.00 applied').waitFor();
  await captureScreen(page, 'checkout-voucher-applied');
});

test('a large private hire with long names in a zero-decimal currency', async ({
  page,
  backend,
}) => {
  const business = await backend.createBusiness({
    name: 'Shimokitazawa Racquet and Wellbeing Club',
    timezone: 'Etc/GMT-2',
    currency: 'JPY',
  });
  const customer = await business.createCustomer();
  const session = await business.createSession({
    title: 'Championship Indoor Show Court with Floodlights and Coaching',
    category: 'court',
    pricingUnit: 'booking',
    price: business.createMoney(128000),
    capacity: 6,
    maxPartySize: 6,
  });
  const names = [
    'Maximiliana Featherstonehaugh-Cholmondeley',
    'Haruto Sato',
    'Yui Tanaka',
    'Ren Ito',
    'Aoi Mori',
  ];
  const companions = names.map((name, index) => ({
    name,
    email: backend.createEmail(),
    paysOwn: index < 2,
  }));
  await customer.http.post('/bookings', { sessionId: session.id, companions });
  await signInToCheckout(page, customer, session);
  await captureScreen(page, 'checkout-private-hire');

  await page.getByText('To pay by card').scrollIntoViewIfNeeded();
  await captureScreen(page, 'checkout-private-hire-total');

  await payWithNewCard(page);
  await page.getByText('Haruto has until').waitFor();
  await captureScreen(page, 'confirmed-booking-long');
});

for (const type of ['pack', 'voucher']) {
  test(`buying a ${type}`, async ({ page, business, customer }) => {
    const product = await business.createProduct({
      type,
      validityDays: 90,
      price: business.createMoney(2000),
    });
    await signIn(page, customer);
    await openTab(page, 'Wallet');
    await openTab(page, type === 'pack' ? 'Packs' : 'Vouchers');
    await page.getByRole('button', { name: /^Buy a/ }).click();
    await page.getByRole('button', { name: `Buy ${product.name}` }).click();
    await page.getByText('To pay by card').waitFor();
    await captureScreen(page, `checkout-product-${type}`);

    await payWithNewCard(page);
    await page.getByText('View receipt').waitFor();
    await captureScreen(page, `confirmed-purchase-${type}`);
  });
}

test('loading, error and expiry', async ({ page, backend, business, customer }) => {
  await business.createSession();
  await signIn(page, customer);
  await openTab(page, 'Schedule');
  const resumeOrderReads = await stallRequests(page, 'GET /orders/:id');
  const stopFailing = await failRequests(page, 'POST /orders/:id/quote');
  await page.getByRole('button', { name: 'Book Vinyasa Flow' }).click();
  await page.getByRole('heading', { name: 'Checkout' }).waitFor();
  await captureScreen(page, 'checkout-loading');

  await resumeOrderReads();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'checkout-error');

  await stopFailing();
  await backend.advanceClock({ minutes: 10 });
  await page.getByText('Your hold ran out').waitFor();
  await captureScreen(page, 'checkout-expired');
});

test('no gateway, then offline', async ({ page, business, customer }) => {
  await page.route('**/payment-config', (route) => route.fulfill({ json: {} }));
  await customer.addCredit(400);
  await signInToCheckout(page, customer, await business.createSession({ cancelCutoffHours: 24 }));
  await captureScreen(page, 'checkout-no-gateway');

  await goOffline(page);
  await page.getByText('Paying needs a connection').waitFor();
  await captureScreen(page, 'checkout-offline');
});

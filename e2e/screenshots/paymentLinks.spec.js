import { captureLoadingState, captureState } from '../support/captureScreen';
import { createPaymentLink } from '../support/data/paymentLink';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openApp, signIn } from '../support/steps/app';
import { payWithNewCard } from '../support/steps/checkout';
import { signInAsCompanion } from '../support/steps/paymentLinks';

async function captureLink(page, path, { text, name }) {
  await openApp(page, path);
  await captureState(page, name, text);
}

test('a link that is paid', async ({ page, backend, business, customer }) => {
  const { path } = await signInAsCompanion({ page, backend, business, customer });
  await captureLink(page, path, { text: 'invited you', name: 'pay-awaiting' });

  await page.getByRole('button', { name: 'Continue to checkout' }).click();
  await captureState(page, 'pay-checkout', 'To pay by card');

  await payWithNewCard(page);
  await page.getByText('You’re in').waitFor();
  await captureLink(page, path, { text: 'Your place is paid for', name: 'pay-paid' });
});

test('a link with a long title that expires', async ({ page, backend, business, customer }) => {
  const title = 'Candlelit Winter Sound Bath with Gongs and Guided Meditation';
  const { path } = await signInAsCompanion(
    { page, backend, business, customer },
    { title, category: 'event' },
  );
  await captureLink(page, path, { text: 'invited you', name: 'pay-awaiting-long' });

  await backend.advanceClock({ hours: 24 });
  await captureLink(page, path, { text: 'This link has expired', name: 'pay-expired' });
});

test('a link whose booking was cancelled', async ({ page, backend, business, customer }) => {
  const { bookingId, path } = await signInAsCompanion({ page, backend, business, customer });
  await customer.http.post(`/bookings/${bookingId}/cancel`, { isRefundExpected: true });
  await captureLink(page, path, { text: 'This booking was cancelled', name: 'pay-cancelled' });
});

test('a link for another account, and an unknown link', async ({
  page,
  backend,
  business,
  customer,
}) => {
  const { path } = await createPaymentLink(
    customer,
    await business.createSession(),
    backend.createEmail(),
  );
  await signIn(page, customer);
  await captureLink(page, path, { text: 'Switch account', name: 'pay-wrong-account' });
  await captureLink(page, '/pay/unknown', { text: 'Go back', name: 'pay-unknown' });
});

test('a link that fails to load, loads and goes offline', async ({
  page,
  backend,
  business,
  customer,
}) => {
  const { path } = await signInAsCompanion({ page, backend, business, customer });
  const stopFailing = await failRequests(page, 'GET /payment-links/:token');
  await captureLink(page, path, { text: 'Something went wrong', name: 'pay-error' });

  await stopFailing();
  const resumeRequests = await stallRequests(page, 'GET /payment-links/:token');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureLoadingState(page, 'pay-loading');

  await resumeRequests();
  await page.getByText('invited you').waitFor();
  await goOffline(page);
  await captureState(page, 'pay-offline', 'Paying needs a connection');
});

import { createPaymentLink } from './support/data/paymentLink';
import { expect, test } from './support/fixtures';
import { openApp, signIn } from './support/steps/app';
import { enterAuthCode, submitEmail } from './support/steps/auth';
import { payWithNewCard } from './support/steps/checkout';

async function signInWithCode(page, backend, email) {
  await submitEmail(page, email);
  await enterAuthCode(page, await backend.getAuthCode(email));
}

test('a new companion opens their link, signs in and pays', async ({
  page,
  backend,
  business,
  customer,
}) => {
  const email = backend.createEmail();
  const { bookingId, path } = await createPaymentLink(
    customer,
    await business.createSession(),
    email,
  );

  await openApp(page, path);
  await signInWithCode(page, backend, email);
  await page.getByRole('button', { name: 'Continue to checkout' }).click();
  await payWithNewCard(page);

  await expect(page.getByText('You’re in')).toBeVisible();
  const { participants } = await customer.http.get(`/bookings/${bookingId}`);
  expect(participants[1].paymentStatus).toBe('paid');
});

test('a link opened with the wrong account reopens after the switch', async ({
  page,
  backend,
  business,
  customer,
}) => {
  const email = backend.createEmail();
  const { path } = await createPaymentLink(customer, await business.createSession(), email);
  await signIn(page, customer);
  await openApp(page, path);

  await page.getByRole('button', { name: 'Switch account' }).click();
  await signInWithCode(page, backend, email);

  await expect(page.getByText('Maya invited you')).toBeVisible();
});

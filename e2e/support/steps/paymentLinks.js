import { createPaymentLink } from '../data/paymentLink';

import { signIn } from './app';

/** Signs in as a new user whom `customer` has invited, and returns that user's payment link. */
export async function signInAsCompanion({ page, backend, business, customer }, sessionOverrides) {
  const companion = await backend.createUser({ name: 'Jo Lindqvist' });
  const session = await business.createSession({
    startsAt: business.getTime('18:00', 3),
    ...sessionOverrides,
  });
  const link = await createPaymentLink(customer, session, companion.email);
  await signIn(page, companion);
  return link;
}

import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createBusiness,
  createMoney,
  createPaymentLink,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderCheckout } from '../../../test/renderCheckout';

const LINK_ROUTE = 'GET /payment-links/:token';
const ACCEPT_ROUTE = 'POST /payment-links/:token/accept';

/** Opens a payment link for a user who has no business yet. */
function renderPay(routes) {
  return renderCheckout({
    business: null,
    route: { name: 'Pay', params: { token: 'link-token' } },
    routes: { [LINK_ROUTE]: createPaymentLink(), ...routes },
  });
}

it('names the booker', async () => {
  await renderPay();

  expect(await screen.findByText('Jo invited you')).toBeOnTheScreen();
});

it('shows the price in the currency of the link’s business', async () => {
  const business = createBusiness({ currency: 'JPY', currencyDigits: 0 });

  await renderPay({
    [LINK_ROUTE]: createPaymentLink({ business, price: createMoney(1050, 'JPY') }),
  });

  expect(await screen.findByText('¥1,050')).toBeOnTheScreen();
});

it('opens the companion’s own order in Checkout', async () => {
  const { server } = await renderPay({ [ACCEPT_ROUTE]: createBooking({ isBooker: false }) });
  await screen.findByText('Jo invited you');
  server.setRoute('GET /businesses', { items: [createBusiness()] });

  await pressButton('Continue to checkout');

  expect(await screen.findByRole('button', { name: 'Pay £15.00' })).toBeOnTheScreen();
});

it('says why the link could not be accepted', async () => {
  await renderPay({ [ACCEPT_ROUTE]: createErrorResponse(409, 'already_booked') });

  await pressButton('Continue to checkout');

  expect(await screen.findByText('You’re already booked')).toBeOnTheScreen();
});

it.each([
  ['paid', 'Your place is paid for'],
  ['expired', 'This link has expired'],
  ['cancelled', 'This booking was cancelled'],
])('offers no payment for a link that is %s', async (status, expected) => {
  await renderPay({ [LINK_ROUTE]: createPaymentLink({ status }) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('Continue to checkout')).not.toBeOnTheScreen();
});

it('explains an unknown link', async () => {
  await renderPay({ [LINK_ROUTE]: createErrorResponse(404, 'not_found') });

  expect(await screen.findByText('We don’t recognise this link')).toBeOnTheScreen();
});

describe('for another account', () => {
  const routes = { [LINK_ROUTE]: createPaymentLink({ isInvitedUser: false }) };

  it('hints at the invited email', async () => {
    await renderPay(routes);

    expect(await screen.findByText(/Jo sent it to m•••@example.com/)).toBeOnTheScreen();
  });

  it('signs out to switch accounts', async () => {
    await renderPay(routes);

    await pressButton('Switch account');

    expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
  });
});

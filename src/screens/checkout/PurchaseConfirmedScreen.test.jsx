import { screen } from '@testing-library/react-native';

import { createOrder, createPack, createVoucher } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderPaidProductCheckout(entitlement) {
  return renderApp({
    route: { name: 'Checkout', params: { orderId: 'order-1' } },
    routes: {
      'GET /orders/:id': createOrder({ kind: 'product', bookingId: undefined, entitlement }),
      'POST /orders/:id/quote': createErrorResponse(409, 'invalid_state'),
    },
  });
}

it('shows the pack that was bought', async () => {
  await renderPaidProductCheckout(createPack());

  expect(await screen.findByText('It’s in your wallet')).toBeOnTheScreen();
  expect(screen.getByText('10-class pack')).toBeOnTheScreen();
});

it('shares a bought voucher’s code as a gift', async () => {
  const { services } = await renderPaidProductCheckout(
    createVoucher({ userId: undefined, code: 'GIFT' }),
  );

  await pressButton('Share as a gift');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Voucher code: GIFT'),
  );
});

it('says that a gift has arrived once another user holds the voucher', async () => {
  await renderPaidProductCheckout(undefined);

  expect(await screen.findByText('Your gift has arrived')).toBeOnTheScreen();
});

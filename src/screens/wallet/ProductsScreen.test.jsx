import { screen } from '@testing-library/react-native';

import { createMoney, createOrder, createProduct, createQuote } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const PRODUCTS = [
  createProduct(),
  createProduct({
    id: 'product-2',
    type: 'voucher',
    name: 'Gift card',
    valueLeft: createMoney(2500),
    price: createMoney(2500),
  }),
];

async function renderProducts({ routes, params } = {}) {
  const app = await renderApp({
    route: { name: 'Products', params },
    routes: { 'GET /products': { items: PRODUCTS }, ...routes },
  });
  await screen.findByText('10-class pack');
  return app;
}

it('shows the price per credit of a pack', async () => {
  await renderProducts();

  expect(screen.getByText('10 visits, £12.00 each')).toBeOnTheScreen();
});

it('lists the requested type first', async () => {
  await renderProducts({ params: { firstType: 'voucher' } });

  expect(screen.getAllByRole('button', { name: /^Buy / })[0]).toHaveAccessibleName('Buy Gift card');
});

it('opens Checkout with the new order', async () => {
  const order = createOrder({
    kind: 'product',
    status: 'pending',
    bookingId: undefined,
    productId: 'product-1',
  });
  await renderProducts({
    routes: {
      'POST /products/product-1/orders': order,
      'GET /orders/order-1': order,
      'POST /orders/order-1/quote': createQuote(),
    },
  });

  await pressButton('Buy 10-class pack');

  expect(await screen.findByText('To pay by card')).toBeOnTheScreen();
});

it('explains that a product was taken off sale', async () => {
  await renderProducts({
    routes: { 'POST /products/:id/orders': createErrorResponse(409, 'invalid_state') },
  });

  await pressButton('Buy 10-class pack');

  expect(await screen.findByText('That’s no longer on sale')).toBeOnTheScreen();
});

it('disables Buy offline', async () => {
  const { phone } = await renderProducts();

  await phone.setIsConnected(false);

  expect(screen.getByRole('button', { name: 'Buy 10-class pack' })).toBeDisabled();
});

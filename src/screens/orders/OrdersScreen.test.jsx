import { screen } from '@testing-library/react-native';

import { createBooking, createOrder } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

it('says when there is no order', async () => {
  await renderApp({ route: { name: 'Orders' } });

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('opens the receipt of an order', async () => {
  const order = createOrder();
  await renderApp({
    route: { name: 'Orders' },
    routes: {
      'GET /orders': { items: [order] },
      'GET /orders/order-1': order,
      'GET /bookings/:id': createBooking(),
    },
  });

  await pressButton(/Vinyasa Flow/);

  expect(await screen.findByText('001042')).toBeOnTheScreen();
});

it('does not attribute the paid total of an order to its pack', async () => {
  const [paidLine] = createOrder().lines;
  const coveredLine = { ...paidLine, coverage: { type: 'pack', name: '10-class pack' } };
  const order = createOrder({ lines: [coveredLine, paidLine] });

  await renderApp({ route: { name: 'Orders' }, routes: { 'GET /orders': { items: [order] } } });

  expect(await screen.findByText('14 Jan · Part from 10-class pack')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createMoney,
  createOrder,
  createOrderLine,
  createRefund,
  NOW,
} from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderReceipt(order) {
  return renderApp({
    route: { name: 'Receipt', params: { orderId: 'order-1' } },
    routes: { 'GET /orders/:id': createOrder(order), 'GET /bookings/:id': createBooking() },
  });
}

it('names the pack that covers a line', async () => {
  await renderReceipt({
    lines: [
      createOrderLine({
        amount: createMoney(0),
        coverage: { type: 'pack', name: '10-class pack' },
      }),
    ],
  });

  expect(await screen.findByText('Covered by 10-class pack')).toBeOnTheScreen();
});

it('shows where and when a refund went', async () => {
  await renderReceipt({ status: 'refunded', refunds: [createRefund({ at: NOW })] });

  expect(await screen.findByText('Visa ···· 4242 · 14 Jan')).toBeOnTheScreen();
});

it('marks a paid order with a refund as partly refunded', async () => {
  await renderReceipt({ refunds: [createRefund({ amount: createMoney(500), at: NOW })] });

  expect(await screen.findByText('Partly refunded')).toBeOnTheScreen();
});

it('explains that a failed order has no receipt', async () => {
  await renderReceipt({ status: 'failed', receiptNo: undefined, paidAt: undefined });

  expect(await screen.findByText('There’s no receipt for this')).toBeOnTheScreen();
});

it('shares the receipt as text', async () => {
  const { services } = await renderReceipt({
    lines: [createOrderLine({ participantName: 'Maya Okafor', isMemberRate: true })],
  });
  await screen.findByText('Vinyasa Flow · 14 Jan');

  await pressButton('Share receipt');

  expect(services.sharing.shareText).toHaveBeenCalledWith(`Receipt from Northside Studio
12 Canal Wharf, Leeds

Vinyasa Flow · 14 Jan
Maya Okafor (Member rate): £15.00
Total: £15.00 (Paid)

Paid with
Visa\u00A0····\u00A04242: £15.00

Receipt no.: 001042
Date: 14 Jan 2027, 09:00`);
});

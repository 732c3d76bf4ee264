import { screen, userEvent, within } from '@testing-library/react-native';

import {
  createBooking,
  createCancellationPreview,
  createOrder,
  createRefund,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderBookingDetail } from '../../../test/renderBookingDetail';

const PREVIEW_ROUTE = 'GET /bookings/:id/cancellation-preview';
const CANCEL_ROUTE = 'POST /bookings/:id/cancel';

async function openCancellationSheet(preview = createCancellationPreview()) {
  const app = await renderBookingDetail({ routes: { [PREVIEW_ROUTE]: preview } });
  app.updateBookingOn(CANCEL_ROUTE, {
    status: 'cancelled',
    cancellationReason: 'cancelled_by_booker',
  });
  await pressButton('Cancel booking');
  return app;
}

async function findSheetButton(name, options) {
  return within(await screen.findByLabelText(/this booking\?$/)).findByRole('button', {
    name,
    ...options,
  });
}

async function confirmSheet(name) {
  await userEvent.press(await findSheetButton(name, { disabled: false }));
}

describe('before the cutoff', () => {
  it('shows where a card payment goes back to', async () => {
    await openCancellationSheet();

    expect(await screen.findByText('Back to Visa ···· 4242')).toBeOnTheScreen();
  });

  it('shows the credits that go back to a pack', async () => {
    await openCancellationSheet(
      createCancellationPreview({
        items: [{ method: 'pack', creditCount: 2, entitlementName: '10-class pack' }],
      }),
    );

    expect(await screen.findByText('2 credits')).toBeOnTheScreen();
    expect(screen.getByText('Back to your 10-class pack')).toBeOnTheScreen();
  });

  it('cancels, expecting the refund', async () => {
    const { server } = await openCancellationSheet();

    await confirmSheet('Cancel booking');

    expect(await screen.findByText('You cancelled this booking')).toBeOnTheScreen();
    expect(server.getRequests(CANCEL_ROUTE)).toMatchObject([{ body: { isRefundExpected: true } }]);
  });

  it('cannot be confirmed until the preview has loaded', async () => {
    await openCancellationSheet(NO_RESPONSE);

    expect(await findSheetButton('Cancel booking')).toBeDisabled();
  });

  it('asks again with the new terms after refund_changed', async () => {
    const { server } = await openCancellationSheet();
    server.setRoute(CANCEL_ROUTE, createErrorResponse(409, 'refund_changed'));
    server.setRoute(PREVIEW_ROUTE, createCancellationPreview({ isRefundable: false }));

    await confirmSheet('Cancel booking');

    expect(await findSheetButton('Cancel without a refund')).toBeOnTheScreen();
    expect(screen.getByText('Free cancellation just ended')).toBeOnTheScreen();
  });
});

describe('after the cutoff', () => {
  const preview = createCancellationPreview({ isRefundable: false });

  it('shows what is forfeited', async () => {
    await openCancellationSheet(preview);

    expect(await screen.findByText('Not returned to Visa ···· 4242')).toBeOnTheScreen();
  });

  it('cancels, expecting no refund', async () => {
    const { server } = await openCancellationSheet(preview);

    await confirmSheet('Cancel without a refund');

    expect(await screen.findByText('You cancelled this booking')).toBeOnTheScreen();
    expect(server.getRequests(CANCEL_ROUTE)).toMatchObject([{ body: { isRefundExpected: false } }]);
  });
});

describe('a cancelled booking', () => {
  it('shows what came back', async () => {
    await renderBookingDetail({
      booking: createBooking({ status: 'cancelled', cancellationReason: 'cancelled_by_business' }),
      routes: { 'GET /orders/:id': createOrder({ status: 'refunded', refunds: [createRefund()] }) },
    });

    expect(await screen.findByText('Back to Visa ···· 4242')).toBeOnTheScreen();
  });
});

describe('for a companion', () => {
  it('leaves the booking', async () => {
    const { updateBookingOn } = await renderBookingDetail({
      booking: createBooking({ isBooker: false }),
      routes: { [PREVIEW_ROUTE]: createCancellationPreview() },
    });
    updateBookingOn('POST /bookings/:id/leave', {
      status: 'cancelled',
      cancellationReason: 'companion_left',
    });

    await pressButton('Leave booking');
    await confirmSheet('Leave booking');

    expect(await screen.findByText('You left this booking')).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createBooking, createOrder, createParticipant } from '../../../test/factories';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

async function renderConfirmation({ booking, now } = {}) {
  const app = await renderApp({
    route: { name: 'BookingConfirmed', params: { bookingId: 'booking-1' } },
    routes: { 'GET /bookings/:id': createBooking(booking), 'GET /orders/:id': createOrder() },
    now,
  });
  await screen.findByText('You’re in');
  return app;
}

it('plays the success haptic once', async () => {
  const { services } = await renderConfirmation();

  expect(services.haptics.notifySuccess).toHaveBeenCalledTimes(1);
});

it('names the card that paid', async () => {
  await renderConfirmation();

  expect(await screen.findByText('Visa ···· 4242')).toBeOnTheScreen();
});

it('says when the reminder comes', async () => {
  await renderConfirmation();

  expect(await screen.findByText('We’ll remind you 2 hours before.')).toBeOnTheScreen();
});

it('shares an awaiting companion’s payment link', async () => {
  const companion = createParticipant({
    id: 'participant-2',
    isCaller: false,
    paymentUrl: 'https://passfold.test/pay/link-token',
    paymentDueAt: '2027-01-14T17:00:00+00:00',
  });
  const { services } = await renderConfirmation({
    booking: { participants: [createParticipant(), companion] },
  });

  await pressButton('Share the payment link');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('https://passfold.test/pay/link-token'),
  );
});

it('lists a waiver that is still unsigned', async () => {
  await renderConfirmation({
    booking: { waivers: [{ id: 'waiver-1', title: 'Health form', isSigned: false }] },
  });

  expect(screen.getByRole('button', { name: /Health form/ })).toBeOnTheScreen();
});

it('offers to turn on push notifications', async () => {
  await renderConfirmation();

  expect(await screen.findByRole('button', { name: 'Notify me' })).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createBooking, createHome, createParticipant } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { renderBookingDetail } from '../../../test/renderBookingDetail';

const UNPAID_COMPANION = createParticipant({
  id: 'participant-2',
  name: 'Jo Park',
  isCaller: false,
  paysOwn: true,
  paymentStatus: 'awaiting',
  paymentDueAt: '2027-01-14T17:00:00+00:00',
  paymentUrl: 'https://passfold.test/pay/link-token',
});

function deactivateApp() {
  AppState.currentState = 'inactive';
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('inactive')),
  );
}

afterEach(() => {
  AppState.currentState = 'active';
});

describe('the ticket', () => {
  it('shows the code as a QR code and as text', async () => {
    await renderBookingDetail();

    expect(screen.getByRole('img', { name: 'Check-in QR code' })).toBeOnTheScreen();
    expect(screen.getByText('K7M2 Q9XA')).toBeOnTheScreen();
  });

  it('raises the brightness while the code shows', async () => {
    const { services } = await renderBookingDetail();

    expect(services.brightness.raise).toHaveBeenCalledTimes(1);
  });

  it('restores the brightness on leaving', async () => {
    const { services } = await renderBookingDetail();

    await pressButton('Back');

    expect(services.brightness.restore).toHaveBeenCalledTimes(1);
  });

  it('restores the brightness when the app becomes inactive', async () => {
    const { services } = await renderBookingDetail();

    await deactivateApp();

    expect(services.brightness.restore).toHaveBeenCalledTimes(1);
  });

  it.each([
    [{ status: 'no_show' }, 'You missed this one'],
    [{ status: 'checked_in', checkedInAt: '2027-01-14T17:45:00Z' }, 'You’re checked in'],
    [
      { status: 'cancelled', cancellationReason: 'cancelled_by_business' },
      'Cancelled by Northside Studio',
    ],
    [{ status: 'cancelled', cancellationReason: 'companion_expired' }, 'Your place was released'],
    [
      { status: 'pending_payment', holdExpiresAt: '2027-01-14T09:10:00Z' },
      'Finish checkout to get your code',
    ],
  ])('replaces the QR code of %j', async (changes, expected) => {
    await renderBookingDetail({ booking: createBooking(changes) });

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByRole('img', { name: 'Check-in QR code' })).not.toBeOnTheScreen();
  });

  it('loads again after Retry', async () => {
    const { server } = await renderApp({
      route: { name: 'BookingDetail', params: { bookingId: 'booking-1' } },
      routes: { 'GET /bookings/:id': createErrorResponse(404, 'not_found') },
    });
    await screen.findByText('We couldn’t find that');
    server.setRoute('GET /bookings/:id', createBooking());

    await pressButton('Retry');

    expect(await screen.findByText('K7M2 Q9XA')).toBeOnTheScreen();
  });
});

describe('the party', () => {
  const booking = createBooking({ participants: [createParticipant(), UNPAID_COMPANION] });

  it('shows who has yet to pay, and the deadline', async () => {
    await renderBookingDetail({ booking });

    expect(screen.getByText('Jo to pay by 17:00 today')).toBeOnTheScreen();
  });

  it('shares the payment link of an unpaid companion', async () => {
    const { services } = await renderBookingDetail({ booking });

    await pressButton(/You and Jo/);
    await pressButton('Share Jo’s payment link');

    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('https://passfold.test/pay/link-token'),
    );
  });
});

describe('for a companion', () => {
  const booker = createParticipant({ isCaller: false });

  it('offers payment until they have paid', async () => {
    const participants = [booker, { ...UNPAID_COMPANION, isCaller: true }];

    await renderBookingDetail({
      booking: createBooking({ isBooker: false, checkinCode: undefined, participants }),
    });

    expect(screen.getByRole('button', { name: 'Pay for your place' })).toBeEnabled();
  });

  it('has no self check-in', async () => {
    const participants = [booker, createParticipant({ id: 'participant-2' })];

    await renderBookingDetail({ booking: createBooking({ isBooker: false, participants }) });

    expect(screen.queryByRole('button', { name: 'Check in' })).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the code of a booking that only Home has loaded', async () => {
    const { phone } = await renderApp({
      routes: { 'GET /home': createHome({ upcomingBookings: [createBooking()] }) },
    });
    await screen.findByText('Vinyasa Flow');
    await phone.setIsConnected(false);

    await pressButton('Show code');

    expect(await screen.findByText('K7M2 Q9XA')).toBeOnTheScreen();
  });

  it.each([
    ['Check in', '2027-01-14T17:45:00Z'],
    ['Move booking', '2027-01-14T09:00:00Z'],
    ['Cancel booking', '2027-01-14T09:00:00Z'],
  ])('disables %s', async (name, now) => {
    const { phone } = await renderBookingDetail({ now });

    await phone.setIsConnected(false);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });
});

describe('Add to calendar', () => {
  const createCalendarServices = (addEvent) => ({ calendar: { addEvent } });

  it('adds the event through the calendar service', async () => {
    const { services } = await renderBookingDetail();

    await pressButton('Add to calendar');

    expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
    expect(services.calendar.addEvent).toHaveBeenCalledWith({
      title: 'Vinyasa Flow',
      startsAt: '2027-01-14T18:00:00+00:00',
      endsAt: '2027-01-14T19:00:00+00:00',
      location: 'Northside Studio, 12 Canal Wharf, Leeds',
      notes: 'Studio 1',
    });
  });

  it('explains a denial', async () => {
    await renderBookingDetail({ services: createCalendarServices(async () => 'denied') });

    await pressButton('Add to calendar');

    expect(await screen.findByText('Calendar access is off')).toBeOnTheScreen();
  });

  it('shares the event file after a denial', async () => {
    const { services } = await renderBookingDetail({
      services: createCalendarServices(async () => 'denied'),
    });

    await pressButton('Add to calendar');
    await pressButton(/Share event file/);

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'booking.ics',
      mimeType: 'text/calendar',
      content: expect.stringContaining('SUMMARY:Vinyasa Flow'),
    });
  });

  it('reports a failure of the calendar service', async () => {
    await renderBookingDetail({
      services: createCalendarServices(() => Promise.reject(new Error('no writable calendar'))),
    });

    await pressButton('Add to calendar');

    expect(await screen.findByText('We couldn’t add the event')).toBeOnTheScreen();
  });
});

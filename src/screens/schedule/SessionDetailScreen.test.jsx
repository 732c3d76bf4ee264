import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createBookingSummary,
  createSession,
  createSessionSummary,
  createSessionWithViewer,
  createWaiver,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderSessionDetail } from '../../../test/renderSessionDetail';

const FULL_SESSION = createSession({ remainingCapacity: 0 });

describe('content', () => {
  it('shows the description', async () => {
    await renderSessionDetail({ session: createSession({ description: 'Bring grip socks.' }) });

    expect(await screen.findByText('Bring grip socks.')).toBeOnTheScreen();
  });

  it('shows the cancellation cutoff', async () => {
    await renderSessionDetail();

    expect(await screen.findByText(/^Until 16:00.* today, 2 hours before$/)).toBeOnTheScreen();
  });

  it('lists only the waivers that the session requires', async () => {
    await renderSessionDetail({
      session: createSession({ waiverIds: ['waiver-1'] }),
      routes: {
        'GET /waivers': {
          items: [createWaiver(), createWaiver({ id: 'waiver-2', title: 'Sauna rules' })],
        },
      },
    });

    await screen.findByText('Health declaration');

    expect(screen.queryByText('Sauna rules')).not.toBeOnTheScreen();
  });

  it('warns of an overlapping booking at another business', async () => {
    const booking = createBookingSummary({
      businessId: 'business-2',
      businessName: 'Linden Spa',
      sessionId: 'session-2',
      session: createSessionSummary({ title: 'Facial', startsAt: '2027-01-14T18:30:00+00:00' }),
    });
    await renderSessionDetail({ routes: { 'GET /upcoming-bookings': { items: [booking] } } });

    expect(await screen.findByText(/^Facial at Linden Spa 18:30–19:00/)).toBeOnTheScreen();
  });

  it('explains a private hire', async () => {
    await renderSessionDetail({
      session: createSession({ category: 'court', pricingUnit: 'booking' }),
    });

    expect(await screen.findByText('The whole court is yours')).toBeOnTheScreen();
  });

  it('names the pack that covers the session', async () => {
    await renderSessionDetail({
      session: createSessionWithViewer({ coverageName: '10-class pack' }),
    });

    expect(await screen.findByText('10-class pack')).toBeOnTheScreen();
  });

  it('offers Retry when the session does not load', async () => {
    await renderSessionDetail({
      routes: { 'GET /sessions/:id': createErrorResponse(500, 'internal_error') },
    });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('the main action', () => {
  it('opens Checkout from Book', async () => {
    await renderSessionDetail();

    await pressButton('Book');

    expect(await screen.findByRole('heading', { name: 'Checkout' })).toBeOnTheScreen();
  });

  it('opens the booking of a booked session', async () => {
    await renderSessionDetail({
      session: createSessionWithViewer({ bookingId: 'booking-1', bookingStatus: 'confirmed' }),
      routes: { 'GET /bookings/:id': createBooking() },
    });

    await pressButton('View booking');

    expect(await screen.findByRole('heading', { name: 'Your booking' })).toBeOnTheScreen();
  });

  it('leads from a cancelled session to the Schedule', async () => {
    await renderSessionDetail({ session: createSession({ status: 'cancelled' }) });

    await pressButton('Find another time');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('disables Book while offline', async () => {
    const { phone } = await renderSessionDetail();
    await screen.findByText('8 left');

    await phone.setIsConnected(false);

    expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
  });

  it('becomes Join waitlist when a live event fills the session', async () => {
    const { server } = await renderSessionDetail();
    await screen.findByText('8 left');

    await server.sendLiveEvent({
      type: 'availability',
      sessionId: 'session-1',
      remainingCapacity: 0,
      bookedCount: 12,
      revision: 2,
    });

    expect(await screen.findByRole('button', { name: 'Join waitlist' })).toBeOnTheScreen();
  });

  it('becomes Join waitlist with an explanation after session_full', async () => {
    const { server } = await renderSessionDetail({
      routes: { 'POST /bookings': createErrorResponse(409, 'session_full') },
    });
    await screen.findByText('8 left');
    server.setRoute('GET /sessions/:id', FULL_SESSION);

    await pressButton('Book');
    await screen.findByRole('button', { name: 'Join waitlist' });

    expect(screen.getByText('This just filled up')).toBeOnTheScreen();
  });

  it('drops a failure once the session turns out to be booked', async () => {
    const { server } = await renderSessionDetail({
      routes: { 'POST /bookings': createErrorResponse(500, 'internal_error') },
    });
    await pressButton('Book');
    await screen.findByText('Something went wrong');
    server.setRoute(
      'GET /sessions/:id',
      createSessionWithViewer({ bookingId: 'booking-1', bookingStatus: 'confirmed' }),
    );

    await server.sendLiveEvent({ type: 'booking' });
    await screen.findByText('You’re booked');

    expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  });

  it('becomes Book with an explanation after session_not_full', async () => {
    const { server } = await renderSessionDetail({
      session: FULL_SESSION,
      routes: { 'POST /waitlist': createErrorResponse(409, 'session_not_full') },
    });
    await screen.findByText('Full');
    server.setRoute('GET /sessions/:id', createSession());

    await pressButton('Join waitlist');
    await screen.findByRole('button', { name: 'Book' });

    expect(screen.getByText('A place just opened up')).toBeOnTheScreen();
  });
});

describe('Join waitlist', () => {
  it('sends the chosen party size', async () => {
    const { server } = await renderSessionDetail({ session: FULL_SESSION });

    await pressButton('One more place');
    await pressButton('Join waitlist');
    await screen.findByText('You’re next');

    expect(server.getRequests('POST /waitlist')[0].body).toEqual({
      sessionId: 'session-1',
      partySize: 2,
    });
  });

  it('stops the party size at the session’s limit', async () => {
    await renderSessionDetail({ session: { ...FULL_SESSION, maxPartySize: 2 } });

    await pressButton('One more place');

    expect(screen.getByRole('button', { name: 'One more place' })).toBeDisabled();
  });

  it('waits for the whole of a private hire', async () => {
    const { server } = await renderSessionDetail({
      session: { ...FULL_SESSION, pricingUnit: 'booking' },
    });

    await pressButton('Join waitlist');
    await screen.findByText('You’re next');

    expect(server.getRequests('POST /waitlist')[0].body.partySize).toBe(4);
  });
});

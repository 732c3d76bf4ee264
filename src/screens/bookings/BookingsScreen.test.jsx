import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createHome,
  createOffer,
  createSession,
  createSessionSummary,
  createWaitlistEntry,
  createWaiverStatus,
} from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton, selectOption } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

function renderUpcomingBookings(home, routes) {
  return renderApp({ tab: 'Bookings', routes: { 'GET /home': createHome(home), ...routes } });
}

async function renderPastBookings(bookingsRoute) {
  await renderApp({ tab: 'Bookings', routes: { 'GET /bookings': bookingsRoute } });
  await selectOption('Past');
}

describe('Upcoming', () => {
  it('groups bookings under their day', async () => {
    await renderUpcomingBookings({ upcomingBookings: [createBooking()] });

    expect(await screen.findByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('opens a booking', async () => {
    await renderUpcomingBookings(
      { upcomingBookings: [createBooking()] },
      { 'GET /bookings/:id': createBooking() },
    );

    await pressButton('Vinyasa Flow');

    expect(await screen.findByRole('heading', { name: 'Your booking' })).toBeOnTheScreen();
  });

  it('flags a booking with an unsigned waiver', async () => {
    await renderUpcomingBookings({
      upcomingBookings: [createBooking({ waivers: [createWaiverStatus()] })],
    });

    expect(await screen.findByText('Form to sign')).toBeOnTheScreen();
  });

  it('shows the position of a waitlist entry', async () => {
    await renderUpcomingBookings({ waitlistEntries: [createWaitlistEntry({ position: 2 })] });

    expect(await screen.findByText('2nd in line')).toBeOnTheScreen();
  });

  it('opens a waitlist offer', async () => {
    const offer = createOffer();
    await renderUpcomingBookings(
      { waitlistEntries: [offer] },
      { 'GET /waitlist/:id': offer, 'GET /sessions/:id': createSession() },
    );

    await pressButton('Vinyasa Flow');

    expect(await screen.findByRole('button', { name: 'Claim' })).toBeOnTheScreen();
  });

  it('leads to the Schedule when nothing is booked', async () => {
    await renderUpcomingBookings();

    await pressButton('See the schedule');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('says when the list was last updated while offline', async () => {
    const { phone } = await renderUpcomingBookings({ upcomingBookings: [createBooking()] });
    await screen.findByText('Vinyasa Flow');

    await phone.setIsConnected(false);

    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });
});

describe('Past', () => {
  it('shows how a booking ended', async () => {
    await renderPastBookings({ items: [createBooking({ status: 'no_show' })] });

    expect(await screen.findByText('Missed')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    const olderBooking = createBooking({
      id: 'booking-2',
      session: createSessionSummary({ title: 'Barre' }),
    });

    await renderPastBookings(({ query }) =>
      query.cursor === 'page-2'
        ? { items: [olderBooking] }
        : { items: [createBooking()], nextCursor: 'page-2' },
    );

    expect(await screen.findByText('Barre')).toBeOnTheScreen();
  });

  it('shows a failure as an error and not as an empty list', async () => {
    await renderPastBookings(createErrorResponse(500, 'internal_error'));

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

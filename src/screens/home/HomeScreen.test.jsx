import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createChargeRequest,
  createHome,
  createOffer,
  createSessionSummary,
  createWaitlistEntry,
  createWaiverStatus,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';

const SERVER_ERROR = createErrorResponse(500, 'internal_error');

function renderHome(home, routes) {
  return renderApp({ routes: { 'GET /home': createHome(home), ...routes } });
}

describe('the content of Home', () => {
  it('says how soon the next booking starts', async () => {
    await renderHome({ upcomingBookings: [createBooking()] });

    expect(await screen.findByText('Up next · in 9 hours')).toBeOnTheScreen();
  });

  it('shows the check-in code without waiting for the server', async () => {
    await renderHome({ upcomingBookings: [createBooking()] }, { 'GET /bookings/:id': NO_RESPONSE });

    await pressButton('Show code');

    expect(await screen.findByText('K7M2 Q9XA')).toBeOnTheScreen();
  });

  it('offers no code for a booking that has none yet', async () => {
    await renderHome({ upcomingBookings: [createBooking({ checkinCode: undefined })] });

    expect(await screen.findByRole('button', { name: 'View booking' })).toBeOnTheScreen();
  });

  it('lists three bookings after the next one', async () => {
    const upcomingBookings = [1, 2, 3, 4, 5].map((number) =>
      createBooking({
        id: `booking-${number}`,
        session: createSessionSummary({ title: `Class ${number}` }),
      }),
    );
    await renderHome({ upcomingBookings });

    expect(await screen.findByText('Class 4')).toBeOnTheScreen();
    expect(screen.queryByText('Class 5')).not.toBeOnTheScreen();
  });

  it('shows a pending charge request', async () => {
    await renderHome({ chargeRequests: [createChargeRequest()] });

    expect(await screen.findByText('Approve £20.00?')).toBeOnTheScreen();
    expect(screen.getByText('Mat hire Expires in 2 days')).toBeOnTheScreen();
  });

  it('shows an unsigned waiver', async () => {
    await renderHome({ unsignedWaivers: [createWaiverStatus()] });

    expect(await screen.findByText('Health declaration to sign')).toBeOnTheScreen();
  });

  it('shows the position of a waiting entry', async () => {
    await renderHome({ waitlistEntries: [createWaitlistEntry({ position: 2 })] });

    expect(await screen.findByText('2nd in line')).toBeOnTheScreen();
  });

  it('shows the countdown of an offer', async () => {
    const offer = createOffer();
    await renderHome({ waitlistEntries: [offer] });

    expect(await screen.findByText(/^1\d:\d\d left$/)).toBeOnTheScreen();
  });
});

describe('outdated data', () => {
  it('leads with the first booking that has not ended', async () => {
    const session = createSessionSummary({
      title: 'Barre',
      startsAt: '2027-01-16T10:00:00+00:00',
      endsAt: '2027-01-16T11:00:00+00:00',
    });
    const upcomingBookings = [createBooking(), createBooking({ id: 'booking-2', session })];

    await renderApp({
      now: '2027-01-16T09:45:00+00:00',
      routes: { 'GET /home': createHome({ upcomingBookings }) },
    });

    expect(await screen.findByRole('heading', { name: 'Barre' })).toBeOnTheScreen();
  });

  it('omits an expired charge request', async () => {
    await renderHome({
      chargeRequests: [createChargeRequest({ expiresAt: '2027-01-14T08:00:00+00:00' })],
    });
    await screen.findByText('Nothing booked');

    expect(screen.queryByText('Approve £20.00?')).not.toBeOnTheScreen();
  });

  it('omits an expired offer', async () => {
    const offerExpiresAt = '2027-01-14T08:00:00+00:00';
    await renderHome({
      waitlistEntries: [createOffer({ offerExpiresAt })],
    });
    await screen.findByText('Nothing booked');

    expect(screen.queryByText('Vinyasa Flow')).not.toBeOnTheScreen();
  });
});

describe('the states of Home', () => {
  it('shows skeletons while it loads', async () => {
    await renderApp({ routes: { 'GET /home': NO_RESPONSE } });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('leads to the schedule when nothing is booked', async () => {
    await renderApp();
    await screen.findByText('Nothing booked');

    await pressButton('Schedule');

    expect(await screen.findByRole('tab', { name: 'Schedule' })).toBeSelected();
  });

  it('loads on Retry after an error', async () => {
    const { server } = await renderApp({ routes: { 'GET /home': SERVER_ERROR } });
    await screen.findByText('Something went wrong');
    server.setRoute('GET /home', createHome());

    await pressButton('Retry');

    expect(await screen.findByText('Nothing booked')).toBeOnTheScreen();
  });

  it('keeps its content with a warning when a refetch fails', async () => {
    const { server } = await renderHome({ upcomingBookings: [createBooking()] });
    await screen.findByText('Vinyasa Flow');
    server.setRoute('GET /home', SERVER_ERROR);

    await server.sendLiveEvent({ type: 'booking', businessId: 'business-1' });

    expect(await screen.findByText(/We couldn’t refresh this/)).toBeOnTheScreen();
    expect(screen.getByText('Vinyasa Flow')).toBeOnTheScreen();
  });

  it('keeps its content with "Last updated" while offline', async () => {
    const { phone } = await renderHome({ upcomingBookings: [createBooking()] });
    await screen.findByText('Vinyasa Flow');

    await phone.setIsConnected(false);

    expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
    expect(screen.getByText('Vinyasa Flow')).toBeOnTheScreen();
  });
});

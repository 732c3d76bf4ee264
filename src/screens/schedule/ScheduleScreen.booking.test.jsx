import { screen } from '@testing-library/react-native';

import {
  createBooking,
  createHold,
  createSession,
  createSessionWithViewer,
  createUser,
} from '../../../test/factories';
import { createErrorResponse, NO_RESPONSE } from '../../../test/fakeServer';
import { enterText, pressButton } from '../../../test/interactions';
import { renderSchedule } from '../../../test/renderSchedule';

const BOOK_BUTTON_NAME = 'Book Vinyasa Flow at 18:00';
const ALREADY_BOOKED = createErrorResponse(409, 'already_booked', { bookingId: 'booking-1' });
const HELD_SESSION = createSessionWithViewer({
  bookingId: 'booking-9',
  bookingStatus: 'pending_payment',
});

function findCheckoutHeading() {
  return screen.findByRole('heading', { name: 'Checkout' });
}

describe('Book on a row', () => {
  it('holds the session and opens Checkout', async () => {
    const { server } = await renderSchedule();

    await pressButton(BOOK_BUTTON_NAME);
    await findCheckoutHeading();

    expect(server.getRequests('POST /bookings')[0].body).toEqual({
      sessionId: 'session-1',
      companions: [],
    });
  });

  it('shows progress while the hold is created', async () => {
    await renderSchedule({ routes: { 'POST /bookings': NO_RESPONSE } });

    await pressButton(BOOK_BUTTON_NAME);

    expect(
      await screen.findByRole('button', { name: BOOK_BUTTON_NAME, busy: true }),
    ).toBeDisabled();
  });

  it('resumes a pending hold without creating another', async () => {
    const { server } = await renderSchedule({ sessions: [HELD_SESSION] });

    await pressButton('Resume Vinyasa Flow at 18:00');
    await findCheckoutHeading();

    expect(server.getRequests('POST /bookings')).toHaveLength(0);
  });

  it('creates a new hold when the pending one has expired', async () => {
    const { server } = await renderSchedule({
      sessions: [HELD_SESSION],
      routes: {
        'GET /bookings/booking-9': createBooking({ id: 'booking-9', status: 'cancelled' }),
      },
    });

    await pressButton('Resume Vinyasa Flow at 18:00');
    await findCheckoutHeading();

    expect(server.getRequests('POST /bookings')).toHaveLength(1);
  });

  it('resumes a hold that the cached schedule does not show', async () => {
    await renderSchedule({ routes: { 'POST /bookings': ALREADY_BOOKED } });

    await pressButton(BOOK_BUTTON_NAME);

    expect(await findCheckoutHeading()).toBeOnTheScreen();
  });

  it('reports a confirmed booking that the cached schedule does not show', async () => {
    await renderSchedule({
      routes: { 'POST /bookings': ALREADY_BOOKED, 'GET /bookings/:id': createBooking() },
    });

    await pressButton(BOOK_BUTTON_NAME);

    expect(await screen.findByText('You’re already booked')).toBeOnTheScreen();
  });

  it('tries again after a server error', async () => {
    const { server } = await renderSchedule({
      routes: { 'POST /bookings': createErrorResponse(500, 'internal_error') },
    });
    await pressButton(BOOK_BUTTON_NAME);
    await screen.findByText('Something went wrong');
    server.setRoute('POST /bookings', createHold());

    await pressButton('Try again');

    expect(await findCheckoutHeading()).toBeOnTheScreen();
  });
});

describe('when the session fills up first', () => {
  async function bookFilledSession() {
    const { server } = await renderSchedule({
      routes: { 'POST /bookings': createErrorResponse(409, 'session_full') },
    });
    await screen.findByText('8 left');
    server.setRoute('GET /sessions', { items: [createSession({ remainingCapacity: 0 })] });
    await pressButton(BOOK_BUTTON_NAME);
  }

  it('says what happened', async () => {
    await bookFilledSession();

    expect(await screen.findByText('This just filled up')).toBeOnTheScreen();
  });

  it('refreshes the availability', async () => {
    await bookFilledSession();

    expect(
      await screen.findByText('Full – join waitlist', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('the name prompt', () => {
  async function bookWithoutName(routes) {
    const app = await renderSchedule({
      user: createUser({ name: '' }),
      routes: { 'PATCH /account': createUser(), ...routes },
    });
    await pressButton(BOOK_BUTTON_NAME);
    return app;
  }

  async function submitName(name) {
    await enterText('Your name', name);
    await pressButton('Continue');
  }

  it('saves the name and continues to Checkout', async () => {
    const { server } = await bookWithoutName();

    await submitName(' Zoë Ng ');
    await findCheckoutHeading();

    expect(server.getRequests('PATCH /account')[0].body).toEqual({ name: 'Zoë Ng' });
  });

  it('refuses a blank name', async () => {
    await bookWithoutName();

    await submitName('  ');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
  });

  it('keeps the typed name when saving fails', async () => {
    await bookWithoutName({ 'PATCH /account': createErrorResponse(500, 'internal_error') });

    await submitName('Zoë Ng');
    await screen.findByText('Something went wrong');

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Zoë Ng');
  });
});

import { screen } from '@testing-library/react-native';

import { createSession } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { pressButton, selectOption } from '../../../test/interactions';
import { renderBookingDetail } from '../../../test/renderBookingDetail';

const RESCHEDULE_ROUTE = 'POST /bookings/:id/reschedule';
const LATER_SESSION = createSession({
  id: 'session-2',
  startsAt: '2027-01-16T10:00:00+00:00',
  endsAt: '2027-01-16T11:00:00+00:00',
});

async function openReschedule(sessions = [LATER_SESSION]) {
  const app = await renderBookingDetail({
    routes: { 'GET /bookings/:id/reschedule-options': { items: sessions } },
  });
  await pressButton('Move booking');
  return app;
}

async function submitLaterSession() {
  await selectOption(/10:00–11:00/);
  await pressButton('Move to Sat 16 Jan, 10:00');
}

it('returns to the ticket with the new time', async () => {
  const { server, updateBookingOn } = await openReschedule();
  updateBookingOn(RESCHEDULE_ROUTE, { sessionId: 'session-2', session: LATER_SESSION });

  await submitLaterSession();

  expect(await screen.findByText(/Sat 16 Jan, 10:00–11:00/)).toBeOnTheScreen();
  expect(server.getRequests(RESCHEDULE_ROUTE)).toMatchObject([
    { body: { sessionId: 'session-2' } },
  ]);
});

it('does not offer a full session', async () => {
  await openReschedule([{ ...LATER_SESSION, remainingCapacity: 0 }]);

  expect(await screen.findByText('Full')).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

it('says when there is no other session', async () => {
  await openReschedule([]);

  expect(await screen.findByText('No other times yet')).toBeOnTheScreen();
});

it.each([
  ['session_full', undefined, 'That time just filled up'],
  ['session_closed', undefined, 'That time has started or been cancelled'],
  ['already_booked', undefined, 'You or a companion already booked that time'],
  ['invalid_party', undefined, 'That time can’t take your group'],
  ['invalid_state', { reason: 'cutoff_passed' }, 'It’s too late to move this booking'],
  ['invalid_state', { reason: 'session_mismatch' }, 'That time no longer matches your booking'],
  [
    'invalid_state',
    { reason: 'entitlement_not_valid', entitlementName: '10-class pack' },
    'Your 10-class pack isn’t valid at that time',
  ],
  [
    'invalid_state',
    { reason: 'entitlement_not_valid' },
    'A companion’s pack or pass isn’t valid at that time',
  ],
])('explains %s with details %j', async (code, details, expected) => {
  const { server } = await openReschedule();
  server.setRoute(RESCHEDULE_ROUTE, createErrorResponse(409, code, details));

  await submitLaterSession();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { bookSession, createUser, linkUser } from '../api/customers';

import { advanceClock } from './advanceClock';

export const SESSION_ACTIONS = [
  { title: 'Fill it', run: fillSession },
  { title: 'Free a place', run: cancelOtherBooking },
  { title: 'Move it 30 minutes later', run: postponeSession },
  { title: 'Cancel it', run: cancelSession },
  { title: 'Advance the clock to its check-in', run: advanceClockToCheckin },
  { title: 'Check this customer in at the desk', run: checkInCustomer },
];

/** Books new customers until `remainingCapacity` is 0. */
async function fillSession({ devApi, staff, business, sessionId }) {
  while ((await getSession(staff, sessionId)).remainingCapacity > 0) {
    const user = await createUser(devApi, { name: 'Walk-in customer' });
    await bookSession(devApi, await linkUser(devApi, user, business.id), sessionId);
  }
}

async function cancelOtherBooking({ staff, sessionId, customerId }) {
  const bookings = await listConfirmedBookings(staff, sessionId);
  const booking = bookings.findLast((item) => item.customerId !== customerId);
  if (!booking) {
    throw new Error('No other customer has a booking to cancel.');
  }
  await staff.post(`/staff/bookings/${booking.id}/cancel`);
}

async function postponeSession({ staff, sessionId }) {
  const { startsAt, endsAt } = await getSession(staff, sessionId);
  await staff.patch(`/staff/sessions/${sessionId}`, {
    startsAt: addMinutes(startsAt, 30),
    endsAt: addMinutes(endsAt, 30),
  });
}

function cancelSession({ staff, sessionId }) {
  return staff.post(`/staff/sessions/${sessionId}/cancel`);
}

async function advanceClockToCheckin({ devApi, staff, business, sessionId }) {
  const { startsAt } = await getSession(staff, sessionId);
  const { now } = await devApi.getClock();
  await advanceClock(devApi, subMinutes(startsAt, business.checkinWindowMin) - Date.parse(now));
}

async function checkInCustomer({ staff, sessionId, customerId }) {
  const bookings = await listConfirmedBookings(staff, sessionId);
  const booking = bookings.find((item) => item.customerId === customerId);
  if (!booking) {
    throw new Error('This customer has no confirmed booking here.');
  }
  await staff.post('/staff/checkin', { code: booking.checkinCode });
}

function getSession(staff, sessionId) {
  return staff.get(`/staff/sessions/${sessionId}`);
}

async function listConfirmedBookings(staff, sessionId) {
  const roster = await staff.get(`/staff/sessions/${sessionId}/roster`);
  return roster.items.filter(({ status }) => status === 'confirmed');
}

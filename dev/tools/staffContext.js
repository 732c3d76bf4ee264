import { getServerTime } from '../../src/stores/clockStore';

const SCHEDULE_DAY_COUNT = 2;

/** Loads what the staff actions work with: a staff client, the user's customer id and sessions. */
export async function loadStaffContext(devApi, token, business) {
  const { businesses } = await devApi.getDemo();
  const { staffApiKey } = businesses.find(({ id }) => id === business.id);
  const staff = devApi.createClient(staffApiKey);
  const http = devApi.createClient(token, business.id);

  const { email, name } = await http.get('/account');
  // For an existing customer this only returns the id.
  const { customerId } = await staff.post('/staff/customers', { email, name: name || email });
  return { devApi, business, staff, customerId, sessions: await listSessions(http) };
}

/** Lists the sessions that the user has booked or waits for, and then the schedule's next ones. */
async function listSessions(http) {
  const { upcomingBookings, waitlistEntries } = await http.get('/home');
  const ownSessions = [
    ...upcomingBookings.map(({ session }) => ({ ...session, statusText: 'Booked' })),
    ...waitlistEntries.map(({ session }) => ({ ...session, statusText: 'On the waitlist' })),
  ];

  const days = (await http.get('/schedule-days')).items.slice(0, SCHEDULE_DAY_COUNT);
  const lists = await Promise.all(
    days.map(({ date }) => http.get('/sessions', { params: { date } })),
  );
  const otherSessions = lists
    .flatMap((list) => list.items)
    .filter(({ status, startsAt }) => status === 'open' && Date.parse(startsAt) > getServerTime())
    .filter(({ id }) => !ownSessions.some((session) => session.id === id))
    .map((session) => ({ ...session, statusText: `${session.remainingCapacity} left` }));

  return [...ownSessions, ...otherSessions];
}

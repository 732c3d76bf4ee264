import { captureLoadingState, captureScreen, captureState } from '../support/captureScreen';
import { createFullSession } from '../support/data/fullSession';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openTab, signIn } from '../support/steps/app';

async function openBookings(page, customer) {
  await signIn(page, customer);
  await openTab(page, 'Bookings');
}

test('upcoming bookings and waitlist entries', async ({ page, business, customer }) => {
  const { createSession, getTime } = business;
  const waiver = await business.createWaiver();
  const companions = ['Maximiliana Featherstonehaugh', 'Sam', 'Jo'].map((name) => ({
    name,
    paysOwn: false,
  }));
  await customer.book(await createSession({ waiverIds: [waiver.id] }));
  await customer.book(
    await createSession({
      category: 'court',
      title: 'Improvers’ Mixed Doubles Americano with Coaching and Brunch',
      startsAt: getTime('10:00', 3),
    }),
    { companions },
  );

  await openBookings(page, customer);
  await page.getByText('Form to sign', { exact: true }).waitFor();
  await captureScreen(page, 'bookings-upcoming');

  const offered = await createFullSession(business, {
    title: 'Hot Yoga',
    startsAt: getTime('19:15', 2),
  });
  const awaited = await createFullSession(business, {
    category: 'event',
    title: 'Winter Sound Bath',
    startsAt: getTime('19:00', 4),
  });
  await customer.joinWaitlist(offered.session);
  await customer.joinWaitlist(awaited.session);
  await offered.freeCapacity();
  await page.getByRole('button', { name: 'A place opened up' }).waitFor();
  await captureScreen(page, 'bookings-waitlist');

  await goOffline(page);
  await captureScreen(page, 'bookings-offline');
});

test('past bookings', async ({ page, backend, business, customer }) => {
  const attended = await customer.book(
    await business.createSession({ startsAt: business.getTime('12:00') }),
  );
  const cancelled = await customer.book(
    await business.createSession({ category: 'treatment', title: 'Hot stone massage' }),
  );
  await customer.book(
    await business.createSession({
      category: 'session',
      title: 'Strength 1:1',
      startsAt: business.getTime('07:00', 1),
    }),
  );
  await business.staff.patch('/staff/business', { checkinWindowMin: 600 });
  await customer.http.post('/checkin', { bookingId: attended.id });
  await business.staff.post(`/staff/bookings/${cancelled.id}/cancel`);
  await backend.advanceClock({ days: 3 });

  await openBookings(page, customer);
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureState(page, 'bookings-past', 'Missed');
});

test('no bookings', async ({ page, customer }) => {
  await openBookings(page, customer);
  await page.getByRole('button', { name: 'See the schedule' }).waitFor();
  await captureScreen(page, 'bookings-empty');

  const stopFailing = await failRequests(page, 'GET /bookings');
  await page.getByRole('radio', { name: 'Past' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'bookings-error');

  await stopFailing();
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureState(page, 'bookings-past-empty', 'No visits yet');
});

test('past bookings that are loading', async ({ page, customer }) => {
  await stallRequests(page, 'GET /bookings');
  await openBookings(page, customer);
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureLoadingState(page, 'bookings-loading');
});

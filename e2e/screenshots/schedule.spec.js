import { captureLoadingState, captureScreen, captureState } from '../support/captureScreen';
import { createFullSession } from '../support/data/fullSession';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { openSchedule } from '../support/steps/schedule';

test('a day of classes', async ({ page, business, customer }) => {
  const { createMoney, createSession, getTime } = business;
  await customer.issueEntitlement({ type: 'membership' });
  await customer.issueEntitlement({ type: 'pass', categories: ['event'] });
  await createSession({
    title: 'Late Spin',
    resourceName: 'Ride room',
    instructorName: 'Theo',
    startsAt: getTime('11:45'),
    memberPrice: createMoney(800),
  });
  await customer.book(
    await createSession({
      category: 'session',
      title: 'Strength 1:1',
      instructorName: 'Ines',
      startsAt: getTime('12:15'),
    }),
  );
  await createSession({
    title: 'Reformer Pilates',
    instructorName: 'Maya',
    capacity: 3,
    memberPrice: createMoney(1050),
  });
  await createFullSession(business, {
    title: 'Hot Yoga',
    instructorName: 'Noor',
    startsAt: getTime('19:15'),
  });
  await createSession({ category: 'event', title: 'Sound Bath', startsAt: getTime('20:30') });

  await openSchedule(page, customer);
  await captureState(page, 'schedule', '3 left');

  await failRequests(page, 'POST /bookings', { status: 409, code: 'session_full' });
  await page.getByRole('button', { name: 'Book Reformer Pilates' }).click();
  await captureState(page, 'schedule-hold-refused', 'This just filled up');

  await page.getByRole('button', { name: 'Back to the schedule' }).click();
  await page.getByRole('radio', { name: 'Classes' }).click();
  await goOffline(page);
  await captureState(page, 'schedule-offline', 'Booking needs a connection');
});

test('time slots', async ({ page, business, customer }) => {
  const court = {
    category: 'court',
    pricingUnit: 'booking',
    title: 'Indoor padel',
    capacity: 4,
    price: business.createMoney(2400),
  };
  const getSlotFields = (resourceName, hour) => ({
    ...court,
    resourceName,
    startsAt: business.getTime(`${hour}:00`),
  });
  for (const hour of [15, 16, 17, 20, 21]) {
    await business.createSession(getSlotFields('Court 1', hour));
    await business.createSession(getSlotFields('Court 2', hour));
    await business.createSession({
      ...getSlotFields('Willow room', hour),
      category: 'treatment',
      title: 'Hot stone massage',
      capacity: 1,
    });
  }
  await createFullSession(business, getSlotFields('Court 1', 18));
  await customer.joinWaitlist(
    (await createFullSession(business, getSlotFields('Court 1', 19))).session,
  );
  await customer.book(await business.createSession(getSlotFields('Court 2', 19)));
  await customer.issueEntitlement({ type: 'pack', categories: ['treatment'] });

  await openSchedule(page, customer);
  await page.getByText('Whole court').first().waitFor();
  await captureScreen(page, 'schedule-private-hire-rows');

  await page.getByRole('radio', { name: 'Courts' }).click();
  await captureScreen(page, 'schedule-courts');

  await page.getByRole('radio', { name: 'Treatments' }).click();
  await captureScreen(page, 'schedule-treatments');
});

test('long names in another time zone, currency and month', async ({ page, backend }) => {
  const business = await backend.createBusiness({
    name: 'Higashiyama Movement and Bathing House',
    town: 'Kyoto',
    timezone: 'Asia/Tokyo',
    currency: 'JPY',
  });
  const customer = await business.createCustomer();
  await customer.issueEntitlement({ type: 'membership' });
  const session = await business.createSession({
    title: 'Candlelit Restorative Yin Yoga with Live Koto and Breathwork',
    resourceName: 'The Upper Garden Pavilion',
    instructorName: 'Maximiliana Featherstonehaugh',
    startsAt: business.getTime('18:00', 33),
    price: business.createMoney(12500),
    memberPrice: business.createMoney(10500),
  });
  await customer.book(await business.createSession({ startsAt: business.getTime('20:00', 33) }));

  await openSchedule(page, customer);
  await captureState(page, 'schedule-day-over', 'That’s all for today');

  await page.getByRole('button', { name: /^See \w{3} \d/ }).click();
  await captureState(page, 'schedule-long-names', session.title);

  await page.getByText(session.title).click();
  await captureState(page, 'session-long-names', 'Member rate');
});

test('a day that is loading', async ({ page, customer }) => {
  await stallRequests(page, 'GET /sessions');
  await openSchedule(page, customer);
  await captureLoadingState(page, 'schedule-loading');
});

test('a schedule without sessions', async ({ page, customer }) => {
  await openSchedule(page, customer);
  await captureState(page, 'schedule-empty', 'Nothing scheduled yet');

  await failRequests(page, 'GET /sessions');
  await page.getByRole('radiogroup', { name: 'Day' }).getByRole('radio').nth(1).click();
  await captureState(page, 'schedule-error', 'Retry');
});

test('the name prompt', async ({ page, business }) => {
  await business.createSession();
  await openSchedule(page, await business.createCustomer({ name: '' }));

  await page.getByRole('button', { name: 'Book Vinyasa Flow' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).click();
  await captureScreen(page, 'name-prompt');
});

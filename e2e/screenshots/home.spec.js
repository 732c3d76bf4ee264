import { captureLoadingState, captureState } from '../support/captureScreen';
import { createActiveCustomer, LONG_NAMES, TYPICAL_NAMES } from '../support/data/activeCustomer';
import { test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { signIn } from '../support/steps/app';

test('a full Home', async ({ page, backend }) => {
  const { business, customer, fullSession } = await createActiveCustomer(backend, TYPICAL_NAMES);
  await signIn(page, customer);
  await captureState(page, 'home', 'Show code');

  await business.staff.patch(`/staff/sessions/${fullSession.id}`, { capacity: 2 });
  await captureState(page, 'home-offer', /\d:\d\d left/);

  await goOffline(page);
  await captureState(page, 'home-offline', 'Last updated');
});

test('long names, another time zone and a zero-decimal currency', async ({ page, backend }) => {
  const { customer } = await createActiveCustomer(backend, LONG_NAMES, {
    timezone: 'Asia/Tokyo',
    currency: 'JPY',
  });
  await signIn(page, customer);
  await captureState(page, 'home-long-names', 'Show code');
});

test('Home without content', async ({ page, customer }) => {
  const stopFailing = await failRequests(page, 'GET /home');
  await signIn(page, customer);
  await captureState(page, 'home-error', 'Something went wrong');

  await stopFailing();
  const resumeRequests = await stallRequests(page, 'GET /home');
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureLoadingState(page, 'home-loading');

  await resumeRequests();
  await captureState(page, 'home-empty', 'Nothing booked');
});
